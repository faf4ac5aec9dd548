import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { MOOD_LEVELS } from "@/entities/MoodLevel";
import { applyOpacity } from "@/utils/colors";
import MoodEmoji from "./MoodEmoji";
import SelectionRing from "./SelectionRing";
import Touchable from "./Touchable";

const LEVEL_ROWS = [MOOD_LEVELS.slice(0, 5), MOOD_LEVELS.slice(5)];
const UNSELECTED_OPACITY = 0.16;

// With a value (a mood or null) the levels are radio buttons; without one they are plain buttons.
export default function MoodPicker({ value, onChange, isDisabled }) {
  const isRadioGroup = value !== undefined;
  const { t } = useTranslation();
  return (
    <View className="gap-2">
      {LEVEL_ROWS.map((levels) => (
        <View key={levels[0].value} className="flex-row gap-2">
          {levels.map((level) => {
            const isChecked = level.value === value;
            return (
              <Touchable
                key={level.value}
                role={isRadioGroup ? "radio" : "button"}
                isChecked={isRadioGroup ? isChecked : undefined}
                isDisabled={isDisabled}
                label={t("common.moodOption", { label: t(level.labelKey), value: level.value })}
                onPress={() => onChange(level.value)}
                className="h-[50px] flex-1 items-center justify-center rounded-cell"
                style={{ backgroundColor: isChecked ? level.color : applyOpacity(level.color, UNSELECTED_OPACITY) }}
              >
                <MoodEmoji mood={level.value} size="large" />
                {isChecked && <SelectionRing />}
              </Touchable>
            );
          })}
        </View>
      ))}
    </View>
  );
}
