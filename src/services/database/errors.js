export class NewerSchemaError extends Error {}
export class CorruptDatabaseError extends Error {}
export class ReadTimeoutError extends Error {}
export class FutureDateError extends Error {}

// expo-sqlite exposes no result code, but every platform includes SQLite's message for SQLITE_NOTADB and SQLITE_CORRUPT.
const CORRUPTION_MESSAGE_PATTERN = /file is not a database|database disk image is malformed|malformed database schema/;

export function isCorruptionError(error) {
  return error instanceof CorruptDatabaseError || CORRUPTION_MESSAGE_PATTERN.test(error.message);
}
