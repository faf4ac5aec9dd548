import { fireEvent, screen } from "@testing-library/react-native";
import { failStatementAt } from "../fakes/inMemoryDatabase";
import { advanceTime, pressButton, renderUnlockedApp, setAppState } from "./renderApp";

jest.useFakeTimers();

let services;

function typeNote(text) {
  fireEvent.changeText(screen.getByLabelText("Note"), text);
}

function listDrafts() {
  return services.repositories.drafts.selectRecords("", []);
}

beforeEach(async () => {
  services = await renderUnlockedApp();
  await pressButton("Bad, 3 of 10");
  await screen.findByLabelText("Note");
  typeNote("Unsaved text");
});

test("the draft is written as soon as the app leaves the foreground", async () => {
  await setAppState("inactive");
  expect(await listDrafts()).toMatchObject([{ formValues: { note: "Unsaved text" } }]);
});

test("continuous typing does not postpone the draft", async () => {
  await advanceTime(1_000);
  typeNote("More text");
  await advanceTime(1_000);
  expect(await listDrafts()).toMatchObject([{ formValues: { note: "More text" } }]);
});

test("text over the limit is kept in the draft", async () => {
  const note = "a".repeat(6_000);
  typeNote(note);
  await advanceTime(2_000);
  expect(await listDrafts()).toMatchObject([{ formValues: { note } }]);
});

test("undoing every change removes the draft", async () => {
  await advanceTime(2_000);
  typeNote("");
  await advanceTime(2_000);
  expect(await listDrafts()).toEqual([]);
});

test("a save cancels the pending draft write", async () => {
  await pressButton("Save");
  await advanceTime(5_000);
  expect(await listDrafts()).toEqual([]);
});

test("the pending draft is still written after a failed save", async () => {
  failStatementAt(services.sqlite, 0);
  await pressButton("Save");
  await advanceTime(2_000);
  expect(await listDrafts()).toHaveLength(1);
});

test("a failed draft write is reported", async () => {
  failStatementAt(services.sqlite, 0);
  await advanceTime(2_000);
  expect(screen.getByText(/^Couldn't keep a draft/)).toBeOnTheScreen();
});

test("a double tap on Save stores one record", async () => {
  const saveButton = screen.getByRole("button", { name: "Save" });
  fireEvent.press(saveButton);
  fireEvent.press(saveButton);
  expect(await screen.findByText(/^1 check-in today/)).toBeOnTheScreen();
  expect(services.sqlite.selectRows("SELECT id FROM checkIns")).toHaveLength(1);
});
