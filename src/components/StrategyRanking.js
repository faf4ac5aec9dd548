import { useTranslation } from "react-i18next";
import { formatStrategyMetric } from "@/utils/strategyMetric";
import MetricRow from "./MetricRow";

// strategies is the result of rankStrategies.
export default function StrategyRanking({ strategies }) {
  const { t, i18n } = useTranslation();
  return strategies.map((strategy) => <MetricRow key={strategy.id} label={strategy.label} {...formatStrategyMetric(strategy, t, i18n.language)} />);
}
