import dayjs from "dayjs";
import utc from "dayjs/plugin/utc";
import { listIntegers } from "./numbers";

dayjs.extend(utc);

// A date is a "YYYY-MM-DD" string. Arithmetic runs in UTC, where daylight saving time cannot skip or repeat a day.
const DATE_FORMAT = "YYYY-MM-DD";
export const DAYS_PER_WEEK = 7;

export function getLocalDate(instant = new Date()) {
  return dayjs(instant).format(DATE_FORMAT);
}

export function addDays(date, dayCount) {
  return dayjs.utc(date).add(dayCount, "day").format(DATE_FORMAT);
}

// Returns day 1 of the month that is monthOffset months after the month of date.
export function getMonthStart(date, monthOffset = 0) {
  return dayjs.utc(date).startOf("month").add(monthOffset, "month").format(DATE_FORMAT);
}

export function getDayOfMonth(date) {
  return dayjs.utc(date).date();
}

// unit is "month" or "year".
export function getPeriodEnd(date, unit) {
  return dayjs.utc(date).endOf(unit).format(DATE_FORMAT);
}

export function getYearStart(date) {
  return dayjs.utc(date).startOf("year").format(DATE_FORMAT);
}

// weekStartsOn is 0 (Sunday) to 6 (Saturday). Returns 0 for the first day of the week.
function getIndexInWeek(date, weekStartsOn) {
  return (dayjs.utc(date).day() - weekStartsOn + DAYS_PER_WEEK) % DAYS_PER_WEEK;
}

export function getWeekStart(date, weekStartsOn) {
  return addDays(date, -getIndexInWeek(date, weekStartsOn));
}

// Includes both startDate and endDate.
export function countDates(startDate, endDate) {
  return dayjs.utc(endDate).diff(dayjs.utc(startDate), "day") + 1;
}

// Includes both startDate and endDate.
export function listDates(startDate, endDate) {
  return Array.from({ length: countDates(startDate, endDate) }, (_, index) => addDays(startDate, index));
}

// Returns rows of 7 cells. A cell outside the month is null.
export function listMonthWeeks(monthStart, weekStartsOn) {
  const cells = [...Array(getIndexInWeek(monthStart, weekStartsOn)).fill(null), ...listDates(monthStart, getPeriodEnd(monthStart, "month"))];
  const weekCount = Math.ceil(cells.length / DAYS_PER_WEEK);
  return listIntegers(0, weekCount - 1).map((weekIndex) =>
    listIntegers(0, DAYS_PER_WEEK - 1).map((dayIndex) => cells[weekIndex * DAYS_PER_WEEK + dayIndex] ?? null),
  );
}
