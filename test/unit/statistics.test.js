import { createCheckIn } from "@/entities/CheckIn";
import { aggregateDays } from "@/utils/statistics/days";
import { computeMedicationSeries, summarizeMetric } from "@/utils/statistics/metrics";
import { createPreviousRange, createRange } from "@/utils/statistics/ranges";
import { rankTriggers } from "@/utils/statistics/rankings";

const TODAY = "2027-03-18";
const MONDAY = 1;
const TRIGGERS = [
  { id: "work", label: "Work" },
  { id: "money", label: "Money" },
];

function createDays(...checkIns) {
  return aggregateDays(checkIns.map((values) => createCheckIn({ date: TODAY, mood: 5, ...values })));
}

describe("a day", () => {
  test("takes its last sleep answer", () => {
    expect(summarizeMetric(createDays({ sleepHours: 4 }, { sleepHours: 7.5 }, {}), "sleep").average).toBe(7.5);
  });

  test("counts 0 hours of sleep as an answer", () => {
    expect(summarizeMetric(createDays({ sleepHours: 0 }), "sleep").average).toBe(0);
  });

  test("rounds a negative mean energy half away from zero", () => {
    expect(summarizeMetric(createDays({ energy: -1 }, { energy: 0 }, { energy: 0 }, { energy: 0 }, {}), "energy").average).toBe(-0.3);
  });

  test.each([
    [["taken", "taken"], "taken"],
    [["notTaken", null], "notTaken"],
    [["taken", "notTaken"], "partly"],
    [[null], null],
  ])("combines the medication answers %j into %s", (answers, expected) => {
    const [day] = createDays(...answers.map((medication) => ({ medication })));
    expect(day.medication).toBe(expected);
  });
});

test("the lowest and highest values are daily means", () => {
  const days = createDays({ date: "2027-03-17", mood: 1 }, { date: "2027-03-17", mood: 4 }, { mood: 8 });
  expect(summarizeMetric(days, "mood")).toMatchObject({ lowest: 2.5, highest: 8 });
});

test("a weekly medication point counts the days of each answer", () => {
  const days = createDays({ date: "2027-03-14", medication: "partly" }, { date: "2027-03-15", medication: "notTaken" }, { medication: "taken" });
  const series = computeMedicationSeries(days, createRange("twelveWeeks", TODAY, MONDAY));
  expect(series.at(-1).dayCountByAnswer).toEqual({ taken: 1, partly: 0, notTaken: 1 });
});

test("triggers are ranked by descending day count", () => {
  const days = createDays({ date: "2027-03-17", triggerIds: ["work", "money"] }, { triggerIds: ["money"] });
  expect(rankTriggers(TRIGGERS, days).map((trigger) => trigger.id)).toEqual(["money", "work"]);
});

test("a trigger id without a list item is ignored", () => {
  expect(rankTriggers(TRIGGERS, createDays({ triggerIds: ["unknown"] }))).toEqual([]);
});

test.each([
  ["sevenDays", "2027-03-05", "2027-03-11"],
  ["thirtyDays", "2027-01-18", "2027-02-16"],
  ["twelveWeeks", "2026-10-05", "2026-12-27"],
  ["twelveMonths", "2025-04-01", "2026-03-31"],
])("the range before %s is %s to %s", (rangeName, startDate, endDate) => {
  expect(createPreviousRange(createRange(rangeName, TODAY, MONDAY), MONDAY)).toMatchObject({ startDate, endDate });
});
