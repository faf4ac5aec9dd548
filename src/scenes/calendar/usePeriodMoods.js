import { keepPreviousData } from "@tanstack/react-query";
import { useDiaryQuery } from "@/hooks/useDiaryQuery";

// Returns { startDate, moodByDate }. The previous period is returned while the next one loads, so the grid does not flicker.
export function usePeriodMoods(startDate, endDate) {
  return useDiaryQuery(
    ["checkIns", "moods", startDate, endDate],
    async ({ checkIns }) => ({ startDate, moodByDate: await checkIns.getMoodByDate(startDate, endDate) }),
    { placeholderData: keepPreviousData },
  );
}
