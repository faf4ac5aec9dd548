import * as z from "zod/mini";
import { anxietySchema, createIntegerSchema, dateSchema, moodSchema } from "./fields";

export const RESCUE_KINDS = ["breathing", "grounding"];
export const MAX_CYCLE_COUNT = 8;

export const rescueSessionSchema = z.object({
  date: dateSchema,
  startedAt: z.iso.datetime(),
  kind: z.enum(RESCUE_KINDS),
  // Completed breathing cycles; 0 for grounding.
  cycles: createIntegerSchema(0, MAX_CYCLE_COUNT),
  completed: z.boolean(),
  anxietyBefore: anxietySchema,
  anxietyAfter: anxietySchema,
  moodAfter: z.nullable(moodSchema),
});

export function getAnxietyChange({ anxietyBefore, anxietyAfter }) {
  return anxietyBefore === null || anxietyAfter === null ? null : anxietyAfter - anxietyBefore;
}
