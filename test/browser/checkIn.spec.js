import { TODAY } from "./support/AppDriver";
import { expect, test } from "./support/fixtures";

async function saveCheckIn(app) {
  await app.pressButton("Save");
  await app.waitForHome();
}

async function addLabel(app, fieldName, label) {
  await app.pressButton(fieldName);
  await app.fillField(fieldName, label);
  await app.pressButton("Add");
}

test.beforeEach(async ({ app }) => {
  await app.launchUnlockedDiary();
  await app.pressButton("Bad, 3 of 10");
});

test("two taps from Home store a check-in with only its mood", async ({ app, database }) => {
  await app.pressButton("Save");
  await expect(app.getByText("1 check-in today · last at 6:00 PM")).toBeVisible();
  expect(await database.listRecords("checkIns")).toMatchObject([
    { date: TODAY, mood: 3, anxiety: null, sleepHours: null, energy: null, medication: null },
  ]);
});

test("every answer of a full check-in is stored", async ({ app, database }) => {
  await app.toggleCheckbox("Worried");
  await addLabel(app, "Your own word", "  Foggy ");
  await app.tapSlider("Anxiety", 0.7);
  await app.toggleCheckbox("Tension");
  await app.toggleCheckbox("Work");
  await app.toggleCheckbox("A walk");
  await app.selectRadio("A walk, 4 of 5");
  await app.tapSlider("Hours slept", 6.5 / 16);
  await app.selectRadio("Lower");
  await app.selectRadio("Partly");
  await app.fillField("Note", "A long day");
  await saveCheckIn(app);
  expect(await database.listRecords("checkIns")).toMatchObject([
    {
      emotions: ["worried"],
      customEmotions: ["Foggy"],
      anxiety: 7,
      symptomIds: ["symptom.tension"],
      triggerIds: ["trigger.work"],
      coping: [{ strategyId: "strategy.walk", rating: 4 }],
      sleepHours: 6.5,
      energy: -1,
      medication: "partly",
      note: "A long day",
    },
  ]);
});

test("a tap at the start of the slider stores anxiety 0", async ({ app, database }) => {
  await app.tapSlider("Anxiety", 0);
  await saveCheckIn(app);
  expect(await database.listRecords("checkIns")).toMatchObject([{ anxiety: 0 }]);
});

test("Clear removes the anxiety answer", async ({ app, database }) => {
  await app.tapSlider("Anxiety", 0.5);
  await app.pressButton("Clear: Anxiety");
  await saveCheckIn(app);
  expect(await database.listRecords("checkIns")).toMatchObject([{ anxiety: null }]);
});

test("a selected emotion stays visible when the mood changes", async ({ app }) => {
  await app.toggleCheckbox("Worried");
  await app.selectRadio("Great, 9 of 10");
  await expect(app.getByRole("checkbox", "Proud")).toBeVisible();
  await expect(app.getByRole("checkbox", "Worried")).toBeChecked();
});

test("a sixth emotion is rejected with a message", async ({ app }) => {
  for (const name of ["Worried", "Sad", "Drained", "Lonely", "Guilty", "Angry"]) await app.toggleCheckbox(name);
  await expect(app.getByRole("alert")).toHaveText("You can choose up to 5 emotions.");
  await expect(app.getByRole("checkbox", "Angry")).not.toBeChecked();
});

test("a new trigger is added and selected", async ({ app }) => {
  await addLabel(app, "New trigger", "École");
  await expect(app.getByRole("checkbox", "École")).toBeChecked();
});

test("typing an existing trigger in another case selects it", async ({ app }) => {
  await addLabel(app, "New trigger", " wORK ");
  await expect(app.getByRole("checkbox", /^work$/i)).toBeChecked();
});

test("Save adds a word that was typed but not confirmed", async ({ app, database }) => {
  await app.pressButton("Your own word");
  await app.fillField("Your own word", "Foggy");
  await saveCheckIn(app);
  expect(await database.listRecords("checkIns")).toMatchObject([{ customEmotions: ["Foggy"] }]);
});

test("an unrated strategy blocks the save with a message", async ({ app, database }) => {
  await app.toggleCheckbox("Music");
  await app.pressButton("Save");
  await expect(app.getByText(/Rate how much each strategy helped/).first()).toBeVisible();
  expect(await database.countRows("checkIns")).toBe(0);
});

test("a note over 5,000 characters is kept in the form and not saved", async ({ app, database }) => {
  const note = "a".repeat(5_001);
  await app.fillField("Note", note);
  await app.pressButton("Save");
  await expect(app.getByText("5,001 / 5,000")).toBeVisible();
  await expect(app.getByRole("textbox", "Note")).toHaveValue(note);
  expect(await database.countRows("checkIns")).toBe(0);
});

test("acceptance 12, validation: a check-in dated tomorrow is rejected with a message", async ({ app, database, page }) => {
  await app.pressButton(/change date$/);
  await app.selectRadio("Friday, March 19, 2027");
  await expect(app.getByRole("alert")).toHaveText(/can't be in the future/);
  await page.keyboard.press("Escape");
  await saveCheckIn(app);
  expect(await database.listRecords("checkIns")).toMatchObject([{ date: TODAY }]);
});

test("saving is rejected when the shown date has become tomorrow", async ({ app, database, page }) => {
  await page.clock.setSystemTime("2027-03-17T18:00:00Z");
  await app.pressButton("Save");
  await expect(app.getByRole("alert")).toHaveText(/can't be in the future/);
  expect(await database.countRows("checkIns")).toBe(0);
});

test("Yesterday changes the date in one tap", async ({ app, database }) => {
  await app.pressButton(/change date$/);
  await app.pressSheetButton("Yesterday");
  await saveCheckIn(app);
  expect(await database.listRecords("checkIns")).toMatchObject([{ date: "2027-03-17" }]);
});

test("Back leaves an unchanged form without asking", async ({ app }) => {
  await app.pressButton("Back");
  await app.waitForHome();
});
