import { createThoughtRecord, createThoughtRecordFormSchema, DISTORTION_KEYS, THOUGHT_RECORD_KINDS } from "@/entities/ThoughtRecord";
import en from "@/locales/en.json";
import { STEPS_BY_KIND } from "@/scenes/cbt/exerciseSteps";

const RECORD_WITHOUT_THOUGHT = createThoughtRecord({ date: "2027-03-18", kind: "evidence", intensityBefore: 0 });

test("the thought record has seven steps in the standard order", () => {
  expect(STEPS_BY_KIND.thoughtRecord.map((step) => step.fieldNames)).toEqual([
    ["situation"],
    ["thought"],
    ["intensityBefore"],
    ["distortions"],
    ["evidenceFor", "evidenceAgainst"],
    ["balanced"],
    ["intensityAfter"],
  ]);
});

test("the distortions exercise offers each distortion once", () => {
  const offeredKeys = STEPS_BY_KIND.distortions.flatMap((step) => step.distortionKeys ?? []);
  expect(offeredKeys.sort()).toEqual([...DISTORTION_KEYS].sort());
});

test.each(THOUGHT_RECORD_KINDS)("every step of %s has a question, a hint and an example", (kind) => {
  for (const { name } of STEPS_BY_KIND[kind]) expect(Object.keys(en.cbt.steps[kind][name])).toEqual(["question", "hint", "example"]);
});

test.each(THOUGHT_RECORD_KINDS)("every step of %s has a label", (kind) => {
  for (const { name } of STEPS_BY_KIND[kind]) expect(en.cbt.labels).toHaveProperty(name);
});

test("every distortion has a name, a description and a challenge", () => {
  for (const key of DISTORTION_KEYS) expect(Object.keys(en.distortions[key])).toEqual(["name", "description", "challenge"]);
});

test("the form requires a thought", () => {
  expect(createThoughtRecordFormSchema().safeParse(RECORD_WITHOUT_THOUGHT).error.issues).toMatchObject([{ path: ["thought"] }]);
});

test("the form does not require a thought that is unreadable", () => {
  expect(createThoughtRecordFormSchema(["thought"]).safeParse(RECORD_WITHOUT_THOUGHT).success).toBe(true);
});
