import * as z from "zod/mini";

export const PIN_MIN_LENGTH = 4;
export const PIN_MAX_LENGTH = 8;

export const pinSchema = z.string().check(z.regex(/^\d+$/), z.minLength(PIN_MIN_LENGTH), z.maxLength(PIN_MAX_LENGTH));
