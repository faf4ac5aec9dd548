import dayjs from "dayjs";
import "dayjs/locale/es";
import "dayjs/locale/fr";
import advancedFormat from "dayjs/plugin/advancedFormat";
import utc from "dayjs/plugin/utc";
import { capitalizeText } from "./text";

dayjs.extend(utc);
// Adds the Do token, for the French "1er".
dayjs.extend(advancedFormat);

const DATE_PATTERNS = {
  full: { en: "dddd, MMMM D, YYYY", fr: "dddd Do MMMM YYYY", es: "dddd, D [de] MMMM [de] YYYY" },
  fullWithShortWeekday: { en: "ddd, MMMM D, YYYY", fr: "ddd Do MMMM YYYY", es: "ddd, D [de] MMMM [de] YYYY" },
  weekdayAndDay: { en: "dddd, MMMM D", fr: "dddd Do MMMM", es: "dddd, D [de] MMMM" },
  dayAndYear: { en: "MMMM D, YYYY", fr: "Do MMMM YYYY", es: "D [de] MMMM [de] YYYY" },
  day: { en: "MMMM D", fr: "Do MMMM", es: "D [de] MMMM" },
  shortDay: { en: "MMM D", fr: "Do MMM", es: "D MMM" },
  monthAndYear: { en: "MMMM YYYY", fr: "MMMM YYYY", es: "MMMM [de] YYYY" },
  shortMonthAndYear: { en: "MMM YYYY", fr: "MMM YYYY", es: "MMM [de] YYYY" },
  shortMonth: { en: "MMM", fr: "MMM", es: "MMM" },
  year: { en: "YYYY", fr: "YYYY", es: "YYYY" },
  weekday: { en: "dddd", fr: "dddd", es: "dddd" },
  shortWeekday: { en: "ddd", fr: "ddd", es: "ddd" },
};
const TIME_PATTERNS = { en: "h:mm A", fr: "HH:mm", es: "H:mm" };
const DECIMAL_SEPARATORS = { en: ".", fr: ",", es: "," };

// patternName is a key of DATE_PATTERNS.
export function formatCalendarDate(date, patternName, language) {
  return dayjs.utc(date).locale(language).format(DATE_PATTERNS[patternName][language]);
}

// French and Spanish day and month names are lower case, except at the start of a line.
export function formatDateTitle(date, patternName, language) {
  return capitalizeText(formatCalendarDate(date, patternName, language));
}

export function formatTime(timestamp, language) {
  return dayjs(timestamp).format(TIME_PATTERNS[language]);
}

// value is already rounded to one decimal.
export function formatDecimal(value, language) {
  return value.toFixed(1).replace(".", DECIMAL_SEPARATORS[language]).replace("-", "−");
}

export function formatSignedDecimal(value, language) {
  return (value > 0 ? "+" : "") + formatDecimal(value, language);
}

export function formatSignedInteger(value) {
  return (value > 0 ? "+" : "") + String(value).replace("-", "−");
}
