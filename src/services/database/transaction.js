// expo-sqlite's own transaction helpers either admit unrelated statements or open a second connection without the PRAGMAs.
export async function runInTransaction(connection, task) {
  await connection.execAsync("BEGIN IMMEDIATE");
  try {
    const result = await task(connection);
    await connection.execAsync("COMMIT");
    return result;
  } catch (error) {
    // After SQLITE_FULL the transaction is already rolled back and ROLLBACK fails; the first error is the one to report.
    await connection.execAsync("ROLLBACK").catch(() => {});
    throw error;
  }
}
