import { PinRejectedError } from "@/services/access/errors";
import { listIntegers } from "@/utils/numbers";
import { failStatementAt, listExecutedStatements } from "../fakes/inMemoryDatabase";
import { createTestServices, createUnlockedServices, TEST_PIN } from "../fakes/testServices";
import { readSampleRecords, SAMPLE_RECORDS, saveSampleRecords } from "../fixtures/sampleRecords";

const NEW_PIN = "13579";
let services;

function changePin(options) {
  return services.access.changePin({ newPin: NEW_PIN, onProgress: () => {}, ...options });
}

async function relaunchAndUnlock(pin) {
  const relaunchedServices = await createTestServices({ sqlite: services.sqlite });
  await relaunchedServices.access.unlockDiary(pin);
  return relaunchedServices;
}

beforeEach(async () => {
  services = await createUnlockedServices();
  await saveSampleRecords(services);
});

test("the new PIN opens every record type", async () => {
  await changePin();
  expect(await readSampleRecords(await relaunchAndUnlock(NEW_PIN))).toMatchObject(SAMPLE_RECORDS);
});

test("the old PIN is rejected afterwards", async () => {
  await changePin();
  await expect(relaunchAndUnlock(TEST_PIN)).rejects.toThrow(PinRejectedError);
});

test("changing to the same PIN generates a new salt", async () => {
  const oldRows = services.sqlite.selectRows("SELECT pinSalt FROM credentials");
  await changePin({ newPin: TEST_PIN });
  expect(services.sqlite.selectRows("SELECT pinSalt FROM credentials")).not.toEqual(oldRows);
});

test("after a failure at any statement, the old PIN opens everything", async () => {
  const statements = await listExecutedStatements(services.sqlite, () => changePin({ newPin: TEST_PIN }));
  expect(statements.at(-1)).toBe("COMMIT");
  for (const failingIndex of statements.keys()) {
    failStatementAt(services.sqlite, failingIndex);
    await expect(changePin()).rejects.toThrow("disk is full");
    expect(await readSampleRecords(services)).toMatchObject(SAMPLE_RECORDS);
    expect(await readSampleRecords(await relaunchAndUnlock(TEST_PIN))).toMatchObject(SAMPLE_RECORDS);
  }
});

test("a save requested during the change uses the new key", async () => {
  await Promise.all([changePin(), services.repositories.checkIns.saveRecord(SAMPLE_RECORDS.checkIns)]);
  expect(await readSampleRecords(await relaunchAndUnlock(NEW_PIN))).toMatchObject(SAMPLE_RECORDS);
});

test("a lock requested during the change leaves no key in memory", async () => {
  await Promise.all([changePin(), services.access.lockDiary()]);
  await expect(services.repositories.checkIns.saveRecord(SAMPLE_RECORDS.checkIns)).rejects.toThrow("the diary is locked");
});

describe("with several batches of rows", () => {
  beforeEach(async () => {
    const entries = listIntegers(1, 450).map((index) => ({ ...SAMPLE_RECORDS.journalEntries, id: `entry-${index}` }));
    await services.database.runTransaction((connection) => services.repositories.journalEntries.upsertRecords(connection, entries));
  });

  test("every row is re-encrypted", async () => {
    await changePin();
    const entries = await services.repositories.journalEntries.selectRecords("", []);
    expect(entries.filter((entry) => entry.body === SAMPLE_RECORDS.journalEntries.body)).toHaveLength(451);
  });

  test("progress is reported along the way and ends at 1", async () => {
    const onProgress = jest.fn();
    await changePin({ onProgress });
    expect(onProgress.mock.calls.some(([fraction]) => fraction > 0.2 && fraction < 0.8)).toBe(true);
    expect(onProgress).toHaveBeenLastCalledWith(1);
  });
});

describe("with an unreadable value", () => {
  beforeEach(() => {
    services.sqlite.selectRows("UPDATE journalEntries SET titleEnc = 'AAAA'");
  });

  test("the change reports the count and is rolled back", async () => {
    await expect(changePin()).rejects.toMatchObject({ unreadableCount: 1 });
    expect((await readSampleRecords(await relaunchAndUnlock(TEST_PIN))).checkIns).toMatchObject(SAMPLE_RECORDS.checkIns);
  });

  test("an accepted change leaves only that value as it is", async () => {
    await changePin({ acceptedUnreadableCount: 1 });
    const { journalEntries } = await readSampleRecords(await relaunchAndUnlock(NEW_PIN));
    expect(journalEntries).toMatchObject({ body: SAMPLE_RECORDS.journalEntries.body, unreadableFields: ["title"] });
    expect(services.sqlite.selectRows("SELECT titleEnc FROM journalEntries")).toEqual([{ titleEnc: "AAAA" }]);
  });
});
