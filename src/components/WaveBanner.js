import { View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { COLORS } from "@/utils/tokens";
import Column from "./Column";

// The wave overflows the banner, so scrolled content passes under it.
export default function WaveBanner({ children }) {
  return (
    <View className="bg-banner">
      <Column className="gap-2 pb-1 pt-3">{children}</Column>
      <View aria-hidden className="pointer-events-none absolute -bottom-[13px] h-3.5 w-full">
        <Svg width="100%" height="100%" viewBox="0 0 390 14" preserveAspectRatio="none">
          <Path d="M0 0H390V2C360 11 325 9 285 5S200 2 160 8S45 17 0 5Z" fill={COLORS.banner} />
        </Svg>
      </View>
    </View>
  );
}
