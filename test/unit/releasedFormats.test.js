import { readFileSync } from "node:fs";
import { derivePbkdf2Key } from "@/services/vault/keyDerivation";
import { createInMemoryDatabase } from "../fakes/inMemoryDatabase";
import { createTestServices } from "../fakes/testServices";
import format1 from "../fixtures/format1.json";

// Never edit or regenerate format1.sqlite: it represents the diaries on users' phones. A schema change needs a migration.
describe("a format 1 diary", () => {
  let services;

  beforeAll(async () => {
    const sqlite = await createInMemoryDatabase(readFileSync("test/fixtures/format1.sqlite"));
    services = await createTestServices({ sqlite, deriveKey: derivePbkdf2Key });
    await services.access.unlockDiary(format1.pin);
  });

  test.each(Object.entries(format1.records))("has every field of its %s record", async (repositoryName, expectedRecord) => {
    expect(await services.repositories[repositoryName].findRecord(expectedRecord.id)).toMatchObject({ ...expectedRecord, unreadableFields: [] });
  });

  test.each(Object.entries(format1.records))("can save its %s record again", async (repositoryName, { id }) => {
    const repository = services.repositories[repositoryName];
    await expect(repository.saveRecord(await repository.findRecord(id))).resolves.toBeUndefined();
  });
});
