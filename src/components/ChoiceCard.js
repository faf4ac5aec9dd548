import Check from "lucide-react-native/icons/check";
import { View } from "react-native";
import { COLORS } from "@/utils/tokens";
import AppText from "./AppText";
import Touchable from "./Touchable";

// role is "checkbox" or "radio".
export default function ChoiceCard({ label, description, role = "checkbox", isChecked, onPress }) {
  // The padding compensates for the border width, so checking a card does not move its text.
  const cardClasses = isChecked ? "border-2 border-tide bg-raised px-[15px] py-[13px]" : "border border-line bg-card px-4 py-3.5";
  const indicatorClasses = `${role === "radio" ? "rounded-full" : "rounded-lg"} ${isChecked ? "bg-tide" : "border-2 border-outline"}`;
  return (
    <Touchable
      role={role}
      label={label}
      accessibilityHint={description}
      isChecked={isChecked}
      onPress={onPress}
      className={`flex-row gap-2.5 rounded-card ${description ? "" : "items-center"} ${cardClasses}`}
    >
      <View className={`h-6 w-6 items-center justify-center ${indicatorClasses}`}>{isChecked && <Check size={16} color={COLORS.night} />}</View>
      <View className="flex-1">
        <AppText variant="bodyStrong">{label}</AppText>
        {Boolean(description) && (
          <AppText variant="caption" color="muted">
            {description}
          </AppText>
        )}
      </View>
    </Touchable>
  );
}
