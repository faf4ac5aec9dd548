import { listItemSchema } from "@/entities/ListItem";
import { BOOLEAN, ENCRYPTED_TEXT, SCALAR } from "../fieldTypes";
import { createRecordRepository } from "../recordRepository";

const table = {
  name: "listItems",
  schema: listItemSchema,
  fields: { kind: SCALAR, labelKey: SCALAR, builtIn: BOOLEAN, archived: BOOLEAN, sortOrder: SCALAR, label: ENCRYPTED_TEXT },
};

export function createListItemRepository(dependencies) {
  const { database } = dependencies;
  const repository = createRecordRepository(dependencies, table);

  function listAllItems() {
    return repository.selectRecords("ORDER BY sortOrder, sequence", []);
  }

  function setArchived(id, archived) {
    return database.executeStatement("UPDATE listItems SET archived = ? WHERE id = ?", [BOOLEAN.encodeValue(archived), id]);
  }

  function reorderItems(orderedIds) {
    const sql = "UPDATE listItems SET sortOrder = entry.key FROM json_each(?) AS entry WHERE listItems.id = entry.value";
    return database.executeStatement(sql, [JSON.stringify(orderedIds)]);
  }

  return { ...repository, listAllItems, setArchived, reorderItems };
}
