import { draftSchema } from "@/entities/Draft";
import { ENCRYPTED_OBJECT, SCALAR } from "../fieldTypes";
import { createRecordRepository } from "../recordRepository";

const table = { name: "drafts", schema: draftSchema, fields: { repositoryName: SCALAR, formValues: ENCRYPTED_OBJECT } };

export function createDraftRepository(dependencies) {
  const repository = createRecordRepository(dependencies, table);

  // Newest first, without formValues.
  function listDrafts() {
    return repository.selectRecords("ORDER BY sequence DESC", [], ["repositoryName"]);
  }

  return { ...repository, listDrafts };
}
