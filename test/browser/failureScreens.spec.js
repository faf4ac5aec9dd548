import { AppDriver, TODAY } from "./support/AppDriver";
import { expect, test } from "./support/fixtures";
import { TourDriver } from "./support/TourDriver";
import { visitOnboarding } from "./support/tours";

// React reports an error that a boundary caught to the console.
test.use({ allowsConsoleErrors: true });

test.beforeEach(({ app }) => app.launchLockedDiary({ checkIns: [{ date: TODAY, mood: 7 }] }));

// Runs on a page without the app, which would hold the files open.
async function corruptDatabaseFile(page) {
  await page.goto("/metadata.json");
  await expect(() =>
    page.evaluate(async () => {
      const vfsHeaderLength = 4096;
      const sqliteDirectory = await (await navigator.storage.getDirectory()).getDirectoryHandle("expo-sqlite");
      for await (const fileHandle of sqliteDirectory.values()) {
        if ((await fileHandle.getFile()).size <= vfsHeaderLength) continue;
        const stream = await fileHandle.createWritable({ keepExistingData: true });
        await stream.write({ type: "write", position: vfsHeaderLength, data: "corrupt header bytes" });
        await stream.close();
      }
    }),
  ).toPass();
  await page.goto("/");
}

test("a database from a newer version asks for an update and is not modified", async ({ app, database, page }) => {
  await database.runSql("PRAGMA user_version = 2");
  const expectedFileText = await database.readFileText();
  await page.reload();
  await app.pressButton("Try again");
  await expect(app.getByRole("heading", "This diary needs a newer Marea")).toBeVisible();
  await expect(app.getByRole("button")).toHaveText(["Breathing exercise", "Try again"]);
  expect(await database.readFileText()).toBe(expectedFileText);
});

test("a corrupt file is reported and is not modified", async ({ app, database, page }) => {
  await corruptDatabaseFile(page);
  await app.pressButton("Try again");
  await expect(app.getByRole("heading", "Your diary's file is damaged")).toBeVisible();
  expect(await database.readFileText()).toContain("corrupt header bytes");
});

test("the breathing exercise runs without a database", async ({ app, page }) => {
  await corruptDatabaseFile(page);
  await app.pressButton("Breathing exercise");
  await expect(app.getByText("Cycle 1 of 4")).toBeVisible();
});

test("a corrupt file can be erased after confirmation, and a new diary started", async ({ app, page }) => {
  await corruptDatabaseFile(page);
  await app.pressButton("Erase all data");
  await app.fillField("Type ERASE to confirm", " erase ");
  await app.pressButton("Continue");
  await app.pressSheetButton("Erase everything");
  await visitOnboarding(new TourDriver(app));
  await expect(app.getByRole("heading", "Make your first check-in")).toBeVisible();
});

test("a second tab opens the diary once the first is closed", async ({ context, page }) => {
  const secondApp = new AppDriver(await context.newPage());
  await secondApp.page.goto("/");
  await expect(secondApp.getByRole("heading", "Your diary couldn't be opened")).toBeVisible();
  await page.close();
  await secondApp.pressButton("Try again");
  await secondApp.unlockDiary();
  await expect(secondApp.getByText(/^1 check-in today/)).toBeVisible();
});

test("a failed read at launch does not start onboarding", async ({ app, page }) => {
  await page.addInitScript(() => {
    window.beforeSqlStatement = (sql) => sql.startsWith("SELECT") && Promise.reject(new Error("disk I/O error"));
  });
  await page.reload();
  await expect(app.getByRole("heading", "Your diary couldn't be opened")).toBeVisible();
});

test("a failed read of a record opens no empty editor, and a retry opens the record", async ({ app, database }) => {
  await app.unlockDiary();
  await app.pressButton("Calendar");
  await expect(app.getByRole("button", /^Good/)).toBeVisible();
  await database.failNextStatement("FROM checkIns WHERE id");
  await app.pressButton(/^Good/);
  await expect(app.getByRole("heading", "This screen couldn't be shown")).toBeVisible();
  await app.pressButton("Try again");
  await expect(app.getByRole("radio", "Good, 7 of 10")).toBeChecked();
});

test("a read that takes 10 s is reported, and a retry succeeds once it finishes", async ({ app, database, page }) => {
  await app.unlockDiary();
  await database.blockNextStatement("FROM checkIns");
  await app.pressButton("Calendar");
  await database.waitForBlockedStatement();
  await page.clock.fastForward(10_000);
  await expect(app.getByRole("heading", "This is taking longer than usual")).toBeVisible();
  await database.releaseBlockedStatement();
  await app.pressButton("Try again");
  await expect(app.getByText("Mood 7.0")).toBeVisible();
});

test("a render error is confined to its screen", async ({ app, database }) => {
  await database.runSql("UPDATE checkIns SET date = '2027-01-01', mood = 99");
  await app.unlockDiary();
  await app.pressButton("Calendar");
  await app.selectRadio("Year");
  await expect(app.getByRole("heading", "This screen couldn't be shown")).toBeVisible();
  await app.pressButton("Back");
  await app.waitForHome();
});

test("a new record's text is restored when its editor fails and is retried", async ({ app, database }) => {
  await app.unlockDiary();
  await app.pressButton("Bad, 3 of 10");
  await app.fillField("Note", "Unsaved text");
  await app.pressButton("New trigger");
  await app.fillField("New trigger", "Noise");
  await database.failNextStatement("FROM listItems");
  await app.pressButton("Add");
  await app.pressButton("Try again");
  await expect(app.getByRole("textbox", "Note")).toHaveValue("Unsaved text");
});
