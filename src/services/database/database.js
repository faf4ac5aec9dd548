import { migrateSchema } from "./migrations";
import { runInTransaction } from "./transaction";

// One connection and one FIFO queue: a task has exclusive use of the connection until it settles.
export function createDatabase({ openConnection, deleteDatabaseFile }) {
  let connection = null;
  let queueTail = Promise.resolve();

  function enqueueTask(task) {
    const result = queueTail.then(task);
    // The tail resolves to undefined, so the queue retains no decrypted result.
    queueTail = result.then(() => {}).catch(() => {});
    return result;
  }

  async function openMigratedConnection() {
    const newConnection = await openConnection();
    try {
      await newConnection.execAsync("PRAGMA secure_delete = ON");
      await migrateSchema(newConnection);
      return newConnection;
    } catch (error) {
      await newConnection.closeAsync();
      throw error;
    }
  }

  function runExclusive(task) {
    return enqueueTask(async () => {
      connection ??= await openMigratedConnection();
      return task(connection);
    });
  }

  function runTransaction(task) {
    return runExclusive(() => runInTransaction(connection, task));
  }

  function selectRows(sql, parameters = []) {
    return runExclusive(() => connection.getAllAsync(sql, parameters));
  }

  function executeStatement(sql, parameters) {
    return runExclusive(() => connection.runAsync(sql, parameters));
  }

  function deleteFile() {
    return enqueueTask(async () => {
      await connection?.closeAsync();
      connection = null;
      await deleteDatabaseFile();
    });
  }

  return { enqueueTask, runExclusive, runTransaction, selectRows, executeStatement, deleteFile };
}
