import { View } from "react-native";
import AppText from "@/components/AppText";
import DayButton from "@/components/DayButton";
import MoodEmoji from "@/components/MoodEmoji";
import SelectionRing from "@/components/SelectionRing";
import { getMoodLevel } from "@/entities/MoodLevel";
import { getDayOfMonth } from "@/utils/dates";

// A future date stays selectable, because travel west can leave records on it.
export default function DayCell({ date, mood, isFuture, isSelected, onSelect }) {
  const emptyDayColor = isFuture ? "outline" : "ink";
  return (
    <DayButton
      date={date}
      mood={mood}
      accessibilityState={{ selected: isSelected }}
      onPress={() => onSelect(date)}
      className="min-h-[50px] grow items-center justify-center rounded-cell"
      style={mood && { backgroundColor: getMoodLevel(mood).color }}
    >
      {!mood && !isFuture && <View className="absolute h-full w-full rounded-cell border border-dashed border-outline" />}
      <AppText variant={isFuture ? "body" : "bodyStrong"} color={mood ? "night" : emptyDayColor}>
        {getDayOfMonth(date)}
      </AppText>
      {Boolean(mood) && <MoodEmoji mood={mood} size="small" />}
      {isSelected && <SelectionRing />}
    </DayButton>
  );
}
