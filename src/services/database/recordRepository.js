import { decodeRow, encodeFields, getColumnName } from "./rowMapping";

// The reads and writes shared by every record type. Encryption runs inside the queued task, so it always uses the current key.
export function createRecordRepository({ database, keyStore }, table) {
  const allFieldNames = Object.keys(table.fields);
  const listColumnNames = (fieldNames) => fieldNames.map((fieldName) => getColumnName(table, fieldName));

  const updatedColumnNames = ["updatedAt", ...listColumnNames(allFieldNames)];
  const insertedColumnNames = ["id", "createdAt", ...updatedColumnNames];
  // "WHERE true" resolves SQLite's parsing ambiguity between a join's ON and ON CONFLICT.
  const upsertSql = `INSERT INTO ${table.name} (${insertedColumnNames.join(", ")})
    SELECT ${insertedColumnNames.map((name) => `value ->> '${name}'`).join(", ")} FROM json_each(?) WHERE true
    ON CONFLICT (id) DO UPDATE SET ${updatedColumnNames.map((name) => `${name} = excluded.${name}`).join(", ")}`;

  // Only fieldNames are selected and decrypted.
  async function readRecords(connection, sqlClauses, parameters, fieldNames = allFieldNames) {
    const columnNames = ["id", "sequence", "createdAt", ...listColumnNames(fieldNames)];
    const rows = await connection.getAllAsync(`SELECT ${columnNames.join(", ")} FROM ${table.name} ${sqlClauses}`, parameters);
    return Promise.all(rows.map((row) => decodeRow(table, row, fieldNames, keyStore)));
  }

  function selectRecords(sqlClauses, parameters, fieldNames) {
    return database.runExclusive((connection) => readRecords(connection, sqlClauses, parameters, fieldNames));
  }

  async function findRecord(id) {
    const [record] = await selectRecords("WHERE id = ?", [id]);
    return record ?? null;
  }

  async function createRow(connection, record, writeTime) {
    const { id, unreadableFields = [] } = record;
    const values = table.schema.parse(record);
    await table.validateWrite?.(connection, record, writeTime);
    const timestamp = writeTime.toISOString();
    const row = { id, createdAt: timestamp, updatedAt: timestamp, ...(await encodeFields(table, id, values, keyStore)) };
    // An unreadable field that is still empty keeps its stored ciphertext.
    for (const columnName of listColumnNames(unreadableFields).filter((name) => row[name] === null)) {
      const [storedRow] = await connection.getAllAsync(`SELECT ${columnName} FROM ${table.name} WHERE id = ?`, [id]);
      Object.assign(row, storedRow);
    }
    return row;
  }

  // Runs inside the caller's transaction.
  async function upsertRecords(connection, records, getWriteTime = () => new Date()) {
    const rows = await Promise.all(records.map((record) => createRow(connection, record, getWriteTime(record))));
    await connection.runAsync(upsertSql, [JSON.stringify(rows)]);
  }

  function deleteDraft(connection, id) {
    return connection.runAsync("DELETE FROM drafts WHERE id = ?", [id]);
  }

  // Inserts or updates by record.id, so a repeated save stores one record.
  function saveRecord(record) {
    return database.runTransaction(async (connection) => {
      await deleteDraft(connection, record.id);
      await upsertRecords(connection, [record]);
    });
  }

  // Atomic read-modify-write: getChanges receives the stored record. Returns the updated record.
  function updateRecord(id, getChanges) {
    return database.runTransaction(async (connection) => {
      const [storedRecord] = await readRecords(connection, "WHERE id = ?", [id]);
      const record = { ...storedRecord, ...getChanges(storedRecord) };
      await upsertRecords(connection, [record]);
      return record;
    });
  }

  function deleteRecord(id) {
    return database.runTransaction(async (connection) => {
      await deleteDraft(connection, id);
      await connection.runAsync(`DELETE FROM ${table.name} WHERE id = ?`, [id]);
    });
  }

  return { table, selectRecords, findRecord, upsertRecords, saveRecord, updateRecord, deleteRecord };
}
