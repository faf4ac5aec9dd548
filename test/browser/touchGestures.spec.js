import { TODAY } from "./support/AppDriver";
import { expect, test } from "./support/fixtures";

// With reduced motion, a sheet is already open at the second tap.
test.use({ hasTouch: true, reducedMotion: "reduce" });

const TAP_INTERVAL_MS = 250;

async function getCenter(locator) {
  await locator.click({ trial: true });
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

// Exactly TAP_INTERVAL_MS passes between the taps, in which the app finishes its reads and renders.
async function doubleTapButton(app, database, name) {
  const { x, y } = await getCenter(app.getByRole("button", name));
  const { clock, touchscreen } = app.page;
  const stepCount = 5;
  await app.pauseClock();
  await touchscreen.tap(x, y);
  for (let stepIndex = 0; stepIndex < stepCount; stepIndex += 1) {
    await database.runSql("SELECT 1");
    await clock.runFor(TAP_INTERVAL_MS / stepCount);
  }
  await touchscreen.tap(x, y);
  await clock.resume();
}

test.beforeEach(({ app }) => app.launchUnlockedDiary({ checkIns: [{ date: TODAY, mood: 7 }] }));

test("a double tap on a mood on Home opens the editor with that mood", async ({ app, database }) => {
  await doubleTapButton(app, database, "Bad, 3 of 10");
  await expect(app.getByRole("radio", "Bad, 3 of 10")).toBeChecked();
});

test("a double tap on Delete does not confirm the deletion", async ({ app, database }) => {
  await app.pressButton("Calendar");
  await app.pressButton(/^Good/);
  await expect(app.getByRole("textbox", "Note")).toBeVisible();
  await doubleTapButton(app, database, "Delete");
  await app.pressSheetButton("Cancel");
  expect(await database.countRows("checkIns")).toBe(1);
});

test("a double tap on Next advances one step", async ({ app, database }) => {
  await app.pressButton(/^Rescue/);
  await app.pressButton(/^Start grounding/);
  await doubleTapButton(app, database, "Next");
  await expect(app.getByText("Step 2 of 5")).toBeVisible();
});

test("a double tap on Stop does not skip the recheck", async ({ app, database }) => {
  await app.pressButton(/^Rescue/);
  await app.pressButton(/^Start breathing/);
  await doubleTapButton(app, database, "Stop");
  await expect(app.getByRole("heading", "Recheck")).toBeVisible();
});

test("a double tap on a PIN key enters two digits", async ({ app, database }) => {
  await app.pressButton("Lock now");
  await doubleTapButton(app, database, "1");
  await expect(app.getByRole("img", "2 digits entered")).toBeVisible();
});

for (const { direction, offset, expectedValueText } of [
  { direction: "vertical", offset: { x: 0, y: -30 }, expectedValueText: "Not set" },
  { direction: "horizontal", offset: { x: 30, y: 0 }, expectedValueText: "8" },
]) {
  test(`a ${direction} swipe from the middle of the anxiety slider leaves it at "${expectedValueText}"`, async ({ app, context, page }) => {
    await app.pressButton("Bad, 3 of 10");
    const slider = app.getByRole("slider", "Anxiety");
    const { x, y } = await getCenter(slider);
    const cdpSession = await context.newCDPSession(page);
    for (const [index, type] of ["touchStart", "touchMove", "touchMove", "touchMove"].entries()) {
      await cdpSession.send("Input.dispatchTouchEvent", { type, touchPoints: [{ x: x + index * offset.x, y: y + index * offset.y }] });
    }
    await cdpSession.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
    await expect(slider).toHaveAttribute("aria-valuetext", expectedValueText);
  });
}
