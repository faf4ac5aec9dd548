import { gratitudeEntrySchema } from "@/entities/GratitudeEntry";
import { createDatedRepository } from "../datedRepository";
import { ENCRYPTED_ARRAY, SCALAR } from "../fieldTypes";

const table = {
  name: "gratitudeEntries",
  schema: gratitudeEntrySchema,
  fields: { date: SCALAR, promptKey: SCALAR, items: ENCRYPTED_ARRAY },
  previewFieldNames: ["date", "items"],
};

export function createGratitudeEntryRepository(dependencies) {
  return createDatedRepository(dependencies, table);
}
