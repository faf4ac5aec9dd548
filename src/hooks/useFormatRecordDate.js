import { useTranslation } from "react-i18next";
import { useToday } from "@/context/TodayContext";
import { addDays, getYearStart } from "@/utils/dates";
import { formatCalendarDate, formatDateTitle } from "@/utils/formats";

// Names today and yesterday, and includes the year only outside the current one.
export function useFormatRecordDate() {
  const { t, i18n } = useTranslation();
  const today = useToday();

  return function formatRecordDate(date) {
    if (date === today) return t("dates.todayWithDate", { date: formatCalendarDate(date, "day", i18n.language) });
    if (date === addDays(today, -1)) return t("dates.yesterdayWithDate", { date: formatCalendarDate(date, "day", i18n.language) });
    return formatDateTitle(date, getYearStart(date) === getYearStart(today) ? "weekdayAndDay" : "dayAndYear", i18n.language);
  };
}
