import { PIN, TODAY } from "./support/AppDriver";
import { expect, test } from "./support/fixtures";

const START_BREATHING = /^Start breathing/;
const START_GROUNDING = /^Start grounding/;
const SESSION = { date: TODAY, kind: "breathing", cycles: 4, completed: true, anxietyBefore: 8, anxietyAfter: 5, moodAfter: null };

async function startExercise(app, buttonName) {
  await app.pressButton(/^Rescue/);
  await app.selectRadio("Anxiety right now, 8 of 10");
  await app.pressButton(buttonName);
}

test("acceptance 5, breathing: the phases last 4, 7 and 8 s and the recheck opens after 76 s", async ({ app, page, database }) => {
  await app.launchUnlockedDiary();
  await app.pressButton(/^Rescue/);
  await app.pauseClock();
  await app.pressButton(START_BREATHING);
  for (const cycleNumber of [1, 2, 3, 4]) {
    await expect(app.getByText(`Cycle ${cycleNumber} of 4`)).toBeVisible();
    for (const [phaseTitle, durationSeconds] of Object.entries({ "Breathe in": 4, Hold: 7, "Breathe out": 8 })) {
      await expect(page.getByRole("timer")).toHaveText(String(durationSeconds));
      await page.clock.fastForward(durationSeconds * 1_000 - 1);
      await expect(page.getByRole("timer")).toHaveText("1");
      await expect(app.getByRole("heading", phaseTitle)).toBeVisible();
      await page.clock.fastForward(1);
    }
  }
  await expect(app.getByRole("heading", "Recheck")).toBeVisible();
  await expect.poll(() => database.listRecords("rescueSessions")).toMatchObject([{ kind: "breathing", cycles: 4, completed: true }]);
});

test("acceptance 6, recheck: anxiety 8 before and 5 after shows −3 and stores the session", async ({ app, database }) => {
  await app.launchUnlockedDiary();
  await startExercise(app, START_BREATHING);
  await app.pressButton("Stop");
  await app.selectRadio("Anxiety, 5 of 10");
  await expect(app.getByText("−3")).toBeVisible();
  await expect(app.getByText("Saved")).toBeVisible();
  await app.selectRadio("Okay, 6 of 10");
  await expect
    .poll(() => database.listRecords("rescueSessions"))
    .toMatchObject([{ anxietyBefore: 8, anxietyAfter: 5, moodAfter: 6, completed: false }]);
});

test("time in the background does not advance the exercise", async ({ app, page }) => {
  await app.launchUnlockedDiary();
  await app.pressButton(/^Rescue/);
  await app.pauseClock();
  await app.pressButton(START_BREATHING);
  await page.clock.fastForward(5_000);
  await app.runInBackground(30_000);
  await app.pressButton("Resume");
  await expect(app.getByRole("heading", "Hold")).toBeVisible();
  await expect(page.getByRole("timer")).toHaveText("6");
});

test("a restart during an exercise keeps the session and its completed cycles", async ({ app, page, database }) => {
  await app.launchUnlockedDiary();
  await startExercise(app, START_BREATHING);
  await page.clock.fastForward(19_000);
  await expect.poll(() => database.listRecords("rescueSessions")).toMatchObject([{ cycles: 1 }]);
  await page.reload();
  await app.unlockDiary();
  await app.pressButton("Calendar");
  await expect(app.getByRole("button", /^Breathing.*1 cycle · ended early/)).toBeVisible();
});

test("an exercise interrupted by the lock has its recheck at the next unlock only", async ({ app }) => {
  await app.launchUnlockedDiary();
  await startExercise(app, START_BREATHING);
  await app.runInBackground(61_000);
  await app.enterPin(PIN);
  await app.selectRadio("Anxiety, 6 of 10");
  await expect(app.getByText("From 8 to 6")).toBeVisible();
  await app.pressButton("Done");
  await app.pressButton("Lock now");
  await app.unlockDiary();
});

test("an exercise that reached its recheck leaves no recheck for the next unlock", async ({ app }) => {
  await app.launchUnlockedDiary();
  await startExercise(app, START_GROUNDING);
  await app.pressButton("Leave");
  await app.pressButton("Done");
  await app.pressButton("Lock now");
  await app.unlockDiary();
});

test("an exercise started from Lock is stored and ends on Lock", async ({ app, database }) => {
  await app.launchLockedDiary();
  await startExercise(app, START_BREATHING);
  await app.pressButton("Stop");
  await app.selectRadio("Anxiety, 5 of 10");
  await app.pressButton("Done");
  await app.unlockDiary();
  expect(await database.listRecords("rescueSessions")).toMatchObject([{ anxietyBefore: 8, anxietyAfter: 5 }]);
});

test("past results are shown only when unlocked", async ({ app }) => {
  await app.launchUnlockedDiary({ rescueSessions: [SESSION, SESSION, SESSION] });
  await app.pressButton(/^Rescue/);
  await expect(app.getByRole("group", "Breathing, 3 sessions, −3.0")).toBeVisible();
  await app.runInBackground(61_000);
  await app.pressButton(/^Rescue/);
  await app.selectRadio("Anxiety right now, 8 of 10");
  await expect(app.getByText(/^What helped before/)).toBeHidden();
});

test("grounding completes after five steps and stores no text", async ({ app, database }) => {
  await app.launchUnlockedDiary();
  await startExercise(app, START_GROUNDING);
  for (const fieldName of ["I can see, 5 of 5", "I can touch, 4 of 4", "I can hear, 3 of 3", "I can smell, 2 of 2", "I can taste, 1 of 1"]) {
    await app.fillField(fieldName, "lavender");
    await app.pressButton("Next");
  }
  await expect.poll(() => database.listRecords("rescueSessions")).toMatchObject([{ kind: "grounding", completed: true }]);
  expect(await database.countRows("drafts")).toBe(0);
  expect(await database.readFileText()).not.toContain("lavender");
});

test("the other exercise starts from the anxiety of the recheck", async ({ app, database }) => {
  await app.launchUnlockedDiary();
  await startExercise(app, START_BREATHING);
  await app.pressButton("Stop");
  await app.selectRadio("Anxiety, 9 of 10");
  await expect(app.getByText(/^It hasn't eased yet/)).toBeVisible();
  await app.pressButton("Try grounding too");
  await expect.poll(() => database.listRecords("rescueSessions")).toMatchObject([{ kind: "breathing" }, { kind: "grounding", anxietyBefore: 9 }]);
});

test("after failed writes, a retry on the recheck stores the whole session once", async ({ app, database }) => {
  await app.launchUnlockedDiary();
  await database.runSql("PRAGMA query_only = ON");
  await startExercise(app, START_BREATHING);
  await expect(app.getByRole("alert")).toHaveText("Couldn't save, try again");
  await app.pressButton("Stop");
  await app.selectRadio("Anxiety, 5 of 10");
  await expect(app.getByText("Not saved yet")).toBeVisible();
  await database.runSql("PRAGMA query_only = OFF");
  await app.pressButton("Try again");
  await expect(app.getByText("Saved")).toBeVisible();
  expect(await database.listRecords("rescueSessions")).toMatchObject([{ kind: "breathing", anxietyBefore: 8, anxietyAfter: 5 }]);
});

test("a session is edited from the calendar", async ({ app, database }) => {
  await app.launchUnlockedDiary({ rescueSessions: [SESSION] });
  await app.pressButton("Calendar");
  await app.pressButton(/^Breathing · anxiety −3/);
  await app.selectRadio("Anxiety before, 9 of 10");
  await app.selectRadio("Anxiety after, 0 of 10");
  await app.selectRadio("Good, 7 of 10");
  await app.pressButton("Save");
  await expect(app.getByRole("button", /^Breathing · anxiety −9/)).toBeVisible();
  expect(await database.listRecords("rescueSessions")).toMatchObject([{ ...SESSION, anxietyBefore: 9, anxietyAfter: 0, moodAfter: 7 }]);
});

test.describe("with a failed read", () => {
  test.use({ allowsConsoleErrors: true });

  test("Rescue keeps its start buttons", async ({ app, database }) => {
    await app.launchUnlockedDiary();
    await database.failNextStatement("FROM rescueSessions");
    await app.pressButton(/^Rescue/);
    await expect(app.getByText(/^What helped before can't be shown/)).toBeVisible();
    await expect(app.getByRole("button", START_BREATHING)).toBeInViewport({ ratio: 1 });
    await expect(app.getByRole("button", START_GROUNDING)).toBeInViewport({ ratio: 1 });
  });
});
