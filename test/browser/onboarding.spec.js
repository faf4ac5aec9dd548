import { PIN } from "./support/AppDriver";
import { expect, test } from "./support/fixtures";

async function pressPinKeys(app, pin) {
  for (const digit of pin) await app.pressButton(digit);
  await app.pressButton("Confirm");
}

async function openPrivacyStep(app) {
  await app.launchApp();
  await app.pressButton("Next");
  await pressPinKeys(app, PIN);
  await pressPinKeys(app, PIN);
}

test("acceptance 1, fresh install: onboarding leads to an empty Home", async ({ app }) => {
  await openPrivacyStep(app);
  await app.pressButton("Start my diary");
  await expect(app.getByRole("heading", "Make your first check-in")).toBeVisible();
  await expect(app.getByRole("button", /, no check-in$/)).toHaveCount(7);
});

test("the privacy step warns about a forgotten PIN, a new phone and emergencies", async ({ app }) => {
  await openPrivacyStep(app);
  await expect(app.getByText("A forgotten PIN can't be recovered")).toBeVisible();
  await expect(app.getByText(/won't move to a new phone/)).toBeVisible();
  await expect(app.getByText("Marea is not a medical service")).toBeVisible();
});

test("an interrupted onboarding starts again", async ({ app, page }) => {
  await openPrivacyStep(app);
  await page.reload();
  await expect(app.getByRole("heading", "Choose your language")).toBeVisible();
});

test("a PIN of three digits is rejected", async ({ app }) => {
  await app.launchApp();
  await app.pressButton("Next");
  await pressPinKeys(app, "123");
  await expect(app.getByRole("alert")).toHaveText("A PIN has 4 to 8 digits.");
});

test("two different PINs restart the PIN step", async ({ app }) => {
  await app.launchApp();
  await app.pressButton("Next");
  await pressPinKeys(app, "1234");
  await pressPinKeys(app, "1235");
  await expect(app.getByRole("alert")).toHaveText(/didn't match/);
  await expect(app.getByRole("heading", "Choose a PIN")).toBeVisible();
});

test("the chosen language is kept after a restart", async ({ app, page }) => {
  await app.launchApp();
  await app.selectRadio("Español");
  await app.pressButton("Siguiente");
  await app.enterPin(PIN);
  await app.enterPin(PIN);
  await app.pressButton("Empezar");
  await app.waitForHome();
  await page.reload();
  await expect(app.getByRole("heading", "Escribe tu PIN")).toBeVisible();
});

for (const [locale, languageName] of Object.entries({ "fr-CA": "Français", "de-DE": "English" })) {
  test.describe(`device locale ${locale}`, () => {
    test.use({ locale });

    test(`${languageName} is suggested`, async ({ app }) => {
      await app.launchApp();
      await expect(app.getByRole("radio", languageName)).toBeChecked();
    });
  });
}
