import { useDiaryQuery } from "./useDiaryQuery";

// The all-time { strategyId, useCount, ratingSum } items, or undefined while loading.
export function useCopingTotals(queryOptions) {
  return useDiaryQuery(["checkIns", "copingTotals"], ({ checkIns }) => checkIns.listCopingTotals(), queryOptions);
}
