import tailwindConfig from "../../tailwind.config";
import { expect, test } from "./support/fixtures";
import { listAxeViolations, listControlDefects, listOverflowingElements } from "./support/pageAudit";
import { TourDriver } from "./support/TourDriver";
import { DIARY_TOURS, TOUR_DIARY, visitEmptyScreens, visitOnboarding } from "./support/tours";

const ALL_AUDITS = [listAxeViolations, listControlDefects, listOverflowingElements];
// The browser's own text-size setting does not affect sizes in pixels.
const DOUBLED_TEXT_CSS = Object.entries(tailwindConfig.theme.fontSize)
  .map(([name, [fontSize, lineHeight]]) => `body .text-${name} { font-size: calc(2 * ${fontSize}); line-height: calc(2 * ${lineHeight}); }`)
  .join("\n");

function createAuditedTour(app, audits, locale) {
  async function auditScreen(screenName) {
    for (const listDefects of audits) expect.soft(await listDefects(app.page), screenName).toEqual([]);
  }
  return new TourDriver(app, { locale, onScreen: auditScreen });
}

test("onboarding and the empty screens pass the accessibility audits", async ({ app }) => {
  const tour = createAuditedTour(app, ALL_AUDITS);
  await app.launchApp();
  await visitOnboarding(tour);
  await visitEmptyScreens(tour);
});

for (const [tourName, visitScreens] of Object.entries(DIARY_TOURS)) {
  test(`the screens of ${tourName} pass the accessibility audits`, async ({ app }) => {
    await app.launchUnlockedDiary(TOUR_DIARY);
    await visitScreens(createAuditedTour(app, ALL_AUDITS));
  });
}

test("the failure screen passes the accessibility audits", async ({ app, database, page }) => {
  await app.launchLockedDiary();
  await database.runSql("DELETE FROM credentials");
  await page.reload();
  await expect(app.getByRole("button", "Erase all data")).toBeVisible();
  await createAuditedTour(app, ALL_AUDITS).visitScreen("Corrupt database");
});

test("no screen overflows at 320 x 568 in French with text at 200%", async ({ app, page }) => {
  test.slow();
  const tour = createAuditedTour(app, [listOverflowingElements], "fr");
  await page.setViewportSize({ width: 320, height: 568 });
  await app.launchLockedDiary({ ...TOUR_DIARY, locale: "fr" });
  await page.addStyleTag({ content: DOUBLED_TEXT_CSS });
  await app.unlockDiary();
  for (const visitScreens of Object.values(DIARY_TOURS)) await visitScreens(tour);
});
