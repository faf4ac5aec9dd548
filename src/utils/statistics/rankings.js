import { computeMeanDifference, summarizeMetric } from "./metrics";

// Returns { item, itemDays } for the items that occur, by descending day count. Ties keep the order of items.
function rankByDayCount(items, days, idsFieldName) {
  return items
    .map((item) => ({ item, itemDays: days.filter((day) => day[idsFieldName].has(item.id)) }))
    .filter(({ itemDays }) => itemDays.length > 0)
    .sort((first, second) => second.itemDays.length - first.itemDays.length);
}

export function rankSymptoms(symptoms, days) {
  return rankByDayCount(symptoms, days, "symptomIds").map(({ item, itemDays }) => ({ id: item.id, label: item.label, dayCount: itemDays.length }));
}

export function rankTriggers(triggers, days) {
  return rankByDayCount(triggers, days, "triggerIds").map(({ item, itemDays }) => ({
    id: item.id,
    label: item.label,
    dayCount: itemDays.length,
    averageMood: summarizeMetric(itemDays, "mood").average,
    impact: computeMeanDifference(itemDays, days, "mood"),
  }));
}

// Returns the copingTotals that rankStrategies takes.
export function computeCopingTotals(days) {
  const totalsByStrategyId = {};
  for (const { strategyId, rating } of days.flatMap((day) => day.coping)) {
    totalsByStrategyId[strategyId] ??= { strategyId, useCount: 0, ratingSum: 0 };
    totalsByStrategyId[strategyId].useCount += 1;
    totalsByStrategyId[strategyId].ratingSum += rating;
  }
  return Object.values(totalsByStrategyId);
}
