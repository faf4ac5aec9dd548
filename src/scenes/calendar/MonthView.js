import MonthGrid from "@/components/MonthGrid";
import Spinner from "@/components/Spinner";
import { useSession } from "@/context/SessionContext";
import { useToday } from "@/context/TodayContext";
import { getWeekStartsOn } from "@/entities/Settings";
import { getMonthEnd } from "@/utils/dates";
import DayCell from "./DayCell";
import { usePeriodMoods } from "./usePeriodMoods";

export default function MonthView({ monthStart, selectedDate, onSelectDate }) {
  const today = useToday();
  const { settings } = useSession();
  const period = usePeriodMoods(monthStart, getMonthEnd(monthStart));
  if (!period) return <Spinner />;

  return (
    <MonthGrid
      monthStart={period.startDate}
      weekStartsOn={getWeekStartsOn(settings)}
      renderDay={(date) => (
        <DayCell date={date} mood={period.moodByDate[date]} isFuture={date > today} isSelected={date === selectedDate} onSelect={onSelectDate} />
      )}
    />
  );
}
