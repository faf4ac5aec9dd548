import { View } from "react-native";
import { COLORS } from "@/utils/tokens";

// fraction is 0 to 1. Without a label the bar is decorative.
export default function ProgressBar({ fraction, label, color = "tide" }) {
  const percent = Math.round(fraction * 100);
  const accessibilityProps = label && {
    accessible: true,
    role: "progressbar",
    "aria-label": label,
    "aria-valuemin": 0,
    "aria-valuemax": 100,
    "aria-valuenow": percent,
  };
  return (
    <View {...accessibilityProps} className="h-1.5 overflow-hidden rounded-full bg-line">
      <View className="h-full rounded-full" style={{ width: `${percent}%`, backgroundColor: COLORS[color] }} />
    </View>
  );
}
