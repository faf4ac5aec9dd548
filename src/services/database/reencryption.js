import { getAssociatedData, getColumnName } from "./rowMapping";

// AES runs on the JavaScript thread on a phone. Each batch awaits native SQLite calls, which lets the progress bar render.
const BATCH_ROW_COUNT = 200;

function describeEncryptedColumns(table) {
  const columns = Object.keys(table.fields)
    .filter((fieldName) => table.fields[fieldName].isEncrypted)
    .map((fieldName) => ({ fieldName, name: getColumnName(table, fieldName) }));
  return { tableName: table.name, columns, hasCiphertextSql: columns.map(({ name }) => `${name} IS NOT NULL`).join(" OR ") };
}

async function countRows(connection, targets) {
  const countQueries = targets.map(({ tableName, hasCiphertextSql }) => `(SELECT COUNT(*) FROM ${tableName} WHERE ${hasCiphertextSql})`);
  const [{ rowCount }] = await connection.getAllAsync(`SELECT ${countQueries.join(" + ")} AS rowCount`, []);
  return rowCount;
}

function selectBatch(connection, { tableName, columns, hasCiphertextSql }, afterSequence) {
  return connection.getAllAsync(
    `SELECT sequence, id, ${columns.map(({ name }) => name).join(", ")} FROM ${tableName}
     WHERE sequence > ? AND (${hasCiphertextSql}) ORDER BY sequence LIMIT ?`,
    [afterSequence, BATCH_ROW_COUNT],
  );
}

function updateBatch(connection, { tableName, columns }, rows) {
  return connection.runAsync(
    `UPDATE ${tableName} SET ${columns.map(({ name }) => `${name} = value ->> '${name}'`).join(", ")}
     FROM json_each(?) WHERE sequence = value ->> 'sequence'`,
    [JSON.stringify(rows)],
  );
}

// Runs inside the caller's transaction. Returns the number of values that oldCipher cannot decrypt, which stay unchanged.
// onProgress receives the completed fraction, from 0 to 1.
export async function reencryptTables(connection, { tables, oldCipher, newCipher, onProgress }) {
  const targets = tables.map(describeEncryptedColumns).filter((target) => target.columns.length > 0);
  const totalRowCount = await countRows(connection, targets);
  let completedRowCount = 0;
  let unreadableCount = 0;

  async function reencryptRow(row, columns) {
    const newRow = { ...row };
    for (const { fieldName, name } of columns.filter((column) => row[column.name] !== null)) {
      const associatedData = getAssociatedData(row.id, fieldName);
      const plaintext = await oldCipher.decryptText(row[name], associatedData).catch(() => null);
      if (plaintext === null) unreadableCount += 1;
      else newRow[name] = await newCipher.encryptText(plaintext, associatedData);
    }
    return newRow;
  }

  for (const target of targets) {
    let rows = await selectBatch(connection, target, 0);
    while (rows.length > 0) {
      await updateBatch(connection, target, await Promise.all(rows.map((row) => reencryptRow(row, target.columns))));
      completedRowCount += rows.length;
      onProgress(completedRowCount / totalRowCount);
      rows = await selectBatch(connection, target, rows.at(-1).sequence);
    }
  }
  return unreadableCount;
}
