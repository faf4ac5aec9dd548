import { memo } from "react";
import { summarizeMedication, summarizeMetric } from "@/utils/statistics/metrics";
import MedicationChartPanel from "./charts/MedicationChartPanel";
import MetricChartPanel from "./charts/MetricChartPanel";
import EffectivenessPanel from "./EffectivenessPanel";
import PatternsPanel from "./PatternsPanel";
import SummaryLink from "./SummaryLink";
import SymptomsPanel from "./SymptomsPanel";
import TriggersPanel from "./TriggersPanel";
import { useRangeDetails } from "./useRangeDetails";

function StatsDetails({ range, days }) {
  const details = useRangeDetails(range, days);
  if (!details) return null;
  return (
    <>
      {summarizeMetric(days, "sleep") && <MetricChartPanel metricName="sleep" range={range} days={days} />}
      {summarizeMetric(days, "energy") && <MetricChartPanel metricName="energy" range={range} days={days} />}
      {summarizeMedication(days) && <MedicationChartPanel range={range} days={days} />}
      <TriggersPanel triggers={details.triggers} />
      <PatternsPanel patterns={details.patterns} />
      <EffectivenessPanel {...details} />
      <SymptomsPanel symptoms={details.symptoms} loggedDayCount={days.length} />
      <SummaryLink rangeName={range.name} />
    </>
  );
}

// Without memo, useDeferredValue could not skip this subtree in the urgent render.
export default memo(StatsDetails);
