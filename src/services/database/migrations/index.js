import { NewerSchemaError } from "../errors";
import { runInTransaction } from "../transaction";
import { VERSION_1_SQL } from "./version1";

// MIGRATIONS[n] upgrades schema version n to n + 1. Append only: a released migration never changes.
const MIGRATIONS = [VERSION_1_SQL];

export async function migrateSchema(connection) {
  const [{ user_version: storedVersion }] = await connection.getAllAsync("PRAGMA user_version", []);
  if (storedVersion > MIGRATIONS.length) throw new NewerSchemaError(`Schema version ${storedVersion} is newer than ${MIGRATIONS.length}`);
  if (storedVersion === MIGRATIONS.length) return;

  // auto_vacuum shrinks the file when rows are deleted. It can only be enabled before the first table exists.
  if (storedVersion === 0) await connection.execAsync("PRAGMA auto_vacuum = FULL");
  await runInTransaction(connection, async () => {
    for (const sql of MIGRATIONS.slice(storedVersion)) await connection.execAsync(sql);
    await connection.execAsync(`PRAGMA user_version = ${MIGRATIONS.length}`);
  });
}
