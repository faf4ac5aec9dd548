import { useNavigation } from "@react-navigation/native";
import Plus from "lucide-react-native/icons/plus";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import AppText from "@/components/AppText";
import DayButton from "@/components/DayButton";
import MoodBadge from "@/components/MoodBadge";
import { useOpenEditor } from "@/hooks/useOpenEditor";
import { addDays, DAYS_PER_WEEK, listDates } from "@/utils/dates";
import { formatDateTitle } from "@/utils/formats";
import { COLORS } from "@/utils/tokens";

export default function WeekStrip({ today, moodByDate }) {
  const { i18n } = useTranslation();
  const navigation = useNavigation();
  const openEditor = useOpenEditor();

  function openDate(date) {
    if (moodByDate[date]) navigation.navigate("Calendar", { date });
    else openEditor("checkIns", date === today ? {} : { backfillDate: date });
  }

  return (
    <View className="-mx-1 flex-row flex-wrap">
      {listDates(addDays(today, 1 - DAYS_PER_WEEK), today).map((date) => (
        <DayButton
          key={date}
          date={date}
          datePatternName="fullWithShortWeekday"
          mood={moodByDate[date]}
          onPress={() => openDate(date)}
          className="min-w-[14.28%] items-center"
        >
          {moodByDate[date] ? (
            <MoodBadge mood={moodByDate[date]} />
          ) : (
            <View className="h-10 w-10 items-center justify-center rounded-full border border-dashed border-muted">
              <Plus size={18} color={COLORS.muted} />
            </View>
          )}
          <AppText variant={date === today ? "captionStrong" : "caption"} color={date === today ? "ink" : "muted"} className="px-1">
            {formatDateTitle(date, "shortWeekday", i18n.language)}
          </AppText>
        </DayButton>
      ))}
    </View>
  );
}
