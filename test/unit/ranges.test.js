import { assert, date, integer, property } from "fast-check";
import { countDates } from "@/utils/dates";
import { createRange } from "@/utils/statistics/ranges";
import { PROPERTY_OPTIONS } from "../fixtures/propertyOptions";

const anyDate = date({ min: new Date("2000-01-01"), max: new Date("2100-12-31"), noInvalidDate: true }).map((instant) =>
  instant.toISOString().slice(0, 10),
);

test.each([
  ["sevenDays", 7],
  ["thirtyDays", 30],
])("the %s range of any date has %i days", (rangeName, expectedDayCount) => {
  const hasExpectedLength = property(anyDate, (today) => {
    expect(countDates(createRange(rangeName, today, 0).startDate, today)).toBe(expectedDayCount);
  });
  assert(hasExpectedLength, PROPERTY_OPTIONS);
});

test("the twelveWeeks range of any date is the current week and the 11 before it", () => {
  const coversTwelveWeeks = property(anyDate, integer({ min: 0, max: 6 }), (today, weekStartsOn) => {
    const { startDate } = createRange("twelveWeeks", today, weekStartsOn);
    expect(new Date(startDate).getUTCDay()).toBe(weekStartsOn);
    expect(Math.ceil(countDates(startDate, today) / 7)).toBe(12);
  });
  assert(coversTwelveWeeks, PROPERTY_OPTIONS);
});

test("the twelveMonths range of any date is the current month and the 11 before it", () => {
  const coversTwelveMonths = property(anyDate, (today) => {
    const [year, month] = today.split("-").map(Number);
    expect(Date.parse(createRange("twelveMonths", today, 0).startDate)).toBe(Date.UTC(year, month - 12, 1));
  });
  assert(coversTwelveMonths, PROPERTY_OPTIONS);
});
