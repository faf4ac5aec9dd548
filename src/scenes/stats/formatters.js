import { MEDICATION_ANSWERS } from "@/entities/CheckIn";
import { formatCalendarDate, formatDateTitle, formatDecimal, formatSignedDecimal } from "@/utils/formats";
import { joinDetails } from "@/utils/text";

export function formatMetricTitle(metricName, t) {
  return t(metricName === "mood" ? "common.mood" : `sections.${metricName}`);
}

export function formatMetricValue(metricName, value, t, language) {
  if (metricName === "energy") return formatSignedDecimal(value, language);
  if (metricName === "sleep") return t("stats.hours", { hours: formatDecimal(value, language) });
  return formatDecimal(value, language);
}

export function formatRangeDates({ startDate, endDate }, t, language) {
  return t("stats.rangeDates", {
    startDate: formatCalendarDate(startDate, "dayAndYear", language),
    endDate: formatCalendarDate(endDate, "dayAndYear", language),
  });
}

export function formatPeriod(periodStart, unit, t, language) {
  if (unit === "week") return t("stats.chart.week", { date: formatCalendarDate(periodStart, "day", language) });
  return formatDateTitle(periodStart, unit === "month" ? "monthAndYear" : "weekdayAndDay", language);
}

// Lists the answers that were given, with their day counts unless unit is "day".
export function formatMedication({ dayCountByAnswer }, unit, t) {
  const answers = MEDICATION_ANSWERS.filter((answer) => dayCountByAnswer[answer] > 0);
  if (unit === "day") return t(`medication.${answers[0]}`);
  return joinDetails(answers.map((answer) => formatMedicationCount(answer, dayCountByAnswer[answer], t)));
}

export function formatMedicationCount(answer, dayCount, t) {
  return t("stats.medicationCount", { answer: t(`medication.${answer}`), days: t("common.days", { count: dayCount }) });
}
