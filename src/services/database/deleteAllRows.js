// The table list comes from the schema, so a new table needs no change here.
export async function deleteAllRows(connection) {
  const tables = await connection.getAllAsync("SELECT name FROM sqlite_schema WHERE type = 'table'", []);
  for (const { name } of tables) await connection.execAsync(`DELETE FROM ${name}`);
}
