import { findPatterns } from "@/utils/statistics/patterns";
import { createRandom } from "../../dev/demo/random";
import { SIMULATED_TRIGGERS, simulateDays } from "../fixtures/simulatedDiary";

const SEED = 2027;
const DIARY_COUNT = 1_000;
const [TRIGGER] = SIMULATED_TRIGGERS;

// Returns the fraction of simulated diaries that have a pattern matching isMatch.
function measureDetectionRate(simulationOptions, isMatch = () => true) {
  const random = createRandom(SEED);
  const patternsByDiary = Array.from({ length: DIARY_COUNT }, () => findPatterns(SIMULATED_TRIGGERS, simulateDays(random, simulationOptions)));
  return patternsByDiary.filter((patterns) => patterns.some(isMatch)).length / DIARY_COUNT;
}

// getDayValues receives the day index and returns { mood, triggerIds, sleepHours }.
function findPatternsInDiary(dayCount, getDayValues) {
  const days = Array.from({ length: dayCount }, (_, index) => {
    const { mood, triggerIds = [], sleepHours } = getDayValues(index);
    return { tenths: { mood: mood * 10, sleep: sleepHours === undefined ? null : sleepHours * 10 }, triggerIds: new Set(triggerIds) };
  });
  return findPatterns(SIMULATED_TRIGGERS, days);
}

describe("in seeded simulations", () => {
  test.each([
    { dayCount: 30 },
    { dayCount: 84 },
    { dayCount: 30, meanRunLength: 5 },
    { dayCount: 84, meanRunLength: 5 },
    { dayCount: 30, meanRunLength: 5, gapProbability: 0.3 },
  ])("at most 1 in 20 diaries without an effect gets a pattern: %j", (simulationOptions) => {
    expect(measureDetectionRate(simulationOptions)).toBeLessThanOrEqual(0.05);
  });

  test("a 2-point effect on scattered days is found in at least 80% of 84-day diaries", () => {
    const isTrueEffect = (pattern) => pattern.id === TRIGGER.id && pattern.impact < 0;
    expect(measureDetectionRate({ dayCount: 84, moodEffect: -2 }, isTrueEffect)).toBeGreaterThanOrEqual(0.8);
  });
});

describe("a trigger", () => {
  const lowDay = { mood: 2, triggerIds: [TRIGGER.id] };
  const usualDay = { mood: 8 };

  test("on 5 low days is a pattern with its day count and impact", () => {
    expect(findPatternsInDiary(15, (index) => (index % 3 === 0 ? lowDay : usualDay))).toMatchObject([{ id: TRIGGER.id, dayCount: 5, impact: -4 }]);
  });

  test("on only 4 days is not a pattern", () => {
    expect(findPatternsInDiary(12, (index) => (index % 3 === 0 ? lowDay : usualDay))).toEqual([]);
  });

  test("on all but 4 days is not a pattern", () => {
    expect(findPatternsInDiary(12, (index) => (index % 3 === 0 ? usualDay : lowDay))).toEqual([]);
  });

  test("is not a pattern when the mood is constant", () => {
    expect(findPatternsInDiary(30, (index) => (index % 3 === 0 ? lowDay : { mood: lowDay.mood }))).toEqual([]);
  });
});

describe("short sleep", () => {
  const usualDay = { mood: 8, sleepHours: 8 };

  test("includes 5.5 hours", () => {
    expect(findPatternsInDiary(30, (index) => (index % 3 === 0 ? { mood: 2, sleepHours: 5.5 } : usualDay))).toMatchObject([{ kind: "shortSleep" }]);
  });

  test("excludes 6 hours", () => {
    expect(findPatternsInDiary(30, (index) => (index % 3 === 0 ? { mood: 2, sleepHours: 6 } : usualDay))).toEqual([]);
  });

  test("excludes the days without a sleep answer", () => {
    expect(findPatternsInDiary(30, (index) => (index % 3 === 0 ? { mood: 2 } : usualDay))).toEqual([]);
  });
});

test("of four patterns, the three with the largest impact are returned", () => {
  const lowDays = [4, 3, 2, 1].map((mood, index) => ({ mood, triggerIds: [SIMULATED_TRIGGERS[index].id] }));
  const cycle = lowDays.flatMap((lowDay) => [lowDay, { mood: 9 }, { mood: 9 }]);
  const patterns = findPatternsInDiary(360, (index) => cycle[index % cycle.length]);
  expect(patterns.map((pattern) => pattern.id)).toEqual(["trigger4", "trigger3", "trigger2"]);
});
