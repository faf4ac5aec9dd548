import { View } from "react-native";
import AppText from "./AppText";
import IconBadge from "./IconBadge";
import Panel from "./Panel";

// children are the notice's link buttons.
export default function Notice({ icon, color, title, message, children }) {
  return (
    <Panel role="group" aria-label={title}>
      <View className="flex-row items-center gap-2.5">
        <IconBadge icon={icon} color={color} />
        <AppText variant="bodyStrong" className="flex-1">
          {title}
        </AppText>
      </View>
      {Boolean(message) && <AppText color="muted">{message}</AppText>}
      {Boolean(children) && <View className="-my-2 flex-row flex-wrap justify-end gap-x-4">{children}</View>}
    </Panel>
  );
}
