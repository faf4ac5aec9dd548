import { addDays, DAYS_PER_WEEK, getMonthStart, getWeekStart } from "../dates";
import { listIntegers } from "../numbers";

// A period is one point of a chart.
export const RANGES = {
  sevenDays: { unit: "day", periodCount: 7 },
  thirtyDays: { unit: "day", periodCount: 30 },
  twelveWeeks: { unit: "week", periodCount: 12 },
  twelveMonths: { unit: "month", periodCount: 12 },
};
export const DEFAULT_RANGE_NAME = "thirtyDays";

function getPeriodStart(date, periodOffset, unit, weekStartsOn) {
  if (unit === "month") return getMonthStart(date, periodOffset);
  if (unit === "week") return addDays(getWeekStart(date, weekStartsOn), periodOffset * DAYS_PER_WEEK);
  return addDays(date, periodOffset);
}

// rangeName is a key of RANGES. The last period contains endDate and may be incomplete.
export function createRange(rangeName, endDate, weekStartsOn) {
  const { unit, periodCount } = RANGES[rangeName];
  const periodStarts = listIntegers(1 - periodCount, 0).map((periodOffset) => getPeriodStart(endDate, periodOffset, unit, weekStartsOn));
  return { name: rangeName, unit, startDate: periodStarts[0], endDate, periodStarts };
}

// Returns the range of the same name that ends on the day before range starts.
export function createPreviousRange(range, weekStartsOn) {
  return createRange(range.name, addDays(range.startDate, -1), weekStartsOn);
}
