import { createAccess } from "./access/access";
import { createDatabase } from "./database/database";
import { createRepositories } from "./database/repositories";
import { createKeyStore } from "./vault/keyStore";

// The entry point injects the platform: crypto is a WebCrypto implementation and openConnection resolves to an expo-sqlite database.
export function createServices({ crypto, deriveKey, openConnection, deleteDatabaseFile }) {
  const database = createDatabase({ openConnection, deleteDatabaseFile });
  const keyStore = createKeyStore();
  const repositories = createRepositories({ database, keyStore });
  const access = createAccess({ crypto, deriveKey, database, keyStore, repositories });
  return { database, repositories, access, createId: () => crypto.randomUUID() };
}
