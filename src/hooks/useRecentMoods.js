import { useToday } from "@/context/TodayContext";
import { addDays } from "@/utils/dates";
import { listMissedDays, MISSED_DAY_WINDOW } from "@/utils/missedDays";
import { useDiaryQuery } from "./useDiaryQuery";

// Returns { firstCheckInDate, moodByDate, missedDays } for today and the missed-day window, or undefined while loading.
export function useRecentMoods() {
  const today = useToday();
  return useDiaryQuery(["checkIns", "recent", today], async ({ checkIns }) => {
    const [firstCheckInDate, moodByDate] = await Promise.all([
      checkIns.findFirstDate(),
      checkIns.getMoodByDate(addDays(today, -MISSED_DAY_WINDOW), today),
    ]);
    return { firstCheckInDate, moodByDate, missedDays: listMissedDays({ today, firstCheckInDate, loggedDates: Object.keys(moodByDate) }) };
  });
}
