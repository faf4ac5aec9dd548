import { PIN } from "./support/AppDriver";
import { expect, test } from "./support/fixtures";

const MAX_TAB_COUNT = 100;

async function pressKeyOnControl(app, role, name, key) {
  const control = app.getByRole(role, name);
  await expect(control).toBeEnabled();
  const element = await control.elementHandle();
  for (let tabCount = 0; tabCount < MAX_TAB_COUNT; tabCount += 1) {
    if (await element.evaluate((target) => target === document.activeElement)) return app.page.keyboard.press(key);
    await app.page.keyboard.press("Tab");
  }
  throw new Error(`${role} "${name}" did not receive focus within ${MAX_TAB_COUNT} Tab presses`);
}

test("onboarding can be completed by keyboard", async ({ app, page }) => {
  await app.launchApp();
  await pressKeyOnControl(app, "button", "Next", "Enter");
  await expect(app.getPinField()).toBeFocused();
  await page.keyboard.type(`${PIN}\n${PIN}\n`);
  await pressKeyOnControl(app, "button", "Start my diary", "Enter");
  await expect(app.getByRole("heading", "Make your first check-in")).toBeVisible();
});

test("a check-in can be made by keyboard", async ({ app, database, page }) => {
  await app.launchUnlockedDiary();
  await pressKeyOnControl(app, "button", "Bad, 3 of 10", "Enter");
  await pressKeyOnControl(app, "checkbox", "Worried", "Space");
  await pressKeyOnControl(app, "slider", "Anxiety", "ArrowRight");
  await page.keyboard.press("ArrowRight");
  await pressKeyOnControl(app, "button", "Save", "Enter");
  await app.waitForHome();
  expect(await database.listRecords("checkIns")).toMatchObject([{ mood: 3, emotions: ["worried"], anxiety: 1 }]);
});

test("a rescue can be completed by keyboard", async ({ app, database }) => {
  await app.launchUnlockedDiary();
  await pressKeyOnControl(app, "button", /^Rescue/, "Enter");
  await pressKeyOnControl(app, "button", /^Start breathing/, "Enter");
  await pressKeyOnControl(app, "button", "Stop", "Enter");
  await pressKeyOnControl(app, "radio", "Anxiety, 5 of 10", "Space");
  await pressKeyOnControl(app, "button", "Done", "Enter");
  await app.waitForHome();
  expect(await database.listRecords("rescueSessions")).toMatchObject([{ anxietyAfter: 5 }]);
});
