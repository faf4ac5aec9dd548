import { divideToOneDecimal } from "./numbers";

// An average over fewer uses is not shown.
export const MIN_USE_COUNT = 3;

function computeAverage(sum, useCount) {
  return useCount >= MIN_USE_COUNT ? divideToOneDecimal(sum, useCount) : null;
}

// Adds useCount and averageRating to each strategy. copingTotals has { strategyId, useCount, ratingSum } items.
export function addStrategyRatings(strategies, copingTotals) {
  return strategies.map((strategy) => {
    const { useCount, ratingSum } = copingTotals.find((total) => total.strategyId === strategy.id) ?? { useCount: 0, ratingSum: 0 };
    return { ...strategy, useCount, averageRating: computeAverage(ratingSum, useCount) };
  });
}

// Returns the used strategies by descending averageRating, then useCount. Those without an average come last.
export function rankStrategies(strategies, copingTotals) {
  return addStrategyRatings(strategies, copingTotals)
    .filter((strategy) => strategy.useCount > 0)
    .sort((first, second) => (second.averageRating ?? 0) - (first.averageRating ?? 0) || second.useCount - first.useCount);
}

// changeTotals has { kind, recordCount, changeSum } items.
export function computeAverageChanges(changeTotals) {
  return changeTotals.map(({ kind, recordCount, changeSum }) => ({ kind, recordCount, averageChange: computeAverage(changeSum, recordCount) }));
}
