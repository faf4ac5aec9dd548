import * as z from "zod/mini";
import { isWithinLength, normalizeLabel } from "@/utils/text";

// Every validation message in the entity schemas is a translation key.

export const TEXT_MAX_LENGTH = 5_000;
export const LABEL_MAX_LENGTH = 40;
export const ANXIETY_MAX = 10;
export const HIGH_ANXIETY_THRESHOLD = 8;

export function createTextSchema(maxLength = TEXT_MAX_LENGTH) {
  return z.string().check(z.refine((text) => isWithinLength(text, maxLength), "validation.tooLong"));
}

export function createIntegerSchema(min, max, messageKey) {
  return z.int(messageKey).check(z.minimum(min), z.maximum(max));
}

export const dateSchema = z.iso.date();
export const moodSchema = createIntegerSchema(1, 10, "validation.moodRequired");
export const anxietySchema = z.nullable(createIntegerSchema(0, ANXIETY_MAX));

export const labelSchema = z.string().check(
  z.overwrite(normalizeLabel),
  z.minLength(1, "validation.labelRequired"),
  z.refine((label) => isWithinLength(label, LABEL_MAX_LENGTH), "validation.labelTooLong"),
);
