import { useTranslation } from "react-i18next";
import { Circle, Path } from "react-native-svg";
import AppText from "@/components/AppText";
import { SLEEP_HOURS_MAX } from "@/entities/CheckIn";
import { getMoodLevel } from "@/entities/MoodLevel";
import { formatSignedInteger } from "@/utils/formats";
import { computeMetricSeries, summarizeMetric } from "@/utils/statistics/metrics";
import { joinDetails } from "@/utils/text";
import { COLORS } from "@/utils/tokens";
import { formatMetricTitle, formatMetricValue } from "../formatters";
import StatsPanel from "../StatsPanel";
import SeriesChart from "./SeriesChart";
import EmptyChart from "./EmptyChart";
import { createDotPaths, createLinePath, getPointX, getValueY } from "./geometry";

// extendedTicks replace ticks when a point is above them.
const CHART_OPTIONS = {
  mood: { color: COLORS.tide, ticks: [1, 5, 10], getDotColor: (mood) => getMoodLevel(mood).color },
  anxiety: { color: COLORS.anxiety, ticks: [0, 5, 10] },
  sleep: { color: COLORS.foam, ticks: [0, 6, 12], extendedTicks: [0, SLEEP_HOURS_MAX / 2, SLEEP_HOURS_MAX] },
  energy: { color: COLORS.tide, ticks: [-2, 0, 2], formatTick: formatSignedInteger, captionKey: "stats.scales.energy" },
};
const LINE_PROPS = { fill: "none", strokeWidth: 2, strokeLinejoin: "round" };
const SELECTED_DOT_PROPS = { r: 5.5, stroke: COLORS.ink, strokeWidth: 2 };

export default function MetricChartPanel({ metricName, range, days }) {
  const { t, i18n } = useTranslation();
  const title = formatMetricTitle(metricName, t);
  const summary = summarizeMetric(days, metricName);
  if (!summary) {
    return (
      <StatsPanel title={title}>
        <EmptyChart />
      </StatsPanel>
    );
  }

  const { color, ticks, extendedTicks, formatTick, captionKey, getDotColor = () => color } = CHART_OPTIONS[metricName];
  const series = computeMetricSeries(days, range, metricName);
  const values = series.map((point) => point?.average ?? null);
  const valueTicks = values.some((value) => value > ticks.at(-1)) ? extendedTicks : ticks;
  const formatValue = (value) => formatMetricValue(metricName, value, t, i18n.language);
  const summaryTexts = {
    average: formatValue(summary.average),
    lowest: formatValue(summary.lowest),
    highest: formatValue(summary.highest),
    days: t("common.days", { count: summary.dayCount }),
  };

  function formatPoint({ average, dayCount }) {
    return joinDetails([formatValue(average), range.unit !== "day" && t("common.days", { count: dayCount })]);
  }

  function renderMarks(selectedIndex) {
    return (
      <>
        <Path d={createLinePath(values, valueTicks)} stroke={color} {...LINE_PROPS} />
        {Object.entries(createDotPaths(values, valueTicks, getDotColor)).map(([dotColor, pathData]) => (
          <Path key={dotColor} d={pathData} fill={dotColor} />
        ))}
        {selectedIndex !== null && (
          <Circle
            cx={getPointX(selectedIndex, values.length)}
            cy={getValueY(values[selectedIndex], valueTicks)}
            fill={getDotColor(values[selectedIndex])}
            {...SELECTED_DOT_PROPS}
          />
        )}
      </>
    );
  }

  const detail = (
    <AppText variant="caption" color="muted">
      {t("stats.average")} <AppText variant="heading">{summaryTexts.average}</AppText> · {summaryTexts.days}
    </AppText>
  );
  return (
    <StatsPanel title={title} detail={detail} caption={captionKey && t(captionKey)}>
      <SeriesChart
        key={range.name}
        title={title}
        description={t("stats.chart.metricDescription", summaryTexts)}
        range={range}
        series={series}
        valueTicks={valueTicks}
        formatTick={formatTick}
        formatPoint={formatPoint}
        renderMarks={renderMarks}
      />
    </StatsPanel>
  );
}
