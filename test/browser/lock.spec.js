import { PIN } from "./support/AppDriver";
import { expect, test } from "./support/fixtures";

async function enterWrongPins(app, attemptCount) {
  for (let index = 0; index < attemptCount; index += 1) await app.enterPin("0000");
  await expect(app.getByText(/^Wrong PIN|Try again in/)).toBeVisible();
}

test.beforeEach(({ app }) => app.launchLockedDiary());

test("acceptance 8, lock: five wrong PINs disable input for 30 s", async ({ app, page }) => {
  await enterWrongPins(app, 4);
  await app.pauseClock();
  await enterWrongPins(app, 1);
  await expect(app.getByText(/Try again in 30 seconds/)).toBeVisible();
  await page.clock.fastForward(29_000);
  await expect(app.getByText(/Try again in 1 second/)).toBeVisible();
  await expect(app.getByRole("button", "1")).toBeDisabled();
  await page.clock.fastForward(1_000);
  await expect(app.getByRole("button", "1")).toBeEnabled();
  await page.clock.resume();
  await app.unlockDiary();
});

test("a restart keeps the count of wrong PINs", async ({ app, page }) => {
  await enterWrongPins(app, 4);
  await page.reload();
  await enterWrongPins(app, 1);
  await expect(app.getByText(/Try again in \d+ seconds/)).toBeVisible();
});

test("a restart with the clock set forward does not skip the lockout", async ({ app, page }) => {
  await enterWrongPins(app, 5);
  await page.clock.setSystemTime("2027-03-19T18:00:00Z");
  await page.reload();
  await expect(app.getByRole("button", "1")).toBeDisabled();
});

test("there are five new attempts after the lockout", async ({ app, page }) => {
  await enterWrongPins(app, 5);
  await page.clock.fastForward(30_000);
  await enterWrongPins(app, 1);
  await expect(app.getByRole("alert")).toHaveText(/4 tries left/);
});

test("a hardware keyboard enters the PIN", async ({ app, page }) => {
  await expect(app.getPinField()).toBeFocused();
  await page.keyboard.type(`${PIN}\n`);
  await app.waitForHome();
});

test("59 s in the background leaves the diary unlocked", async ({ app }) => {
  await app.unlockDiary();
  await app.pauseClock();
  await app.runInBackground(59_000);
  await expect(app.getByRole("button", "Lock now")).toBeVisible();
});

test("60 s in the background locks the diary", async ({ app }) => {
  await app.unlockDiary();
  await app.pauseClock();
  await app.runInBackground(60_000);
  await expect(app.getByRole("heading", "Enter your PIN")).toBeVisible();
});

test("a clock set back in the background locks the diary", async ({ app, page }) => {
  await app.unlockDiary();
  await app.setVisibilityState("hidden");
  await page.clock.setSystemTime("2027-03-18T17:00:00Z");
  await app.setVisibilityState("visible");
  await expect(app.getByRole("heading", "Enter your PIN")).toBeVisible();
});

test("Lock now drops the key", async ({ app, page }) => {
  await app.unlockDiary();
  await app.pressButton("Lock now");
  await expect(app.getByRole("heading", "Enter your PIN")).toBeVisible();
  const entry = { id: "entry", date: "2027-03-18", title: "Title", body: "" };
  await expect(page.evaluate((record) => window.services.repositories.journalEntries.saveRecord(record), entry)).rejects.toThrow(
    "the diary is locked",
  );
});
