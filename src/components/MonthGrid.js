import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { listMonthWeeks } from "@/utils/dates";
import { formatDateTitle } from "@/utils/formats";
import AppText from "./AppText";

export default function MonthGrid({ monthStart, weekStartsOn, renderDay }) {
  const { i18n } = useTranslation();
  const weeks = listMonthWeeks(monthStart, weekStartsOn);
  // Only the first and last weeks can have empty cells.
  const completeWeek = weeks[1];
  return (
    <View className="gap-1.5">
      <View aria-hidden className="flex-row gap-1.5">
        {completeWeek.map((date) => (
          <AppText key={date} variant="caption" color="muted" className="flex-1 text-center">
            {formatDateTitle(date, "weekday", i18n.language).charAt(0)}
          </AppText>
        ))}
      </View>
      {weeks.map((week, weekIndex) => (
        <View key={weekIndex} className="flex-row gap-1.5">
          {week.map((date, dayIndex) => (
            <View key={dayIndex} className="flex-1">
              {date && renderDay(date)}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}
