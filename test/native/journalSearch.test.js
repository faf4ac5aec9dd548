import { fireEvent, screen } from "@testing-library/react-native";
import { listIntegers } from "@/utils/numbers";
import { advanceTime, pressButton, renderUnlockedApp } from "./renderApp";

jest.useFakeTimers();

// Each search batch waits until its function in this array is called.
let batchResolvers;

async function enterQuery(query) {
  fireEvent.changeText(await screen.findByLabelText("Search your journal"), query);
  await advanceTime(1_000);
}

async function finishFirstBatch() {
  batchResolvers[0]();
  await advanceTime(1_000);
}

beforeEach(async () => {
  const { database, repositories, sqlite } = await renderUnlockedApp();
  const entries = listIntegers(1, 200).map((number) => ({ id: `entry${number}`, date: "2020-01-01", title: "", body: `Tide ${number}` }));
  await database.runTransaction((connection) => repositories.journalEntries.upsertRecords(connection, entries));
  batchResolvers = [];
  sqlite.beforeStatement = (sql) => sql.includes("bodyEnc") && new Promise((resolve) => batchResolvers.push(resolve));
  await pressButton("Journal");
  await enterQuery("tide 200");
});

test("the progress bar is shown before the first batch is read", () => {
  expect(screen.getByRole("progressbar", { name: "Searching…" })).toHaveAccessibilityValue({ now: 0 });
});

test("a result is shown while the search continues", async () => {
  await finishFirstBatch();
  expect(screen.getByRole("button", { name: /Tide 200$/ })).toBeOnTheScreen();
  expect(screen.getByRole("progressbar", { name: "Searching…" })).toHaveAccessibilityValue({ now: 25 });
});

test("changing the query stops the previous search", async () => {
  await enterQuery("rain");
  await finishFirstBatch();
  expect(batchResolvers).toHaveLength(2);
});

test("leaving the screen stops the search", async () => {
  await pressButton("Back");
  await advanceTime(1_000);
  await finishFirstBatch();
  expect(batchResolvers).toHaveLength(1);
});
