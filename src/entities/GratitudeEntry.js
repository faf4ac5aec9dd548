import * as z from "zod/mini";
import { isBlank } from "@/utils/text";
import { createTextSchema, dateSchema } from "./fields";

export const MAX_ITEM_COUNT = 3;
// In the order of the daily rotation.
export const PROMPT_KEYS = [
  "smallThing",
  "kindness",
  "taste",
  "pastSelf",
  "place",
  "sound",
  "smile",
  "everydayObject",
  "body",
  "company",
  "nature",
  "wentBetter",
  "comfort",
  "lesson",
  "rest",
  "memory",
  "stranger",
  "music",
  "effort",
  "timeOfDay",
  "color",
  "anticipation",
  "helping",
  "story",
  "surroundings",
  "quality",
  "scent",
  "easier",
  "thanks",
  "routine",
  "choice",
  "hardDay",
];

// Blank items are dropped after validation, so an error has the index of its form field.
const itemsSchema = z.array(createTextSchema()).check(
  z.maxLength(MAX_ITEM_COUNT),
  z.refine((items) => !items.every(isBlank), { path: [0], error: "validation.textRequired" }),
  z.overwrite((items) => items.filter((item) => !isBlank(item))),
);

export const gratitudeEntrySchema = z.object({ date: dateSchema, promptKey: z.enum(PROMPT_KEYS), items: itemsSchema });
