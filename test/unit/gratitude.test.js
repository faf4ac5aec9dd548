import { gratitudeEntrySchema, PROMPT_KEYS } from "@/entities/GratitudeEntry";
import en from "@/locales/en.json";
import { getDailyPromptKey, selectOtherPromptKey } from "@/scenes/gratitude/prompts";
import { addDays } from "@/utils/dates";

function parseItems(items) {
  return gratitudeEntrySchema.safeParse({ date: "2027-03-18", promptKey: "smallThing", items });
}

test("there are at least 30 prompts", () => {
  expect(PROMPT_KEYS.length).toBeGreaterThanOrEqual(30);
});

test("every prompt has a translation", () => {
  expect(Object.keys(en.gratitude.prompts)).toEqual(PROMPT_KEYS);
});

test("the daily prompt does not repeat until every prompt has been used", () => {
  const dailyKeys = PROMPT_KEYS.map((_, dayCount) => getDailyPromptKey(addDays("2027-12-20", dayCount)));
  expect(new Set(dailyKeys)).toEqual(new Set(PROMPT_KEYS));
});

test.each([0, 0.5, 0.999_999])("shuffling with randomFraction %d selects another prompt", (randomFraction) => {
  for (const key of PROMPT_KEYS) {
    expect(PROMPT_KEYS.filter((otherKey) => otherKey !== key)).toContain(selectOtherPromptKey(key, randomFraction));
  }
});

test("blank items are dropped and the others are kept as typed", () => {
  expect(parseItems(["", " Tea ", "\n"]).data.items).toEqual([" Tea "]);
});

test("an entry without text has its error at the first item", () => {
  expect(parseItems(["", " ", ""]).error.issues).toMatchObject([{ path: ["items", 0], message: "validation.textRequired" }]);
});

test("an item over the limit has the error at its own index", () => {
  expect(parseItems(["", "", "a".repeat(5_001)]).error.issues).toMatchObject([{ path: ["items", 2], message: "validation.tooLong" }]);
});

test("a fourth item is rejected", () => {
  expect(parseItems(["Tea", "Sun", "Soup", "Rest"]).success).toBe(false);
});
