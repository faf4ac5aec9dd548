import { useTranslation } from "react-i18next";
import { View } from "react-native";
import AppText from "@/components/AppText";
import { summarizeMetric } from "@/utils/statistics/metrics";
import { joinAccessibleName } from "@/utils/text";
import { formatMetricTitle, formatMetricValue } from "./formatters";
import StatsPanel from "./StatsPanel";

const FIGURE_LABEL_KEYS = { average: "stats.average", lowest: "summary.lowest", highest: "summary.highest" };

function FigureTile({ label, valueText, previousText }) {
  return (
    <View
      accessible
      role="group"
      aria-label={joinAccessibleName([label, valueText, previousText])}
      className="min-w-[30%] max-w-full grow items-center rounded-cell bg-raised px-1 py-2"
    >
      <AppText variant="captionStrong" color="muted">
        {label}
      </AppText>
      <AppText variant="title">{valueText}</AppText>
      {Boolean(previousText) && (
        <AppText variant="caption" color="muted">
          {previousText}
        </AppText>
      )}
    </View>
  );
}

// The average, lowest and highest daily value of a metric, each with that of the period before.
export default function MetricComparisonPanel({ metricName, days, previousDays }) {
  const { t, i18n } = useTranslation();
  const summary = summarizeMetric(days, metricName);
  if (!summary) return null;

  const previousSummary = summarizeMetric(previousDays, metricName);
  const formatValue = (value) => formatMetricValue(metricName, value, t, i18n.language);
  const dayCountTexts = {
    days: t("common.days", { count: summary.dayCount }),
    previousDays: previousSummary && t("common.days", { count: previousSummary.dayCount }),
  };
  return (
    <StatsPanel title={formatMetricTitle(metricName, t)} caption={t(`stats.scales.${metricName}`)}>
      <View className="flex-row flex-wrap gap-1.5">
        {Object.entries(FIGURE_LABEL_KEYS).map(([figureName, labelKey]) => (
          <FigureTile
            key={figureName}
            label={t(labelKey)}
            valueText={formatValue(summary[figureName])}
            previousText={previousSummary && t("summary.previousValue", { value: formatValue(previousSummary[figureName]) })}
          />
        ))}
      </View>
      <AppText variant="caption" color="muted">
        {t(previousSummary ? "summary.dayCounts" : "summary.dayCountsWithoutPrevious", dayCountTexts)}
      </AppText>
    </StatsPanel>
  );
}
