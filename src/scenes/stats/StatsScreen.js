import { useDeferredValue, useState } from "react";
import { useTranslation } from "react-i18next";
import Spinner from "@/components/Spinner";
import { MIN_POINT_COUNT } from "@/utils/statistics/metrics";
import { DEFAULT_RANGE_NAME } from "@/utils/statistics/ranges";
import MetricChartPanel from "./charts/MetricChartPanel";
import EmptyRange from "./EmptyRange";
import RangePage from "./RangePage";
import StatsDetails from "./StatsDetails";
import SummaryLink from "./SummaryLink";
import { useRangeDays } from "./useRangeDays";

function StatsContent({ rangeDays }) {
  // The first two charts fill most of the screen, so they are painted before the rest renders.
  const deferredRangeDays = useDeferredValue(rangeDays, null);
  return (
    <>
      <MetricChartPanel metricName="mood" {...rangeDays} />
      <MetricChartPanel metricName="anxiety" {...rangeDays} />
      {deferredRangeDays && <StatsDetails {...deferredRangeDays} />}
    </>
  );
}

export default function StatsScreen() {
  const { t } = useTranslation();
  const [rangeName, setRangeName] = useState(DEFAULT_RANGE_NAME);
  const rangeDays = useRangeDays(rangeName);

  function renderContent() {
    if (!rangeDays) return <Spinner />;
    if (rangeDays.days.length >= MIN_POINT_COUNT) return <StatsContent rangeDays={rangeDays} />;
    return (
      <>
        <EmptyRange />
        <SummaryLink rangeName={rangeName} />
      </>
    );
  }

  return (
    <RangePage title={t("titles.stats")} rangeName={rangeName} onChangeRange={setRangeName}>
      {renderContent()}
    </RangePage>
  );
}
