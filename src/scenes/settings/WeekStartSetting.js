import CalendarDays from "lucide-react-native/icons/calendar-days";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import ChoiceCard from "@/components/ChoiceCard";
import ListRow from "@/components/ListRow";
import Sheet from "@/components/Sheet";
import { useSession } from "@/context/SessionContext";
import { useToday } from "@/context/TodayContext";
import { getWeekStartsOn, LANGUAGES } from "@/entities/Settings";
import { useSettingsMutation } from "@/hooks/useSettingsMutation";
import { DAYS_PER_WEEK, getWeekStart } from "@/utils/dates";
import { formatDateTitle } from "@/utils/formats";
import { listIntegers } from "@/utils/numbers";

export default function WeekStartSetting() {
  const { t } = useTranslation();
  const today = useToday();
  const { settings } = useSession();
  const settingsMutation = useSettingsMutation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const title = t("settings.weekStart.title");

  function formatWeekday(weekday) {
    return formatDateTitle(getWeekStart(today, weekday), "weekday", settings.locale);
  }

  function selectWeekStart(weekStartsOn) {
    setIsSheetOpen(false);
    settingsMutation.mutate(() => ({ weekStartsOn }));
  }

  const defaultWeekday = LANGUAGES[settings.locale].weekStartsOn;
  const weekdays = listIntegers(0, DAYS_PER_WEEK - 1).map((offset) => (defaultWeekday + offset) % DAYS_PER_WEEK);
  const options = [
    { value: null, label: t("settings.weekStart.followLanguage"), description: formatWeekday(defaultWeekday) },
    ...weekdays.map((weekday) => ({ value: weekday, label: formatWeekday(weekday) })),
  ];

  return (
    <>
      <ListRow icon={CalendarDays} title={title} subtitle={formatWeekday(getWeekStartsOn(settings))} onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && (
        <Sheet title={title} onClose={() => setIsSheetOpen(false)}>
          <View role="radiogroup" aria-label={title} className="gap-2">
            {options.map(({ value, label, description }) => (
              <ChoiceCard
                key={label}
                role="radio"
                label={label}
                description={description}
                isChecked={value === settings.weekStartsOn}
                onPress={() => selectWeekStart(value)}
              />
            ))}
          </View>
        </Sheet>
      )}
    </>
  );
}
