import { webcrypto } from "node:crypto";
import { createServices } from "@/services/createServices";
import { createInMemoryDatabase } from "./inMemoryDatabase";
import { deriveReversibleKey } from "./reversibleKeyDerivation";

export const TEST_PIN = "2468";

// Passing the sqlite of earlier services simulates a relaunch.
export async function createTestServices({ sqlite: existingSqlite, deriveKey = deriveReversibleKey } = {}) {
  const sqlite = existingSqlite ?? (await createInMemoryDatabase());
  const { openConnection, deleteDatabaseFile } = sqlite;
  return { ...createServices({ crypto: webcrypto, deriveKey, openConnection, deleteDatabaseFile }), sqlite };
}

export async function createUnlockedServices(options) {
  const services = await createTestServices(options);
  await services.access.createDiary({ pin: TEST_PIN, locale: "en" });
  return services;
}
