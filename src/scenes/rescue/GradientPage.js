import { LinearGradient } from "expo-linear-gradient";
import { ScrollView } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Column from "@/components/Column";
import { COLORS } from "@/utils/tokens";

const GRADIENT_COLORS = [COLORS.lagoon, COLORS.night];
const GRADIENT_LOCATIONS = [0, 0.8];

export default function GradientPage({ footer, children }) {
  const insets = useSafeAreaInsets();
  return (
    <LinearGradient colors={GRADIENT_COLORS} locations={GRADIENT_LOCATIONS} style={{ flex: 1, paddingTop: insets.top, paddingBottom: insets.bottom }}>
      {/* The content has no control, so the scroll view itself takes keyboard focus. */}
      <ScrollView tabIndex={0} contentContainerClassName="grow">
        <Column className="grow items-center justify-around gap-4 py-4">{children}</Column>
      </ScrollView>
      <Column className="flex-row flex-wrap gap-2.5 pb-5 pt-1">{footer}</Column>
    </LinearGradient>
  );
}
