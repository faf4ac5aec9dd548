import { TODAY } from "./support/AppDriver";
import { expect, test } from "./support/fixtures";

function getPromptHeading(app) {
  return app.getByRole("group", "Today's prompt").getByRole("heading");
}

test.beforeEach(async ({ app }) => {
  await app.launchUnlockedDiary({ gratitudeEntries: [{ date: "2027-03-17", promptKey: "smallThing", items: ["Clean sheets"] }] });
  await app.pressButton("Gratitude");
});

test("saving lists the new entry under an empty form", async ({ app }) => {
  await app.fillField("First thing", "Warm tea");
  await app.fillField("Third thing", "A call");
  await app.pressButton("Save");
  await expect(app.getByRole("button", "Warm tea · A call, Today, March 18")).toBeInViewport();
  await expect(app.getByRole("textbox", "First thing")).toHaveValue("");
});

test("shuffling alone asks no question and leaves no draft", async ({ app, database }) => {
  const dailyPrompt = await getPromptHeading(app).textContent();
  await app.pressButton("Shuffle");
  await expect(getPromptHeading(app)).not.toHaveText(dailyPrompt);
  await app.runInBackground(3_000);
  await app.pressButton("Back");
  await app.waitForHome();
  expect(await database.countRows("drafts")).toBe(0);
});

test("an entry keeps the prompt that was shuffled to after typing", async ({ app }) => {
  await app.fillField("First thing", "Warm tea");
  await app.pressButton("Shuffle");
  const shuffledPrompt = await getPromptHeading(app).textContent();
  await app.pressButton("Save");
  await app.pressButton("Warm tea, Today, March 18");
  await expect(getPromptHeading(app)).toHaveText(shuffledPrompt);
});

test("a past entry is edited without losing the new entry's text", async ({ app, database }) => {
  await app.fillField("First thing", "Warm tea");
  await app.pressButton("Clean sheets, Yesterday, March 17");
  await app.fillField("Second thing", "Soup");
  await app.pressButton("Save");
  await expect(app.getByRole("button", "Clean sheets · Soup, Yesterday, March 17")).toBeVisible();
  await app.pressButton("Save");
  await expect(app.getByRole("button", "Saved")).toBeVisible();
  expect(await database.listRecords("gratitudeEntries")).toMatchObject([
    { date: "2027-03-17", items: ["Clean sheets", "Soup"] },
    { date: TODAY, items: ["Warm tea"] },
  ]);
});
