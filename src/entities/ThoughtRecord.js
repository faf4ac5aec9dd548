import * as z from "zod/mini";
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
  intensityBefore: createIntegerSchema(0, INTENSITY_MAX),
  distortions: z.array(z.enum(DISTORTION_KEYS)),
  evidenceFor: createTextSchema(),
  evidenceAgainst: createTextSchema(),
  balanced: createTextSchema(),
  intensityAfter: z.nullable(createIntegerSchema(0, INTENSITY_MAX)),
});
