import { COPING_RATING_MAX } from "@/entities/CheckIn";
import { MIN_USE_COUNT } from "./effectiveness";
import { formatDecimal } from "./formats";
import { joinDetails } from "./text";

// Returns the MetricRow props of a strategy from addStrategyRatings.
export function formatStrategyMetric({ useCount, averageRating }, t, language) {
  if (useCount === 0) return { detail: t("lists.unused") };
  const usesText = t("common.uses", { count: useCount });
  if (averageRating === null) return { detail: joinDetails([usesText, t("common.moreUsesNeeded", { count: MIN_USE_COUNT - useCount })]) };
  return { detail: usesText, value: formatDecimal(averageRating, language), fraction: averageRating / COPING_RATING_MAX };
}
