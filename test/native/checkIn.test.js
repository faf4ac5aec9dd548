import { fireEvent, screen } from "@testing-library/react-native";
import { SETTINGS_ID } from "@/entities/Settings";
import { saveSampleRecords } from "../fixtures/sampleRecords";
import { advanceTime, pressButton, renderUnlockedApp, runInBackground, unlockApp } from "./renderApp";

// The date of SAMPLE_RECORDS.
jest.useFakeTimers({ now: new Date(2026, 2, 18, 12) });

beforeEach(() =>
  renderUnlockedApp(async (services) => {
    await saveSampleRecords(services);
    await services.repositories.settings.updateRecord(SETTINGS_ID, () => ({ hiddenSections: ["medication"] }));
  }),
);

async function openEditor(...buttonNames) {
  for (const name of buttonNames) await pressButton(name);
  await screen.findByRole("button", { name: "Save" });
}

test("an archived trigger is hidden from a new check-in", async () => {
  await openEditor("Bad, 3 of 10");
  expect(screen.queryByRole("checkbox", { name: "École" })).toBeNull();
});

test("an archived trigger stays on the check-in that has it", async () => {
  await openEditor("Calendar", /^Bad · anxiety/);
  expect(screen.getByRole("checkbox", { name: "École" })).toBeChecked();
});

test("a hidden section is shown on a check-in that has an answer in it", async () => {
  await openEditor("Calendar", /^Bad · anxiety/);
  expect(screen.getByRole("radio", { name: "Partly" })).toBeChecked();
});

test("a screen reader's first increment sets anxiety to 0", async () => {
  await openEditor("Bad, 3 of 10");
  fireEvent(screen.getByRole("adjustable", { name: "Anxiety" }), "accessibilityAction", { nativeEvent: { actionName: "increment" } });
  await advanceTime(0);
  expect(screen.getByRole("adjustable", { name: "Anxiety" })).toHaveAccessibilityValue({ text: "0" });
});

test("a mood chosen on Home survives a lock", async () => {
  await openEditor("Terrible, 1 of 10");
  await runInBackground(60_000);
  await unlockApp();
  await openEditor(/^Continue your check-in/);
  expect(screen.getByRole("radio", { name: "Terrible, 1 of 10" })).toBeChecked();
});
