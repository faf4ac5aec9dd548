import AsyncStorage from "@react-native-async-storage/async-storage";
import { PinRejectedError } from "@/services/access/errors";
import { failStatementAt, listExecutedStatements } from "../fakes/inMemoryDatabase";
import { createTestServices, createUnlockedServices } from "../fakes/testServices";
import { readSampleRecords, SAMPLE_RECORDS, saveSampleRecords } from "../fixtures/sampleRecords";

let services;

beforeEach(async () => {
  services = await createUnlockedServices();
  await saveSampleRecords(services);
});

test("no stored value remains in the file", async () => {
  const [storedRow] = services.sqlite.selectRows("SELECT date, symptomIds, noteEnc, pinSalt, pinCheck FROM checkIns, credentials");
  await services.access.eraseDiary();
  const fileBytes = services.sqlite.exportBytes();
  expect(Object.values(storedRow).filter((value) => fileBytes.includes(value))).toEqual([]);
});

test("the key is dropped", async () => {
  await services.access.eraseDiary();
  await expect(services.repositories.drafts.saveRecord(SAMPLE_RECORDS.drafts)).rejects.toThrow("the diary is locked");
});

test("after a failure at any statement, every record remains", async () => {
  const reference = await createUnlockedServices();
  const statements = await listExecutedStatements(reference.sqlite, reference.access.eraseDiary);
  expect(statements.at(-1)).toBe("COMMIT");
  for (const failingIndex of statements.keys()) {
    failStatementAt(services.sqlite, failingIndex);
    await expect(services.access.eraseDiary()).rejects.toThrow("disk is full");
    expect(await readSampleRecords(services)).toMatchObject(SAMPLE_RECORDS);
  }
});

test("a diary whose rows cannot be deleted because of corruption is still erased", async () => {
  services.sqlite.beforeStatement = (sql) => {
    if (sql === "DELETE FROM journalEntries") throw new Error("database disk image is malformed");
  };
  await services.access.eraseDiary();
  expect(await services.access.loadSettings()).toBeNull();
});

test("the attempt count is cleared even when the app is killed right after the erase", async () => {
  await expect(services.access.verifyPin("0000")).rejects.toThrow(PinRejectedError);
  await services.access.eraseDiary();
  const { access } = await createTestServices({ sqlite: services.sqlite });
  await access.loadSettings();
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});
