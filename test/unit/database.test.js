import { isCorruptionError, NewerSchemaError } from "@/services/database/errors";
import { createInMemoryDatabase, failStatementAt, listExecutedStatements } from "../fakes/inMemoryDatabase";
import { createTestServices, createUnlockedServices, TEST_PIN } from "../fakes/testServices";
import { SAMPLE_RECORDS } from "../fixtures/sampleRecords";

test("a database from a newer version is rejected and left unchanged", async () => {
  const { sqlite } = await createUnlockedServices();
  sqlite.selectRows("PRAGMA user_version = 2");
  const expectedBytes = sqlite.exportBytes();
  const { access } = await createTestServices({ sqlite });
  await expect(access.loadSettings()).rejects.toThrow(NewerSchemaError);
  expect(sqlite.exportBytes().equals(expectedBytes)).toBe(true);
});

test("a file that is not a database is reported as corrupt", async () => {
  const { access } = await createTestServices({ sqlite: await createInMemoryDatabase(Buffer.alloc(4096, "x")) });
  expect(await access.loadSettings().catch(isCorruptionError)).toBe(true);
});

test("a diary without its credentials is reported as corrupt, not as new", async () => {
  const { access, sqlite } = await createUnlockedServices();
  sqlite.selectRows("DELETE FROM credentials");
  expect(await access.loadSettings().catch(isCorruptionError)).toBe(true);
});

test("a first launch that fails at any statement succeeds when retried", async () => {
  const reference = await createTestServices();
  const statements = await listExecutedStatements(reference.sqlite, reference.access.loadSettings);
  for (const failingIndex of statements.keys()) {
    const { access, sqlite } = await createTestServices();
    failStatementAt(sqlite, failingIndex);
    await expect(access.loadSettings()).rejects.toThrow("disk is full");
    await expect(access.createDiary({ pin: TEST_PIN, locale: "fr" })).resolves.toMatchObject({ locale: "fr" });
  }
});

test("onboarding cannot replace an existing diary", async () => {
  const { access } = await createUnlockedServices();
  await expect(access.createDiary({ pin: "9999", locale: "en" })).rejects.toThrow("UNIQUE constraint failed");
  await expect(access.verifyPin(TEST_PIN)).resolves.toBeUndefined();
});

test("a failed ROLLBACK does not hide the first error", async () => {
  const { repositories, sqlite } = await createUnlockedServices();
  sqlite.beforeStatement = (sql) => {
    if (sql !== "COMMIT") return;
    sqlite.selectRows("ROLLBACK");
    throw new Error("database or disk is full");
  };
  await expect(repositories.checkIns.saveRecord(SAMPLE_RECORDS.checkIns)).rejects.toThrow("disk is full");
});

test("a failed transaction does not roll back a concurrent one", async () => {
  const { repositories, sqlite } = await createUnlockedServices();
  failStatementAt(sqlite, 2);
  await Promise.allSettled(["first", "second"].map((id) => repositories.checkIns.saveRecord({ ...SAMPLE_RECORDS.checkIns, id })));
  expect(sqlite.selectRows("SELECT id FROM checkIns")).toEqual([{ id: "second" }]);
});

test("every encrypted column of the schema is declared by a repository", async () => {
  const { repositories, sqlite } = await createUnlockedServices();
  const columns = sqlite.selectRows(
    "SELECT tables.name AS tableName, columns.name FROM sqlite_schema AS tables, pragma_table_info(tables.name) AS columns WHERE columns.name GLOB '*Enc'",
  );
  expect(columns.length).toBeGreaterThan(0);
  expect(columns.filter(({ tableName, name }) => !repositories[tableName].table.fields[name.replace(/Enc$/, "")].isEncrypted)).toEqual([]);
});
