import { MEDICATION_ANSWERS } from "@/entities/CheckIn";
import { divideToOneDecimal } from "../numbers";
import { sumValues } from "./sums";

// A chart with fewer points, or a range with fewer logged days, is not shown.
export const MIN_POINT_COUNT = 2;

function listTenths(days, metricName) {
  return days.map((day) => day.tenths[metricName]).filter((value) => value !== null);
}

// metricName is a key of day.tenths. Returns null when no day has a value.
export function summarizeMetric(days, metricName) {
  const tenths = listTenths(days, metricName);
  if (tenths.length === 0) return null;
  return {
    dayCount: tenths.length,
    average: divideToOneDecimal(sumValues(tenths), tenths.length * 10),
    lowest: Math.min(...tenths) / 10,
    highest: Math.max(...tenths) / 10,
  };
}

// Returns { dayCount, dayCountByAnswer }, or null when no day has an answer.
export function summarizeMedication(days) {
  const answeredDays = days.filter((day) => day.medication !== null);
  if (answeredDays.length === 0) return null;
  const entries = MEDICATION_ANSWERS.map((answer) => [answer, answeredDays.filter((day) => day.medication === answer).length]);
  return { dayCount: answeredDays.length, dayCountByAnswer: Object.fromEntries(entries) };
}

function groupDaysByPeriod(days, { periodStarts }) {
  return periodStarts.map((periodStart, index) => {
    const isLastPeriod = index === periodStarts.length - 1;
    return days.filter(({ date }) => date >= periodStart && (isLastPeriod || date < periodStarts[index + 1]));
  });
}

// A series has one summary per period of range. A period without a value is null.
export function computeMetricSeries(days, range, metricName) {
  return groupDaysByPeriod(days, range).map((periodDays) => summarizeMetric(periodDays, metricName));
}

export function computeMedicationSeries(days, range) {
  return groupDaysByPeriod(days, range).map(summarizeMedication);
}

// Returns the mean of days minus the mean of baselineDays, or null when either has no value.
export function computeMeanDifference(days, baselineDays, metricName) {
  const tenths = listTenths(days, metricName);
  const baselineTenths = listTenths(baselineDays, metricName);
  if (tenths.length === 0 || baselineTenths.length === 0) return null;
  // A common denominator keeps the operands integers, so the result is rounded once.
  const numerator = sumValues(tenths) * baselineTenths.length - sumValues(baselineTenths) * tenths.length;
  return divideToOneDecimal(numerator, tenths.length * baselineTenths.length * 10);
}
