import { stack } from "d3-shape";
import { MEDICATION_ANSWERS } from "@/entities/CheckIn";
import { DAYS_PER_WEEK } from "@/utils/dates";

const ROW_INDEX_BY_ANSWER = { notTaken: 0, partly: 1, taken: 2 };
const ROW_SYMBOLS = ["×", "½", "✓"];
// As a fraction of the distance between two rows.
const MARK_HALF_HEIGHT = 0.15;
const MAX_DAY_COUNT_BY_UNIT = { week: DAYS_PER_WEEK, month: 31 };

function getDayCount(point, answer) {
  return point?.dayCountByAnswer[answer] ?? 0;
}

// A day is a short mark on the row of its answer.
function createRowLayout(series) {
  const layers = MEDICATION_ANSWERS.map((answer) => {
    const rowIndex = ROW_INDEX_BY_ANSWER[answer];
    return series.map((point) => (getDayCount(point, answer) > 0 ? [rowIndex - MARK_HALF_HEIGHT, rowIndex + MARK_HALF_HEIGHT] : [0, 0]));
  });
  return { valueTicks: Object.values(ROW_INDEX_BY_ANSWER), formatTick: (rowIndex) => ROW_SYMBOLS[rowIndex], layers };
}

// A week or month is a stacked bar of day counts.
function createStackedLayout(series, unit) {
  const stackAnswers = stack().keys(MEDICATION_ANSWERS).value(getDayCount);
  return { valueTicks: [0, MAX_DAY_COUNT_BY_UNIT[unit]], formatTick: String, layers: stackAnswers(series) };
}

// layers has the segments for createBarPath, in the order of MEDICATION_ANSWERS.
export function createMedicationLayout(series, unit) {
  return unit === "day" ? createRowLayout(series) : createStackedLayout(series, unit);
}
