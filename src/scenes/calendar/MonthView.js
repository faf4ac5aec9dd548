import MonthGrid from "@/components/MonthGrid";
import { useSession } from "@/context/SessionContext";
import { useToday } from "@/context/TodayContext";
import { getWeekStartsOn } from "@/entities/Settings";
import DayCell from "./DayCell";

export default function MonthView({ period, selectedDate, onSelectDate }) {
  const today = useToday();
  const { settings } = useSession();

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
