import { formatDateTitle, formatDecimal, formatSignedDecimal } from "@/utils/formats";
import { divideToOneDecimal } from "@/utils/numbers";
import { createExcerpt } from "@/utils/text";

test.each([
  [87, 20, "+4.4"],
  [-87, 20, "−4.4"],
  [-1, 100, "0.0"],
  [-1, 20, "−0.1"],
])("%i / %i is shown as %s", (numerator, denominator, expectedText) => {
  expect(formatSignedDecimal(divideToOneDecimal(numerator, denominator), "en")).toBe(expectedText);
});

test.each(["fr", "es"])("%s uses a decimal comma", (language) => {
  expect(formatDecimal(3, language)).toBe("3,0");
});

test.each([
  ["en", "Thursday, March 18, 2027"],
  ["fr", "Jeudi 18 mars 2027"],
  ["es", "Jueves, 18 de marzo de 2027"],
])("a full date in %s is %s", (language, expectedText) => {
  expect(formatDateTitle("2027-03-18", "full", language)).toBe(expectedText);
});

test("French writes the first day of a month as an ordinal", () => {
  expect(formatDateTitle("2027-04-01", "day", "fr")).toBe("1er avril");
});

test("an excerpt ends at a word boundary", () => {
  expect(createExcerpt("word123\n".repeat(50))).toBe(`${"word123 ".repeat(11).trim()}…`);
});
