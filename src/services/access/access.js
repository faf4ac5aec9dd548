import { INITIAL_LIST_ITEMS } from "@/entities/ListItem";
import { pinSchema } from "@/entities/Pin";
import { createSettings, SETTINGS_ID } from "@/entities/Settings";
import { findCredentials, insertCredentials, updateCredentials } from "../database/credentials";
import { deleteAllRows } from "../database/deleteAllRows";
import { CorruptDatabaseError, isCorruptionError } from "../database/errors";
import { reencryptTables } from "../database/reencryption";
import { runInTransaction } from "../database/transaction";
import { generateSalt } from "../vault/keyDerivation";
import { createAttemptLimiter } from "./attemptLimiter";
import { PinRejectedError, UnreadableValuesError } from "./errors";

// keyStore changes only inside the database queue, so every queued write uses the key that matches the stored credentials.
export function createAccess({ crypto, deriveKey, database, keyStore, repositories }) {
  const attemptLimiter = createAttemptLimiter();

  async function deriveNewKey(pin) {
    const pinSalt = generateSalt(crypto);
    return { pinSalt, ...(await deriveKey(crypto, pinSchema.parse(pin), pinSalt)) };
  }

  // Returns the cipher for pin, or throws PinRejectedError.
  async function authenticatePin(connection, pin) {
    const credentials = await findCredentials(connection);
    const remainingAttemptCount = await attemptLimiter.recordAttempt();
    const { cipher, pinCheck } = await deriveKey(crypto, pin, credentials.pinSalt);
    if (pinCheck !== credentials.pinCheck) throw new PinRejectedError(remainingAttemptCount);
    await attemptLimiter.resetAttempts();
    return cipher;
  }

  // Returns null when no diary exists.
  async function loadSettings() {
    const credentials = await database.runExclusive(findCredentials);
    const settings = await repositories.settings.findRecord(SETTINGS_ID);
    if ((credentials === null) !== (settings === null)) throw new CorruptDatabaseError("Only one of the credentials and settings rows exists");
    // AsyncStorage cannot join the erase transaction, so it is reset whenever the database is found empty.
    if (settings === null) await attemptLimiter.resetAttempts();
    return settings;
  }

  function createDiary({ pin, locale }) {
    return database.runExclusive(async (connection) => {
      const key = await deriveNewKey(pin);
      const settings = createSettings(locale);
      await runInTransaction(connection, async () => {
        await insertCredentials(connection, key);
        await repositories.settings.upsertRecords(connection, [settings]);
        await repositories.listItems.upsertRecords(connection, INITIAL_LIST_ITEMS);
      });
      keyStore.setCipher(key.cipher);
      return settings;
    });
  }

  async function verifyPin(pin) {
    await database.runExclusive((connection) => authenticatePin(connection, pin));
  }

  function unlockDiary(pin) {
    return database.runExclusive(async (connection) => keyStore.setCipher(await authenticatePin(connection, pin)));
  }

  function lockDiary() {
    return database.enqueueTask(keyStore.clearCipher);
  }

  // Requires an unlocked diary. Rolls back with UnreadableValuesError when more than acceptedUnreadableCount values fail to decrypt.
  function changePin({ newPin, acceptedUnreadableCount = 0, onProgress }) {
    return database.runExclusive(async (connection) => {
      const oldCipher = keyStore.getCipher();
      const newKey = await deriveNewKey(newPin);
      const tables = Object.values(repositories).map((repository) => repository.table);
      await runInTransaction(connection, async () => {
        const unreadableCount = await reencryptTables(connection, { tables, oldCipher, newCipher: newKey.cipher, onProgress });
        if (unreadableCount > acceptedUnreadableCount) throw new UnreadableValuesError(unreadableCount);
        await updateCredentials(connection, newKey);
      });
      keyStore.setCipher(newKey.cipher);
    });
  }

  async function eraseDiary() {
    try {
      await database.runExclusive(async (connection) => {
        await runInTransaction(connection, deleteAllRows);
        keyStore.clearCipher();
      });
    } catch (error) {
      if (!isCorruptionError(error)) throw error;
      await eraseCorruptDiary();
    }
  }

  // SQL cannot run on a corrupt database, so the file is deleted instead of its rows.
  async function eraseCorruptDiary() {
    await database.deleteFile();
    await lockDiary();
  }

  const { getRemainingLockoutMs } = attemptLimiter;
  return { loadSettings, createDiary, verifyPin, unlockDiary, lockDiary, changePin, eraseDiary, eraseCorruptDiary, getRemainingLockoutMs };
}
