import { keepPreviousData } from "@tanstack/react-query";
import Spinner from "@/components/Spinner";
import { useDiaryQuery } from "@/hooks/useDiaryQuery";
import { getPeriodEnd } from "@/utils/dates";
import CalendarDetails from "./CalendarDetails";
import MonthView from "./MonthView";
import YearView from "./YearView";

// The grid of one month or year, and the content below it.
export default function CalendarPeriod({ unit, periodStart, selectedDate, onSelectDate, onSelectMonth }) {
  const period = useDiaryQuery(
    ["checkIns", "moods", unit, periodStart],
    async ({ checkIns }) => ({ startDate: periodStart, moodByDate: await checkIns.getMoodByDate(periodStart, getPeriodEnd(periodStart, unit)) }),
    // The previous period stays while the next one loads, so the grid does not flicker.
    { placeholderData: keepPreviousData },
  );
  if (!period) return <Spinner />;

  return (
    <>
      {unit === "month" ? (
        <MonthView period={period} selectedDate={selectedDate} onSelectDate={onSelectDate} />
      ) : (
        <YearView period={period} onSelectMonth={onSelectMonth} />
      )}
      <CalendarDetails unit={unit} selectedDate={selectedDate} />
    </>
  );
}
