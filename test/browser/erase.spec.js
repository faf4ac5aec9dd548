import { PIN } from "./support/AppDriver";
import { expect, test } from "./support/fixtures";

const ENTRY_DATE = "2027-02-11";
const DIARY = {
  checkIns: [{ date: ENTRY_DATE, mood: 3, note: "A note", triggers: ["Deadlines"] }],
  journalEntries: [{ date: ENTRY_DATE, title: "A title", body: "A body" }],
};

async function submitConfirmWord(app, word = "ERASE") {
  await app.fillField("Type ERASE to confirm", word);
  await app.pressButton("Continue");
}

async function completeOnboarding(app) {
  await app.pressButton("Next");
  await app.enterPin("9876");
  await app.enterPin("9876");
  await app.pressButton("Start my diary");
}

test("acceptance 11, erase: the word and the PIN leave nothing, and a new diary starts without a restart", async ({ app, page, database }) => {
  await app.launchUnlockedDiary(DIARY);
  const [storedRow] = await database.runSql(
    "SELECT pinSalt, pinCheck, checkIns.id, noteEnc, titleEnc, bodyEnc, labelEnc FROM credentials, checkIns, journalEntries, listItems WHERE labelEnc NOT NULL",
  );
  const storedValues = [ENTRY_DATE, "trigger.work", ...Object.values(storedRow)];
  async function listValuesInFile() {
    const fileText = await database.readFileText();
    return storedValues.filter((value) => fileText.includes(value));
  }
  expect(await listValuesInFile()).toEqual(storedValues);

  await app.pressButton("Settings");
  await app.pressButton("Erase all data");
  await submitConfirmWord(app, " erase ");
  // A failed attempt gives AsyncStorage a value to erase.
  await app.enterPin("0000");
  await expect(app.getByRole("alert")).toHaveText(/^Wrong PIN/);
  await app.enterPin(PIN);

  await expect(app.getByRole("heading", "Choose your language")).toBeVisible();
  expect(await listValuesInFile()).toEqual([]);
  expect(await page.evaluate(() => Object.keys(localStorage))).toEqual([]);
  await completeOnboarding(app);
  await expect(app.getByRole("heading", "Make your first check-in")).toBeVisible();
});

test("a forgotten PIN erases the diary and its lockout after the word and a second confirmation", async ({ app, page, database }) => {
  await app.launchLockedDiary(DIARY);
  for (let attemptIndex = 0; attemptIndex < 5; attemptIndex += 1) await app.enterPin("0000");
  await expect(app.getByText(/Try again in/)).toBeVisible();
  await app.pressButton("Forgot your PIN?");
  await expect(app.getByText("A forgotten PIN can't be recovered")).toBeVisible();
  await submitConfirmWord(app);
  await app.pressSheetButton("Erase everything");
  await expect(app.getByRole("heading", "Choose your language")).toBeVisible();
  expect(await database.readFileText()).not.toContain(ENTRY_DATE);
  expect(await page.evaluate(() => Object.keys(localStorage))).toEqual([]);
});
