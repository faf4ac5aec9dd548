import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import AppText from "@/components/AppText";
import { MIN_POINT_COUNT } from "@/utils/statistics/metrics";
import { COLORS, NARROW_WINDOW_WIDTH } from "@/utils/tokens";
import { formatPeriod, formatRangeDates } from "../formatters";
import { TimeAxis, ValueAxis } from "./Axes";
import ChartTarget from "./ChartTarget";
import EmptyChart from "./EmptyChart";
import { createGridPath, getPointX, listDefinedIndexes, listTickIndexes, PLOT_HEIGHT, PLOT_WIDTH } from "./geometry";

const PLOT_STYLE = { aspectRatio: PLOT_WIDTH / PLOT_HEIGHT };

// The axes, selection and readout of every chart. series has one point per period of range.
// renderMarks receives the selected index, which is null without a selection, and returns SVG elements.
export default function SeriesChart({ title, description, range, series, valueTicks, formatTick = String, formatPoint, renderMarks }) {
  const { t, i18n } = useTranslation();
  const { width: windowWidth } = useWindowDimensions();
  const [selectedPeriodStart, setSelectedPeriodStart] = useState(null);
  const definedIndexes = listDefinedIndexes(series);
  if (definedIndexes.length < MIN_POINT_COUNT) return <EmptyChart />;

  const selectedIndex = definedIndexes.find((index) => range.periodStarts[index] === selectedPeriodStart) ?? null;
  const currentIndex = selectedIndex ?? definedIndexes.at(-1);
  const periodText = formatPeriod(range.periodStarts[currentIndex], range.unit, t, i18n.language);
  const pointText = formatPoint(series[currentIndex]);
  const tickIndexes = listTickIndexes(series.length, windowWidth < NARROW_WINDOW_WIDTH ? 3 : 4);

  return (
    <View className="-mt-1">
      <View className="flex-row gap-1">
        <ValueAxis valueTicks={valueTicks} formatTick={formatTick} />
        <ChartTarget
          label={t("stats.chart.label", { title, dates: formatRangeDates(range, t, i18n.language), description })}
          series={series}
          currentIndex={currentIndex}
          valueText={`${periodText}, ${pointText}`}
          onSelect={(index) => setSelectedPeriodStart(range.periodStarts[index])}
        >
          {/* The SVG must not be the touch target, because locationX is relative to that. */}
          <View aria-hidden className="pointer-events-none" style={PLOT_STYLE}>
            <Svg width="100%" height="100%" viewBox={`0 0 ${PLOT_WIDTH} ${PLOT_HEIGHT}`}>
              <Path d={createGridPath(valueTicks, tickIndexes, series.length)} fill="none" stroke={COLORS.line} />
              {selectedIndex !== null && <Path d={`M${getPointX(selectedIndex, series.length)},0V${PLOT_HEIGHT}`} stroke={COLORS.muted} />}
              {renderMarks(selectedIndex)}
            </Svg>
          </View>
        </ChartTarget>
      </View>
      <TimeAxis range={range} tickIndexes={tickIndexes} />
      {selectedIndex !== null && (
        <View className="mt-3 flex-row flex-wrap justify-between gap-x-3 rounded-cell bg-raised px-3 py-2">
          <AppText>{periodText}</AppText>
          <AppText variant="bodyStrong">{pointText}</AppText>
        </View>
      )}
    </View>
  );
}
