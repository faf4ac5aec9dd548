import { useTranslation } from "react-i18next";
import MetricRow from "@/components/MetricRow";
import { MEDICATION_ANSWERS } from "@/entities/CheckIn";
import { summarizeMedication } from "@/utils/statistics/metrics";
import StatsPanel from "./StatsPanel";

export default function MedicationTotalsPanel({ days }) {
  const { t } = useTranslation();
  const summary = summarizeMedication(days);
  if (!summary) return null;
  return (
    <StatsPanel title={t("sections.medication")}>
      {MEDICATION_ANSWERS.map((answer) => {
        const dayCount = summary.dayCountByAnswer[answer];
        return (
          <MetricRow
            key={answer}
            label={t(`medication.${answer}`)}
            value={t("common.days", { count: dayCount })}
            fraction={dayCount / summary.dayCount}
          />
        );
      })}
    </StatsPanel>
  );
}
