import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Svg, { Path, Rect } from "react-native-svg";
import AppText from "@/components/AppText";
import { MEDICATION_ANSWERS } from "@/entities/CheckIn";
import { computeMedicationSeries, summarizeMedication } from "@/utils/statistics/metrics";
import { COLORS } from "@/utils/tokens";
import { formatMedication, formatMedicationCount } from "../formatters";
import StatsPanel from "../StatsPanel";
import SeriesChart from "./SeriesChart";
import { createBarPath } from "./geometry";
import { createMedicationLayout } from "./medicationLayout";

// Light, dim and hollow: distinct without colour vision, and none is a warning colour.
const BAR_PROPS = {
  taken: { fill: COLORS.tide, stroke: COLORS.tide },
  partly: { fill: COLORS.outline, stroke: COLORS.outline },
  notTaken: { fill: COLORS.card, stroke: COLORS.muted },
};

// At least one of days has a medication answer.
export default function MedicationChartPanel({ range, days }) {
  const { t } = useTranslation();
  const title = t("sections.medication");
  const { dayCountByAnswer } = summarizeMedication(days);
  const series = computeMedicationSeries(days, range);
  const { valueTicks, formatTick, layers } = createMedicationLayout(series, range.unit);
  const formatTotal = (answer) => formatMedicationCount(answer, dayCountByAnswer[answer], t);

  function renderMarks() {
    return MEDICATION_ANSWERS.map((answer, index) => (
      <Path key={answer} d={createBarPath(layers[index], valueTicks)} strokeLinejoin="round" {...BAR_PROPS[answer]} />
    ));
  }

  return (
    <StatsPanel title={title} caption={range.unit !== "day" && t(`stats.chart.daysPer.${range.unit}`)}>
      <SeriesChart
        key={range.name}
        title={title}
        description={MEDICATION_ANSWERS.map(formatTotal).join(", ")}
        range={range}
        series={series}
        valueTicks={valueTicks}
        formatTick={formatTick}
        formatPoint={(point) => formatMedication(point, range.unit, t)}
        renderMarks={renderMarks}
      />
      <View className="flex-row flex-wrap gap-x-4 gap-y-1">
        {MEDICATION_ANSWERS.map((answer) => (
          <View key={answer} className="max-w-full flex-row items-center gap-1.5">
            <Svg width={12} height={12}>
              <Rect x={0.5} y={0.5} width={11} height={11} rx={2} {...BAR_PROPS[answer]} />
            </Svg>
            <AppText variant="caption" color="muted" className="shrink">
              {formatTotal(answer)}
            </AppText>
          </View>
        ))}
      </View>
    </StatsPanel>
  );
}
