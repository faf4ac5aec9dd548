import { useWindowDimensions, View } from "react-native";
import { listIntegers } from "@/utils/numbers";
import { NARROW_WINDOW_WIDTH } from "@/utils/tokens";
import AppText from "./AppText";
import Touchable from "./Touchable";

const CHECKED_CLASSES = { tide: "bg-tide", anxiety: "bg-anxiety" };
const MAX_COLUMN_COUNT = 6;

// One radio button per integer from min to max. getOptionLabel returns the accessible name of an integer.
export default function NumberPicker({ label, min, max, value, onChange, color = "tide", getOptionLabel = String }) {
  // In a narrow window, six 44-point targets fit only with smaller gaps.
  const isCompact = useWindowDimensions().width < NARROW_WINDOW_WIDTH;
  const options = listIntegers(min, max);
  const columnWidth = `${Math.floor(10_000 / Math.min(options.length, MAX_COLUMN_COUNT)) / 100}%`;
  return (
    <View role="radiogroup" aria-label={label} className={`flex-row flex-wrap ${isCompact ? "-m-0.5" : "-m-1"}`}>
      {options.map((option) => {
        const isChecked = option === value;
        return (
          <View key={option} className={isCompact ? "p-0.5" : "p-1"} style={{ width: columnWidth }}>
            <Touchable
              role="radio"
              label={getOptionLabel(option)}
              isChecked={isChecked}
              onPress={() => onChange(option)}
              className={`min-h-[52px] items-center justify-center rounded-cell ${isChecked ? CHECKED_CLASSES[color] : "border border-outline"}`}
            >
              <AppText variant="heading" color={isChecked ? "night" : "ink"}>
                {option}
              </AppText>
            </Touchable>
          </View>
        );
      })}
    </View>
  );
}
