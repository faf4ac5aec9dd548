import { useTranslation } from "react-i18next";
import AppText from "@/components/AppText";
import Spinner from "@/components/Spinner";
import EffectivenessPanel from "./EffectivenessPanel";
import LoggedDaysPanel from "./LoggedDaysPanel";
import MedicationTotalsPanel from "./MedicationTotalsPanel";
import MetricComparisonPanel from "./MetricComparisonPanel";
import PatternsPanel from "./PatternsPanel";
import SymptomsPanel from "./SymptomsPanel";
import TriggersPanel from "./TriggersPanel";
import { useRangeDetails } from "./useRangeDetails";

const METRIC_NAMES = ["mood", "anxiety", "sleep", "energy"];

export default function AppointmentSummary({ range, days, previous }) {
  const { t } = useTranslation();
  const details = useRangeDetails(range, days);
  if (!details) return <Spinner />;
  return (
    <>
      <LoggedDaysPanel current={{ range, days }} previous={previous} />
      {METRIC_NAMES.map((metricName) => (
        <MetricComparisonPanel key={metricName} metricName={metricName} days={days} previousDays={previous.days} />
      ))}
      <MedicationTotalsPanel days={days} />
      <SymptomsPanel symptoms={details.symptoms} loggedDayCount={days.length} />
      <TriggersPanel triggers={details.triggers} />
      {details.patterns.length > 0 && <PatternsPanel patterns={details.patterns} />}
      <EffectivenessPanel {...details} />
      <AppText variant="caption" color="muted" className="text-center">
        {t("summary.disclaimer")}
      </AppText>
    </>
  );
}
