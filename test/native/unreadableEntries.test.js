import { screen } from "@testing-library/react-native";
import { SAMPLE_RECORDS } from "../fixtures/sampleRecords";
import { pressButton, renderUnlockedApp } from "./renderApp";

// The date of SAMPLE_RECORDS.
jest.useFakeTimers({ now: new Date(2026, 2, 18, 12) });

function renderWithCorruptColumn(tableName, columnName) {
  return renderUnlockedApp(async ({ repositories, sqlite }) => {
    await repositories[tableName].saveRecord(SAMPLE_RECORDS[tableName]);
    sqlite.selectRows(`UPDATE ${tableName} SET ${columnName} = 'AAAA'`);
  });
}

test.each([
  ["checkIns", "noteEnc", "Calendar"],
  ["journalEntries", "titleEnc", "Journal"],
  ["gratitudeEntries", "itemsEnc", "Gratitude"],
  ["thoughtRecords", "thoughtEnc", "CBT"],
])("an unreadable %s.%s is listed in %s and can be deleted", async (tableName, columnName, tileName) => {
  const { sqlite } = await renderWithCorruptColumn(tableName, columnName);
  for (const name of [tileName, /^Unreadable entry/, "Delete", "Delete"]) await pressButton(name);
  expect(sqlite.selectRows(`SELECT id FROM ${tableName}`)).toEqual([]);
});

test("the editor of an entry with an unreadable body still shows its title", async () => {
  await renderWithCorruptColumn("journalEntries", "bodyEnc");
  await pressButton("Journal");
  await pressButton(/^Été/);
  expect(await screen.findByText("Unreadable entry")).toBeOnTheScreen();
  expect(screen.getByLabelText("Title")).toHaveDisplayValue("Été");
});

test("a safety plan with an unreadable section still shows the others", async () => {
  await renderWithCorruptColumn("safetyPlans", "warningSignsEnc");
  await pressButton("Safety plan");
  expect(await screen.findByText("Unreadable entry")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Call My sister" })).toBeOnTheScreen();
});

test("an unreadable draft can be deleted", async () => {
  const { repositories } = await renderWithCorruptColumn("drafts", "formValuesEnc");
  for (const name of [/^Continue your journal entry/, "Delete draft", "Discard"]) await pressButton(name);
  expect(await repositories.drafts.listDrafts()).toEqual([]);
});
