import * as z from "zod/mini";
import { anxietySchema, createIntegerSchema, createTextSchema, dateSchema, HIGH_ANXIETY_THRESHOLD, labelSchema, moodSchema } from "./fields";
import { EMOTION_KEYS } from "./MoodLevel";

const LOW_MOOD_THRESHOLD = 2;
export const MAX_EMOTION_COUNT = 5;
export const COPING_RATING_MAX = 5;
export const SLEEP_HOURS_MAX = 16;
export const SLEEP_HOURS_STEP = 0.5;
// 0 is the user's usual energy.
export const ENERGY_LEVELS = [
  { value: -2, labelKey: "energy.veryLow" },
  { value: -1, labelKey: "energy.low" },
  { value: 0, labelKey: "energy.usual" },
  { value: 1, labelKey: "energy.high" },
  { value: 2, labelKey: "energy.veryHigh" },
];
export const MEDICATION_ANSWERS = ["taken", "partly", "notTaken"];
// In display order. Settings can hide each of them.
export const OPTIONAL_SECTIONS = ["emotions", "anxiety", "symptoms", "triggers", "coping", "sleep", "energy", "medication", "note"];

export const checkInSchema = z
  .object({
    date: dateSchema,
    mood: moodSchema,
    emotions: z.array(z.enum(EMOTION_KEYS)),
    customEmotions: z.array(labelSchema),
    anxiety: anxietySchema,
    symptomIds: z.array(z.string()),
    triggerIds: z.array(z.string()),
    coping: z.array(z.object({ strategyId: z.string(), rating: createIntegerSchema(1, COPING_RATING_MAX, "validation.ratingRequired") })),
    sleepHours: z.nullable(z.number().check(z.minimum(0), z.maximum(SLEEP_HOURS_MAX), z.multipleOf(SLEEP_HOURS_STEP))),
    energy: z.nullable(z.literal(ENERGY_LEVELS.map((level) => level.value))),
    medication: z.nullable(z.enum(MEDICATION_ANSWERS)),
    note: createTextSchema(),
    quick: z.boolean(),
  })
  .check(z.refine((checkIn) => countEmotions(checkIn) <= MAX_EMOTION_COUNT, { path: ["emotions"], error: "validation.tooManyEmotions" }));

export function countEmotions({ emotions, customEmotions }) {
  return emotions.length + customEmotions.length;
}

export function createCheckIn(values) {
  return {
    mood: null,
    emotions: [],
    customEmotions: [],
    anxiety: null,
    symptomIds: [],
    triggerIds: [],
    coping: [],
    sleepHours: null,
    energy: null,
    medication: null,
    note: "",
    quick: false,
    ...values,
  };
}

export function indicatesDistress({ mood, anxiety }) {
  return mood <= LOW_MOOD_THRESHOLD || anxiety >= HIGH_ANXIETY_THRESHOLD;
}
