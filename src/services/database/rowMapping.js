// A table is { name, schema, fields }, where fields maps each field name to a type from fieldTypes.js.

export function getColumnName(table, fieldName) {
  return table.fields[fieldName].isEncrypted ? `${fieldName}Enc` : fieldName;
}

// Binds a ciphertext to its record and field, so a value copied elsewhere fails authentication.
export function getAssociatedData(id, fieldName) {
  return `${id}:${fieldName}`;
}

// Returns { [columnName]: columnValue } for every field of table.
export async function encodeFields(table, id, values, keyStore) {
  const columnValues = {};
  for (const [fieldName, type] of Object.entries(table.fields)) {
    let columnValue = type.encodeValue(values[fieldName]);
    if (type.isEncrypted) {
      const isEmpty = columnValue === type.encodeValue(type.emptyValue);
      columnValue = isEmpty ? null : await keyStore.getCipher().encryptText(columnValue, getAssociatedData(id, fieldName));
    }
    columnValues[getColumnName(table, fieldName)] = columnValue;
  }
  return columnValues;
}

// A field that fails to decrypt gets its emptyValue and is listed in the record's unreadableFields.
export async function decodeRow(table, row, fieldNames, keyStore) {
  const record = { id: row.id, sequence: row.sequence, createdAt: row.createdAt, unreadableFields: [] };
  for (const fieldName of fieldNames) {
    const type = table.fields[fieldName];
    const columnValue = row[getColumnName(table, fieldName)];
    if (!type.isEncrypted) {
      record[fieldName] = type.decodeValue(columnValue);
      continue;
    }
    record[fieldName] = type.emptyValue;
    if (columnValue === null) continue;
    // Outside the try block: a locked diary is a failed read, not an unreadable value.
    const cipher = keyStore.getCipher();
    try {
      record[fieldName] = type.decodeValue(await cipher.decryptText(columnValue, getAssociatedData(row.id, fieldName)));
    } catch {
      record.unreadableFields.push(fieldName);
    }
  }
  return record;
}
