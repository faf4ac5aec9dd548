import { thoughtRecordSchema } from "@/entities/ThoughtRecord";
import { createDatedRepository } from "../datedRepository";
import { ENCRYPTED_TEXT, JSON_TEXT, SCALAR } from "../fieldTypes";
import { selectChangeTotals } from "../changeTotals";

const table = {
  name: "thoughtRecords",
  schema: thoughtRecordSchema,
  fields: {
    date: SCALAR,
    kind: SCALAR,
    intensityBefore: SCALAR,
    intensityAfter: SCALAR,
    distortions: JSON_TEXT,
    thought: ENCRYPTED_TEXT,
    situation: ENCRYPTED_TEXT,
    evidenceFor: ENCRYPTED_TEXT,
    evidenceAgainst: ENCRYPTED_TEXT,
    balanced: ENCRYPTED_TEXT,
  },
  previewFieldNames: ["date", "kind", "intensityBefore", "intensityAfter", "thought"],
};

export function createThoughtRecordRepository(dependencies) {
  return {
    ...createDatedRepository(dependencies, table),
    listChangeTotals: (dateRange) => selectChangeTotals(dependencies.database, table, "intensityAfter - intensityBefore", dateRange),
  };
}
