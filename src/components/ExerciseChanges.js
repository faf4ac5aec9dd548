import { useTranslation } from "react-i18next";
import { MIN_USE_COUNT } from "@/utils/effectiveness";
import { formatSignedDecimal } from "@/utils/formats";
import { joinDetails } from "@/utils/text";
import MetricRow from "./MetricRow";

// changes is the result of computeAverageChanges.
export default function ExerciseChanges({ changes }) {
  const { t, i18n } = useTranslation();
  return changes.map(({ kind, recordCount, averageChange }) => {
    const hasAverage = averageChange !== null;
    const details = [t("common.sessions", { count: recordCount }), !hasAverage && t("common.moreUsesNeeded", { count: MIN_USE_COUNT - recordCount })];
    return (
      <MetricRow
        key={kind}
        label={t(`exercises.${kind}`)}
        detail={joinDetails(details)}
        value={hasAverage && formatSignedDecimal(averageChange, i18n.language)}
      />
    );
  });
}
