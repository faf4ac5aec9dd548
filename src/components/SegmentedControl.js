import { View } from "react-native";
import AppText from "./AppText";
import Touchable from "./Touchable";

// options has { value, label } items.
export default function SegmentedControl({ label, options, value, onChange }) {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row flex-wrap rounded-2xl border border-line bg-card">
      {options.map((option) => {
        const isChecked = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            label={option.label}
            isChecked={isChecked}
            onPress={() => onChange(option.value)}
            className="min-h-11 grow p-[3px]"
          >
            <View className={`grow items-center justify-center rounded-xl px-1 ${isChecked ? "bg-tide" : ""}`}>
              <AppText variant="captionStrong" color={isChecked ? "night" : "ink"}>
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
