import * as z from "zod/mini";
import { isBlank } from "@/utils/text";
import { createTextSchema, dateSchema } from "./fields";

export const MAX_ITEM_COUNT = 3;

export const gratitudeEntrySchema = z.object({
  date: dateSchema,
  promptKey: z.string(),
  items: z.array(createTextSchema()).check(
    z.overwrite((items) => items.filter((item) => !isBlank(item))),
    z.minLength(1, "validation.textRequired"),
    z.maxLength(MAX_ITEM_COUNT),
  ),
});
