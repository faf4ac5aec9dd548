import { line } from "d3-shape";
import { listIntegers } from "@/utils/numbers";
import { mergePathsByColor } from "@/utils/svgPaths";

// Charts are drawn in a fixed viewBox that scales with the panel, so they render without being measured.
export const PLOT_WIDTH = 300;
export const PLOT_HEIGHT = 104;
// Leaves room for a selected dot on the first or last grid line.
const PLOT_INSET = 8;
const INNER_WIDTH = PLOT_WIDTH - 2 * PLOT_INSET;
const INNER_HEIGHT = PLOT_HEIGHT - 2 * PLOT_INSET;
const DOT_RADIUS = 3;
const TICK_LENGTH = 5;
const BAR_GAP = 3;
const MAX_BAR_WIDTH = 14;

export function getPointX(index, pointCount) {
  return PLOT_INSET + (index / (pointCount - 1)) * INNER_WIDTH;
}

// The first and last of valueTicks are the limits of the axis.
export function getValueY(value, valueTicks) {
  return PLOT_INSET + ((valueTicks.at(-1) - value) / (valueTicks.at(-1) - valueTicks[0])) * INNER_HEIGHT;
}

// Returns tickCount evenly spaced indexes, including the first and the last.
export function listTickIndexes(pointCount, tickCount) {
  return listIntegers(0, tickCount - 1).map((tickIndex) => Math.round((tickIndex * (pointCount - 1)) / (tickCount - 1)));
}

export function listDefinedIndexes(series) {
  return series.flatMap((point, index) => (point === null ? [] : [index]));
}

// Returns the index of the non-null point nearest to x, which is in viewBox units.
export function findNearestIndex(series, x) {
  const getDistance = (index) => Math.abs(getPointX(index, series.length) - x);
  return listDefinedIndexes(series).reduce((nearestIndex, index) => (getDistance(index) < getDistance(nearestIndex) ? index : nearestIndex));
}

// A horizontal line per value tick, and a mark below the lowest line per time tick.
export function createGridPath(valueTicks, tickIndexes, pointCount) {
  const gridLines = valueTicks.map((value) => `M0,${getValueY(value, valueTicks)}H${PLOT_WIDTH}`);
  const tickMarks = tickIndexes.map((index) => `M${getPointX(index, pointCount)},${PLOT_HEIGHT - PLOT_INSET}v${TICK_LENGTH}`);
  return [...gridLines, ...tickMarks].join("");
}

export function createLinePath(series, valueTicks) {
  const generateLine = line()
    .defined((value) => value !== null)
    .x((_, index) => getPointX(index, series.length))
    .y((value) => getValueY(value, valueTicks));
  return generateLine(series);
}

// Returns { [color]: path data }.
export function createDotPaths(series, valueTicks, getColor) {
  const halfCircle = `a${DOT_RADIUS},${DOT_RADIUS} 0 1 0`;
  const dots = listDefinedIndexes(series).map((index) => {
    const start = `M${getPointX(index, series.length) - DOT_RADIUS},${getValueY(series[index], valueTicks)}`;
    return { color: getColor(series[index]), pathData: `${start}${halfCircle} ${2 * DOT_RADIUS},0${halfCircle} ${-2 * DOT_RADIUS},0` };
  });
  return mergePathsByColor(dots);
}

// segments has one [bottomValue, topValue] pair per point. An empty segment is not drawn.
export function createBarPath(segments, valueTicks) {
  const barWidth = Math.min(MAX_BAR_WIDTH, INNER_WIDTH / segments.length - BAR_GAP);
  const barPaths = segments.map(([bottomValue, topValue], index) => {
    if (bottomValue === topValue) return "";
    const left = getPointX(index, segments.length) - barWidth / 2;
    return `M${left},${getValueY(bottomValue, valueTicks)}h${barWidth}V${getValueY(topValue, valueTicks)}H${left}Z`;
  });
  return barPaths.join("");
}
