import { deleteDatabaseAsync, openDatabaseAsync } from "expo-sqlite";
import { createServices } from "@/services/createServices";
import { derivePbkdf2Key } from "@/services/vault/keyDerivation";

function wrapConnection(connection) {
  async function executeStatement(sql, parameters) {
    const statement = await connection.prepareAsync(sql);
    try {
      return await (await statement.executeAsync(parameters)).getAllAsync();
    } finally {
      // In a browser, finalizing a failed statement throws a generic error. A phone reports SQLite's own message, which is kept here too.
      await statement.finalizeAsync().catch(() => {});
    }
  }

  // Tests define window.beforeSqlStatement(sql) to observe, delay or fail a statement.
  function addStatementHook(executeSql) {
    return async (sql, parameters) => {
      await window.beforeSqlStatement?.(sql);
      return executeSql(sql, parameters);
    };
  }

  return {
    execAsync: addStatementHook((sql) => connection.execAsync(sql)),
    runAsync: addStatementHook(executeStatement),
    getAllAsync: addStatementHook(executeStatement),
    closeAsync: () => connection.closeAsync(),
  };
}

export function createBrowserServices(databaseName) {
  let hasOpenFailed = false;

  // The browser's SQLite worker never recovers from a failed open (another tab holds the file), so a retry reloads the page.
  async function openConnection() {
    if (hasOpenFailed) window.location.reload();
    try {
      return wrapConnection(await openDatabaseAsync(databaseName));
    } catch (error) {
      hasOpenFailed = true;
      throw error;
    }
  }

  return createServices({
    crypto: window.crypto,
    deriveKey: derivePbkdf2Key,
    openConnection,
    deleteDatabaseFile: () => deleteDatabaseAsync(databaseName),
  });
}
