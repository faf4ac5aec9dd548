import * as z from "zod/mini";
import { getLocalDate } from "@/utils/dates";
import { anxietySchema, createIntegerSchema, dateSchema, moodSchema } from "./fields";

const RESCUE_KINDS = ["breathing", "grounding"];
export const MIN_CYCLE_COUNT = 1;
export const DEFAULT_CYCLE_COUNT = 4;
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

// Returns an incomplete session that starts now.
export function createRescueSession({ id, kind, anxietyBefore = null }) {
  const startTime = new Date();
  return {
    id,
    date: getLocalDate(startTime),
    startedAt: startTime.toISOString(),
    kind,
    cycles: 0,
    completed: false,
    anxietyBefore,
    anxietyAfter: null,
    moodAfter: null,
  };
}

export function getAnxietyChange({ anxietyBefore, anxietyAfter }) {
  return anxietyBefore === null || anxietyAfter === null ? null : anxietyAfter - anxietyBefore;
}
