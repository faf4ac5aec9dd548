import { keepPreviousData } from "@tanstack/react-query";
import { useDiaryQuery } from "@/hooks/useDiaryQuery";
import { useListItems } from "@/hooks/useListItems";
import { computeAverageChanges, rankStrategies } from "@/utils/effectiveness";
import { findPatterns } from "@/utils/statistics/patterns";
import { computeCopingTotals, rankSymptoms, rankTriggers } from "@/utils/statistics/rankings";

// Returns the rankings, patterns and exercise changes of range, or undefined during the first load.
export function useRangeDetails(range, days) {
  const listItems = useListItems();
  const exerciseChanges = useDiaryQuery(
    ["exerciseChanges", range.startDate, range.endDate],
    async ({ rescueSessions, thoughtRecords }) => ({
      rescueChanges: computeAverageChanges(await rescueSessions.listChangeTotals(range)),
      thoughtRecordChanges: computeAverageChanges(await thoughtRecords.listChangeTotals(range)),
    }),
    { placeholderData: keepPreviousData },
  );
  if (!listItems || !exerciseChanges) return undefined;

  return {
    ...exerciseChanges,
    symptoms: rankSymptoms(listItems.symptom, days),
    triggers: rankTriggers(listItems.trigger, days),
    strategies: rankStrategies(listItems.strategy, computeCopingTotals(days)),
    patterns: findPatterns(listItems.trigger, days),
  };
}
