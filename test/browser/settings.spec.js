import { PIN, TODAY } from "./support/AppDriver";
import { expect, test } from "./support/fixtures";

async function submitPinChange(app, currentPin, newPin) {
  await app.pressButton("Settings");
  await app.pressButton("Change PIN");
  await app.enterPin(currentPin);
  await expect(app.getByRole("heading", "Choose a new PIN")).toBeVisible();
  await app.enterPin(newPin);
  await app.enterPin(newPin);
}

test("the chosen first day of the week starts the calendar's rows", async ({ app }) => {
  await app.launchUnlockedDiary();
  await app.pressButton("Settings");
  await app.pressButton("First day of the week, Sunday");
  await app.selectRadio("Saturday");
  await expect(app.getByRole("button", "First day of the week, Saturday")).toBeVisible();
  await app.pressButton("Back");
  await app.pressButton("Calendar");
  const fridayBox = await app.getByRole("button", /^Friday, March 5,/).boundingBox();
  const saturdayBox = await app.getByRole("button", /^Saturday, March 6,/).boundingBox();
  expect(saturdayBox.y).toBeGreaterThan(fridayBox.y);
});

test("an unchecked section is absent from the check-in", async ({ app }) => {
  await app.launchUnlockedDiary();
  await app.pressButton("Settings");
  await app.pressButton("Check-in sections");
  await app.toggleCheckbox("Medication");
  await expect(app.getByRole("checkbox", "Medication")).not.toBeChecked();
  await app.pressButton("Back");
  await app.pressButton("Back");
  await app.pressButton("Bad, 3 of 10");
  await expect(app.getByRole("heading", "Energy")).toBeVisible();
  await expect(app.getByRole("heading", "Medication")).toBeHidden();
});

test("PIN A to B to C to C, with a save after each change, leaves every note readable after a reload", async ({ app, page, database }) => {
  const changes = [
    { currentPin: PIN, newPin: "567890", note: "Saved with B" },
    { currentPin: "567890", newPin: "00112233", note: "Saved with C" },
    { currentPin: "00112233", newPin: "00112233", note: "Saved with C again" },
  ];
  await app.launchUnlockedDiary({ checkIns: [{ date: TODAY, mood: 5, note: "Saved with A" }] });
  for (const { currentPin, newPin, note } of changes) {
    await submitPinChange(app, currentPin, newPin);
    await expect(app.getByRole("heading", "Your PIN has been changed")).toBeVisible();
    await app.pressButton("Done");
    await app.pressButton("Back");
    await app.pressButton("Good, 7 of 10");
    await app.fillField("Note", note);
    await app.pressButton("Save");
    await app.waitForHome();
  }
  await page.reload();
  await app.enterPin(PIN);
  await expect(app.getByRole("alert")).toHaveText(/^Wrong PIN/);
  await app.unlockDiary("00112233");
  const notes = (await database.listRecords("checkIns")).map((checkIn) => checkIn.note);
  expect(notes).toEqual(["Saved with A", ...changes.map((change) => change.note)]);
});

test("a PIN change counts the unreadable values and asks before it commits", async ({ app, database }) => {
  await app.launchUnlockedDiary({ journalEntries: [{ date: TODAY, title: "Title", body: "Body" }] });
  await database.runSql("UPDATE journalEntries SET titleEnc = 'AAAA', bodyEnc = 'AAAA'");
  const initialCredentials = await database.runSql("SELECT * FROM credentials");
  await submitPinChange(app, PIN, "5678");
  await expect(app.getByRole("heading", "2 pieces of text can't be read")).toBeVisible();
  expect(await database.runSql("SELECT * FROM credentials")).toEqual(initialCredentials);
  await app.pressButton("Change PIN anyway");
  await expect(app.getByRole("heading", "Your PIN has been changed")).toBeVisible();
});

test("a failed PIN change says that the old PIN still works, and can be retried", async ({ app, database }) => {
  await app.launchUnlockedDiary();
  await database.failNextStatement("UPDATE credentials");
  await submitPinChange(app, PIN, "5678");
  await expect(app.getByRole("alert")).toHaveText("Couldn't save, try again");
  await expect(app.getByRole("heading", "Your old PIN still works")).toBeVisible();
  await app.pressButton("Try again");
  await expect(app.getByRole("heading", "Your PIN has been changed")).toBeVisible();
});
