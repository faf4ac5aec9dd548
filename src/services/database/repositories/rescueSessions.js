import { rescueSessionSchema } from "@/entities/RescueSession";
import { selectChangeTotals } from "../changeTotals";
import { createDatedRepository } from "../datedRepository";
import { BOOLEAN, SCALAR } from "../fieldTypes";

// No field is encrypted, so a session can be stored while the diary is locked.
const table = {
  name: "rescueSessions",
  schema: rescueSessionSchema,
  fields: {
    date: SCALAR,
    startedAt: SCALAR,
    kind: SCALAR,
    cycles: SCALAR,
    completed: BOOLEAN,
    anxietyBefore: SCALAR,
    anxietyAfter: SCALAR,
    moodAfter: SCALAR,
  },
  previewFieldNames: ["date", "startedAt", "kind", "cycles", "completed", "anxietyBefore", "anxietyAfter"],
};

export function createRescueSessionRepository(dependencies) {
  return {
    ...createDatedRepository(dependencies, table),
    listChangeTotals: (dateRange) => selectChangeTotals(dependencies.database, table, "anxietyAfter - anxietyBefore", dateRange),
  };
}
