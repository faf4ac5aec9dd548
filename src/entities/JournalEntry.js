import * as z from "zod/mini";
import { isBlank } from "@/utils/text";
import { createTextSchema, dateSchema } from "./fields";

export const TITLE_MAX_LENGTH = 200;
export const BODY_MAX_LENGTH = 100_000;

export const journalEntrySchema = z
  .object({ date: dateSchema, title: createTextSchema(TITLE_MAX_LENGTH), body: createTextSchema(BODY_MAX_LENGTH) })
  .check(z.refine((entry) => !isBlank(entry.title) || !isBlank(entry.body), { path: ["body"], error: "validation.textRequired" }));
