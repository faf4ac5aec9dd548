import { deleteDatabaseAsync, openDatabaseAsync } from "expo-sqlite";
import { createServices } from "@/services/createServices";
import { derivePbkdf2Key } from "@/services/vault/keyDerivation";

// Tests define window.beforeSqlStatement(sql) to observe, delay or fail a statement.
function interceptStatements(connection) {
  function wrapMethod(methodName) {
    return async (sql, ...parameters) => {
      await window.beforeSqlStatement?.(sql);
      return connection[methodName](sql, ...parameters);
    };
  }
  return {
    execAsync: wrapMethod("execAsync"),
    runAsync: wrapMethod("runAsync"),
    getAllAsync: wrapMethod("getAllAsync"),
    closeAsync: () => connection.closeAsync(),
  };
}

export function createBrowserServices(databaseName) {
  let hasOpenFailed = false;

  // The browser's SQLite worker never recovers from a failed open (another tab holds the file), so a retry reloads the page.
  async function openConnection() {
    if (hasOpenFailed) window.location.reload();
    try {
      return interceptStatements(await openDatabaseAsync(databaseName));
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
