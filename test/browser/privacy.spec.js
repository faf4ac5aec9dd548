import { TODAY } from "./support/AppDriver";
import { expect, test } from "./support/fixtures";
import { TourDriver } from "./support/TourDriver";
import { DIARY_TOURS, TOUR_DIARY, visitOnboarding } from "./support/tours";

const PRIVATE_TEXT = "Private words";

async function openPrivateEntry(app) {
  await app.launchUnlockedDiary({ journalEntries: [{ date: TODAY, title: PRIVATE_TEXT, body: PRIVATE_TEXT }] });
  await app.pressButton("Journal");
  await app.pressButton(new RegExp(PRIVATE_TEXT));
  await expect(app.getByRole("textbox", "Title")).toHaveValue(PRIVATE_TEXT);
}

test("acceptance 10, offline: every screen works without a network and makes no request", async ({ app, context, page }) => {
  test.slow();
  const tour = new TourDriver(app);
  const requestedUrls = [];
  await app.launchApp();
  await expect(app.getByRole("button", "Next")).toBeVisible();
  await context.setOffline(true);
  context.on("request", (request) => requestedUrls.push(request.url()));
  page.on("websocket", (socket) => requestedUrls.push(socket.url()));

  await visitOnboarding(tour);
  await page.evaluate((diary) => window.loadDiary(diary), TOUR_DIARY);
  await app.unlockDiary();
  for (const visitScreens of Object.values(DIARY_TOURS)) await visitScreens(tour);
  expect(requestedUrls).toEqual([]);
});

test("the launch requests only the app's own files", async ({ app, baseURL, context }) => {
  const requestedOrigins = new Set();
  context.on("request", (request) => requestedOrigins.add(new URL(request.url()).origin));
  await app.launchUnlockedDiary();
  expect([...requestedOrigins]).toEqual([baseURL]);
});

test("no typed text, as a draft or saved, reaches the database file, AsyncStorage or the console unencrypted", async ({ app, database, page }) => {
  test.slow();
  const consoleLines = [];
  page.on("console", (message) => consoleLines.push(message.text()));

  async function expectNoLeak(screenName) {
    // Leaving the foreground writes the open editor's draft.
    await app.runInBackground(0);
    const storedText = [await database.readFileText(), await page.evaluate(() => JSON.stringify(localStorage)), ...consoleLines].join();
    expect(storedText, "an unencrypted column is visible").toContain("symptom.tension");
    expect(
      tour.typedMarkers.filter((marker) => storedText.includes(marker)),
      screenName,
    ).toEqual([]);
  }

  const tour = new TourDriver(app, { onScreen: expectNoLeak });
  await app.launchUnlockedDiary(TOUR_DIARY);
  for (const visitScreens of Object.values(DIARY_TOURS)) await visitScreens(tour);
});

test("the lock removes every diary screen and sheet from the page", async ({ app, page }) => {
  await openPrivateEntry(app);
  await app.pressButton("Delete");
  await app.runInBackground(61_000);
  await expect(page.getByRole("dialog")).toHaveCount(0);
  expect(await page.content()).not.toContain(PRIVATE_TEXT);
});

test("the lock removes a message that quotes a label", async ({ app, database, page }) => {
  await app.launchLockedDiary({ checkIns: [{ date: TODAY, mood: 5, triggers: [PRIVATE_TEXT] }] });
  await database.runSql("UPDATE listItems SET archived = 1");
  await app.unlockDiary();
  await app.pressButton("Bad, 3 of 10");
  await app.pressButton("New trigger");
  await app.fillField("New trigger", PRIVATE_TEXT);
  await app.pressButton("Save");
  await expect(app.getByRole("alert")).toContainText(PRIVATE_TEXT);
  // Timers do not run in a phone's background, so only the wall clock advances.
  await app.setVisibilityState("hidden");
  await page.clock.setSystemTime(`${TODAY}T19:00:00Z`);
  await app.setVisibilityState("visible");
  expect(await page.content()).not.toContain(PRIVATE_TEXT);
});

test("an opaque cover is above everything, sheets included, while the app is not active", async ({ app, page }) => {
  await openPrivateEntry(app);
  await app.pressButton("Delete");
  await app.setVisibilityState("hidden");
  const cover = app.getByRole("img", "Marea is hidden").last();
  await cover.click({ trial: true, position: { x: 195, y: 800 } });
  await expect(cover).toHaveCSS("background-color", "rgb(11, 26, 31)");
  expect(await cover.boundingBox()).toEqual({ x: 0, y: 0, ...page.viewportSize() });
});

test("on a resume that locks, the diary is never in the page without the cover", async ({ app, page }) => {
  await openPrivateEntry(app);
  await app.setVisibilityState("hidden");
  await page.clock.fastForward(61_000);
  await page.evaluate((privateText) => {
    window.wasDiaryExposed = false;
    new MutationObserver(() => {
      const html = document.body.innerHTML;
      window.wasDiaryExposed ||= html.includes(privateText) && !html.includes("Marea is hidden");
    }).observe(document.body, { childList: true, subtree: true });
  }, PRIVATE_TEXT);
  await app.setVisibilityState("visible");
  await expect(app.getByRole("heading", "Enter your PIN")).toBeVisible();
  expect(await page.evaluate(() => window.wasDiaryExposed)).toBe(false);
});
