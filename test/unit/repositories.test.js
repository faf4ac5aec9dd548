import { createCheckIn } from "@/entities/CheckIn";
import { FutureDateError } from "@/services/database/errors";
import { listIntegers } from "@/utils/numbers";
import { listExecutedStatements } from "../fakes/inMemoryDatabase";
import { createUnlockedServices } from "../fakes/testServices";
import { readSampleRecords, SAMPLE_RECORDS, saveSampleRecords } from "../fixtures/sampleRecords";

let services;
let repositories;

jest.useFakeTimers();

beforeEach(async () => {
  jest.setSystemTime(new Date(2027, 2, 18, 12));
  services = await createUnlockedServices();
  ({ repositories } = services);
});

function saveCheckIn(values) {
  return repositories.checkIns.saveRecord(createCheckIn({ id: services.createId(), date: "2027-03-18", mood: 5, ...values }));
}

test("every record type is read back as saved", async () => {
  await saveSampleRecords(services);
  expect(await readSampleRecords(services)).toMatchObject(SAMPLE_RECORDS);
});

test("an update keeps the creation time", async () => {
  const expectedCreatedAt = new Date().toISOString();
  await saveCheckIn({ id: "id" });
  jest.advanceTimersByTime(60_000);
  await saveCheckIn({ id: "id", mood: 8 });
  expect(await repositories.checkIns.listByDate("2027-03-18")).toMatchObject([{ mood: 8, createdAt: expectedCreatedAt }]);
});

test.each([
  ["no mood", { mood: null }],
  ["mood 11", { mood: 11 }],
  ["anxiety 11", { anxiety: 11 }],
  ["an impossible date", { date: "2026-02-30" }],
  ["six emotions", { emotions: ["sad", "calm", "tired"], customEmotions: ["a", "b", "c"] }],
  ["a note of 5,001 characters", { note: "a".repeat(5_001) }],
  ["a coping rating of 6", { coping: [{ strategyId: "strategy.walk", rating: 6 }] }],
])("a check-in with %s is rejected", async (_description, values) => {
  await expect(saveCheckIn(values)).rejects.toHaveProperty("issues");
});

test("an emoji counts as one character of a note", async () => {
  await expect(saveCheckIn({ note: "😀".repeat(5_000) })).resolves.toBeUndefined();
});

test("a check-in dated tomorrow is rejected", async () => {
  await expect(saveCheckIn({ date: "2027-03-19" })).rejects.toThrow(FutureDateError);
});

test("a stored check-in still saves after its date has become tomorrow", async () => {
  await saveCheckIn({ id: "id" });
  jest.setSystemTime(new Date(2027, 2, 17, 20));
  await saveCheckIn({ id: "id", mood: 9 });
  expect(await repositories.checkIns.findRecord("id")).toMatchObject({ date: "2027-03-18", mood: 9 });
});

test("a day's mood is the mean of its check-ins, with a half rounded up", async () => {
  for (const mood of [4, 4, 4, 5]) await saveCheckIn({ mood });
  expect(await repositories.checkIns.getMoodByDate("2027-03-01", "2027-03-31")).toEqual({ "2027-03-18": 4.3 });
});

test("coping totals count every rating, identical ones included", async () => {
  for (const rating of [4, 4, 1]) await saveCheckIn({ coping: [{ strategyId: "strategy.walk", rating }] });
  expect(await repositories.checkIns.listCopingTotals()).toEqual([{ strategyId: "strategy.walk", useCount: 3, ratingSum: 9 }]);
});

test("saving a record deletes its draft", async () => {
  await repositories.drafts.saveRecord({ ...SAMPLE_RECORDS.drafts, id: "id" });
  await saveCheckIn({ id: "id" });
  expect(await repositories.drafts.listDrafts()).toEqual([]);
});

test("deleting a record deletes its draft", async () => {
  await saveCheckIn({ id: "id" });
  await repositories.drafts.saveRecord({ ...SAMPLE_RECORDS.drafts, id: "id" });
  await repositories.checkIns.deleteRecord("id");
  expect(await repositories.drafts.listDrafts()).toEqual([]);
});

test("reading text while locked fails instead of reporting it unreadable", async () => {
  await saveCheckIn({ id: "id", note: "text" });
  await services.access.lockDiary();
  await expect(repositories.checkIns.findRecord("id")).rejects.toThrow("the diary is locked");
});

test("pages continue through records of the same date without a gap", async () => {
  const { journalEntries } = repositories;
  for (const index of listIntegers(1, 3)) await journalEntries.saveRecord({ ...SAMPLE_RECORDS.journalEntries, id: `entry-${index}` });
  const firstPage = await journalEntries.listPage({ pageSize: 2 });
  const secondPage = await journalEntries.listPage({ pageSize: 2, cursor: firstPage.nextCursor });
  expect(firstPage.records).toMatchObject([{ id: "entry-3" }, { id: "entry-2" }]);
  expect(secondPage).toMatchObject({ records: [{ id: "entry-1" }], nextCursor: null });
});

test.each([
  ["getMoodByDate", () => repositories.checkIns.getMoodByDate("2027-03-01", "2027-03-31")],
  ["listInRange", () => repositories.checkIns.listInRange("2027-03-01", "2027-03-31")],
  ["findFirstDate", () => repositories.checkIns.findFirstDate()],
  ["listByDate", () => repositories.thoughtRecords.listByDate("2027-03-01")],
  ["listPage", () => repositories.journalEntries.listPage({ cursor: { date: "2027-03-01", sequence: 5 } })],
])("%s searches an index, so its cost is independent of the diary's size", async (_name, runQuery) => {
  const [sql] = await listExecutedStatements(services.sqlite, runQuery);
  const planSteps = services.sqlite.selectRows(`EXPLAIN QUERY PLAN ${sql}`).map((step) => step.detail);
  expect(planSteps).toEqual([expect.stringMatching(/^SEARCH \w+ USING (COVERING )?INDEX/)]);
});
