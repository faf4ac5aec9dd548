import * as z from "zod/mini";
import { isBlank } from "@/utils/text";
import { createIntegerSchema, createTextSchema, dateSchema } from "./fields";

export const THOUGHT_RECORD_KINDS = ["thoughtRecord", "distortions", "evidence"];
export const INTENSITY_MAX = 100;
export const DISTORTION_KEYS = [
  "mindReading",
  "catastrophizing",
  "personalizing",
  "allOrNothing",
  "overgeneralizing",
  "emotionalReasoning",
  "labeling",
  "fortuneTelling",
  "mentalFilter",
  "discountingPositives",
  "shouldStatements",
  "unfairComparison",
];

export const thoughtRecordSchema = z.object({
  date: dateSchema,
  kind: z.enum(THOUGHT_RECORD_KINDS),
  situation: createTextSchema(),
  thought: createTextSchema(),
  intensityBefore: createIntegerSchema(0, INTENSITY_MAX, "cbt.intensityRequired"),
  distortions: z.array(z.enum(DISTORTION_KEYS)),
  evidenceFor: createTextSchema(),
  evidenceAgainst: createTextSchema(),
  balanced: createTextSchema(),
  intensityAfter: z.nullable(createIntegerSchema(0, INTENSITY_MAX)),
});

const requiredThoughtSchema = createTextSchema().check(z.refine((thought) => !isBlank(thought), "validation.textRequired"));

// The editor requires a thought, unless the stored one is unreadable: that must not block changes to the other fields.
export function createThoughtRecordFormSchema(unreadableFields = []) {
  return unreadableFields.includes("thought") ? thoughtRecordSchema : z.extend(thoughtRecordSchema, { thought: requiredThoughtSchema });
}

export function createThoughtRecord(values) {
  return {
    situation: "",
    thought: "",
    intensityBefore: null,
    distortions: [],
    evidenceFor: "",
    evidenceAgainst: "",
    balanced: "",
    intensityAfter: null,
    ...values,
  };
}
