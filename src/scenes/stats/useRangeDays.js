import { keepPreviousData } from "@tanstack/react-query";
import { useSession } from "@/context/SessionContext";
import { useToday } from "@/context/TodayContext";
import { getWeekStartsOn } from "@/entities/Settings";
import { useDiaryQuery } from "@/hooks/useDiaryQuery";
import { aggregateDays } from "@/utils/statistics/days";
import { createPreviousRange, createRange } from "@/utils/statistics/ranges";

// The last result stays on screen while another range loads. Days contain Sets, which structural sharing cannot reuse.
const QUERY_OPTIONS = { placeholderData: keepPreviousData, structuralSharing: false };

async function readRangeDays(checkInRepository, range) {
  return { range, days: aggregateDays(await checkInRepository.listInRange(range.startDate, range.endDate)) };
}

// Returns { range, days }, or undefined during the first load. includesPrevious adds the same for the range before, as previous.
export function useRangeDays(rangeName, { includesPrevious = false } = {}) {
  const today = useToday();
  const weekStartsOn = getWeekStartsOn(useSession().settings);

  async function readData({ checkIns }) {
    const current = await readRangeDays(checkIns, createRange(rangeName, today, weekStartsOn));
    if (!includesPrevious) return current;
    return { ...current, previous: await readRangeDays(checkIns, createPreviousRange(current.range, weekStartsOn)) };
  }

  return useDiaryQuery(["checkIns", "rangeDays", { rangeName, today, weekStartsOn, includesPrevious }], readData, QUERY_OPTIONS);
}
