import { rankStrategies } from "@/utils/effectiveness";

const MAX_STRATEGY_COUNT = 3;
// The midpoint of the rating scale. A strategy rated lower is not suggested as one that helped.
const MIN_AVERAGE_RATING = 3;

export function selectBestStrategies(strategies, copingTotals) {
  return rankStrategies(strategies, copingTotals)
    .filter(({ archived, averageRating }) => !archived && averageRating !== null && averageRating >= MIN_AVERAGE_RATING)
    .slice(0, MAX_STRATEGY_COUNT);
}
