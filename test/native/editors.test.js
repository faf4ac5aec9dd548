import { fireEvent, screen, within } from "@testing-library/react-native";
import { failStatementAt } from "../fakes/inMemoryDatabase";
import { SAMPLE_RECORDS } from "../fixtures/sampleRecords";
import { advanceTime, pressButton, pressControl, pressHardwareBack, renderUnlockedApp } from "./renderApp";

// The date of SAMPLE_RECORDS.
jest.useFakeTimers({ now: new Date(2026, 2, 18, 12) });

const SAVE_FAILED_MESSAGE = "Couldn't save, try again";
const CHANGED_TEXT = "Changed text";

async function changeField(label) {
  fireEvent.changeText((await screen.findAllByLabelText(label)).at(-1), CHANGED_TEXT);
  await advanceTime(0);
}

async function confirmDelete() {
  await pressButton(/^Delete/);
  fireEvent.press(within(screen.getByLabelText("Delete this entry?")).getByRole("button", { name: /^Delete/ }));
  await advanceTime(0);
}

// buttonNames lead from Home to the editor of the sample record, and changeForm makes expectedChanges in it.
const EDITORS = [
  { name: "checkIns", buttonNames: ["Calendar", /^Bad/], changeForm: () => changeField("Note"), expectedChanges: { note: CHANGED_TEXT } },
  { name: "journalEntries", buttonNames: ["Calendar", /^Été/], changeForm: () => changeField("Title"), expectedChanges: { title: CHANGED_TEXT } },
  {
    name: "gratitudeEntries",
    buttonNames: ["Calendar", /^Hot coffee/],
    changeForm: () => changeField("Second thing"),
    expectedChanges: { items: ["Hot coffee", CHANGED_TEXT] },
  },
  {
    name: "thoughtRecords",
    buttonNames: ["Calendar", /^I upset them/],
    async changeForm() {
      await pressButton("Edit: Situation");
      await changeField("Situation");
      await pressButton("Done");
    },
    expectedChanges: { situation: CHANGED_TEXT },
  },
  {
    name: "rescueSessions",
    buttonNames: ["Calendar", /^Breathing/],
    changeForm: () => pressControl("radio", "Anxiety after, 2 of 10"),
    expectedChanges: { anxietyAfter: 2 },
  },
  {
    name: "safetyPlans",
    buttonNames: ["Safety plan", "Review all steps"],
    changeForm: () => changeField("My warning signs"),
    expectedChanges: { warningSigns: CHANGED_TEXT },
  },
];

describe.each(EDITORS)("the editor of $name", ({ name, buttonNames, changeForm, expectedChanges }) => {
  let services;
  const listStoredRecords = () => services.repositories[name].selectRecords("", []);

  beforeEach(async () => {
    services = await renderUnlockedApp(({ repositories }) => repositories[name].saveRecord(SAMPLE_RECORDS[name]));
    for (const buttonName of buttonNames) await pressButton(buttonName);
    await screen.findByRole("button", { name: /^Delete/ });
    await changeForm();
  });

  test("a failed save shows the message, and a retry stores the form once", async () => {
    await advanceTime(2_000);
    failStatementAt(services.sqlite, 2);
    await pressButton(/^Save/);
    expect(screen.getByText(SAVE_FAILED_MESSAGE)).toBeOnTheScreen();
    await pressButton(/^Save/);
    expect(await listStoredRecords()).toMatchObject([{ ...SAMPLE_RECORDS[name], ...expectedChanges }]);
  });

  test("a failed delete shows the message, and a retry deletes the record", async () => {
    await advanceTime(2_000);
    failStatementAt(services.sqlite, 2);
    await confirmDelete();
    expect(screen.getByText(SAVE_FAILED_MESSAGE)).toBeOnTheScreen();
    await confirmDelete();
    expect(await listStoredRecords()).toEqual([]);
  });

  test("Android's Back asks first, and Discard removes the draft but keeps the record", async () => {
    await advanceTime(2_000);
    await pressHardwareBack();
    await pressButton("Discard");
    expect(await services.repositories.drafts.listDrafts()).toEqual([]);
    expect(await listStoredRecords()).toMatchObject([SAMPLE_RECORDS[name]]);
  });
});
