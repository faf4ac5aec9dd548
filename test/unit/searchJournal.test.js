import { searchJournal } from "@/scenes/journal/searchJournal";
import { listIntegers } from "@/utils/numbers";
import { createUnlockedServices } from "../fakes/testServices";

const ENTRY_COUNT = 500;
let services;

function runSearch(foldedQuery, { signal = new AbortController().signal, onProgress = () => {} } = {}) {
  return searchJournal(services.repositories.journalEntries, foldedQuery, { signal, onProgress });
}

function createEntry(number) {
  return { id: `entry${number}`, date: "2027-03-18", title: `Title #${number}.`, body: number % 100 === 0 ? "A low tide today" : "Rain" };
}

beforeEach(async () => {
  services = await createUnlockedServices();
  const entries = listIntegers(1, ENTRY_COUNT).map(createEntry);
  await services.database.runTransaction((connection) => services.repositories.journalEntries.upsertRecords(connection, entries));
});

test("the matches of every batch are returned newest first", async () => {
  const { results } = await runSearch("tide");
  expect(results.map((result) => result.id)).toEqual(["entry500", "entry400", "entry300", "entry200", "entry100"]);
});

test("a match in the title alone has no excerpt", async () => {
  expect((await runSearch("title #7.")).results).toMatchObject([{ id: "entry7", excerpt: null }]);
});

test("a result does not contain the body", async () => {
  expect((await runSearch("tide")).results[0]).not.toHaveProperty("body");
});

test("onProgress receives the results found so far", async () => {
  const onProgress = jest.fn();
  await runSearch("tide", { onProgress });
  expect(onProgress.mock.calls.map(([state]) => [state.searchedFraction, state.results.length])).toEqual([
    [0, 0],
    [0.1, 1],
    [0.3, 2],
    [0.7, 4],
  ]);
});

test("an aborted search reads no further batch", async () => {
  const controller = new AbortController();
  const listPage = jest.spyOn(services.repositories.journalEntries, "listPage");
  const onProgress = (state) => state.searchedFraction > 0 && controller.abort();
  await expect(runSearch("tide", { signal: controller.signal, onProgress })).rejects.toThrow("aborted");
  expect(listPage).toHaveBeenCalledTimes(1);
});

test("a search writes nothing to the database", async () => {
  const bytesBefore = services.sqlite.exportBytes();
  await runSearch("tide");
  expect(services.sqlite.exportBytes().equals(bytesBefore)).toBe(true);
});

test("an unreadable entry is counted and the others are still searched", async () => {
  services.sqlite.selectRows("UPDATE journalEntries SET bodyEnc = 'corrupt' WHERE id = 'entry500'");
  expect(await runSearch("tide")).toMatchObject({ unreadableCount: 1, results: { length: 4 } });
});
