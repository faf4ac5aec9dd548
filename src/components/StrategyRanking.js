import { useTranslation } from "react-i18next";
import { COPING_RATING_MAX } from "@/entities/CheckIn";
import { MIN_USE_COUNT } from "@/utils/effectiveness";
import { formatDecimal } from "@/utils/formats";
import { joinDetails } from "@/utils/text";
import MetricRow from "./MetricRow";

// strategies is the result of rankStrategies.
export default function StrategyRanking({ strategies }) {
  const { t, i18n } = useTranslation();
  return strategies.map(({ id, label, useCount, averageRating }) => {
    const usesText = t("common.uses", { count: useCount });
    if (averageRating === null) {
      return <MetricRow key={id} label={label} detail={joinDetails([usesText, t("common.moreUsesNeeded", { count: MIN_USE_COUNT - useCount })])} />;
    }
    return (
      <MetricRow
        key={id}
        label={label}
        detail={usesText}
        value={formatDecimal(averageRating, i18n.language)}
        fraction={averageRating / COPING_RATING_MAX}
      />
    );
  });
}
