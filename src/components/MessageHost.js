import { View } from "react-native";
import FlashMessage from "react-native-flash-message";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import AppText from "./AppText";
import Column from "./Column";

const MESSAGE_DURATION_MS = 6_000;

function MessageBanner({ message }) {
  const insets = useSafeAreaInsets();
  return (
    <Column className="pointer-events-none pt-2" style={{ marginTop: insets.top }}>
      <View role="alert" className="rounded-cell bg-danger px-4 py-3">
        <AppText variant="bodyStrong" color="night">
          {message.message}
        </AppText>
      </View>
    </Column>
  );
}

export default function MessageHost() {
  return <FlashMessage position="top" animated={false} duration={MESSAGE_DURATION_MS} MessageComponent={MessageBanner} />;
}
