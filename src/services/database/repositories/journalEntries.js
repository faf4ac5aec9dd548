import { journalEntrySchema } from "@/entities/JournalEntry";
import { createDatedRepository } from "../datedRepository";
import { ENCRYPTED_TEXT, SCALAR } from "../fieldTypes";

const table = {
  name: "journalEntries",
  schema: journalEntrySchema,
  fields: { date: SCALAR, title: ENCRYPTED_TEXT, body: ENCRYPTED_TEXT },
  previewFieldNames: ["date", "title"],
};

export function createJournalEntryRepository(dependencies) {
  async function countEntries() {
    const [{ entryCount }] = await dependencies.database.selectRows("SELECT COUNT(*) AS entryCount FROM journalEntries");
    return entryCount;
  }

  return { ...createDatedRepository(dependencies, table), countEntries };
}
