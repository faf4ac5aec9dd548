import { expect, test } from "./support/fixtures";

test("the demo diary opens in its own database", async ({ app, page }) => {
  await app.launchApp({ path: "/?demo=30" });
  await app.unlockDiary();
  await expect(app.getByText(/^1 check-in today/)).toBeVisible();
  await page.goto("/");
  await expect(app.getByRole("heading", "Choose your language")).toBeVisible();
});
