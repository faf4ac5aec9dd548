import { View } from "react-native";
import Svg, { Circle, Path } from "react-native-svg";
import { COLORS } from "@/utils/tokens";
import AppText from "./AppText";

const WAVE_PROPS = { fill: "none", strokeWidth: 4, strokeLinecap: "round" };

export default function EmptyState({ icon: Icon, title, message }) {
  return (
    <View className="items-center gap-2 py-6">
      <View aria-hidden className="items-center">
        <Svg width={168} height={124}>
          <Circle cx={84} cy={44} r={40} fill={COLORS.raised} />
          <Circle cx={22} cy={30} r={2} fill={COLORS.outline} />
          <Circle cx={142} cy={16} r={2.5} fill={COLORS.muted} />
          <Circle cx={154} cy={54} r={1.5} fill={COLORS.outline} />
          <Path d="M12 98q12-10 24 0t24 0t24 0t24 0t24 0t24 0" stroke={COLORS.tide} {...WAVE_PROPS} />
          <Path d="M36 113q12 10 24 0t24 0t24 0t24 0" stroke={COLORS.line} {...WAVE_PROPS} />
        </Svg>
        <View className="absolute top-[26px]">
          <Icon size={36} color={COLORS.ink} strokeWidth={1.5} />
        </View>
      </View>
      <AppText variant="heading" role="heading" aria-level={2} className="text-center">
        {title}
      </AppText>
      <AppText color="muted" className="text-center">
        {message}
      </AppText>
    </View>
  );
}
