import { expect, test } from "./support/fixtures";

function getQuickFillButton(app, dayName) {
  return app.getByRole("group", dayName).getByRole("button", { name: "Okay, 6 of 10" });
}

test.beforeEach(async ({ app }) => {
  await app.launchUnlockedDiary({ checkIns: [{ date: "2027-03-14", mood: 4 }] });
  await app.pressButton("3 missed days, Fill in");
});

test("acceptance 3, missed days: a quick fill takes three missed days down to two", async ({ app, database }) => {
  await expect(app.getByRole("group", /March/)).toHaveText([/March 17/, /March 16/, /March 15/]);
  await getQuickFillButton(app, "Tuesday, March 16").click();
  await expect(app.getByRole("group", /March/)).toHaveText([/March 17/, /March 15/]);
  await app.pressButton("Back");
  await expect(app.getByText("2 missed days")).toBeVisible();
  expect((await database.listRecords("checkIns"))[1]).toMatchObject({ date: "2027-03-16", mood: 6, quick: true });
});

test("a double tap fills one day", async ({ app, database }) => {
  await getQuickFillButton(app, "Wednesday, March 17").dblclick({ delay: 80 });
  await expect(app.getByText("2 missed days")).toBeVisible();
  expect(await database.countRows("checkIns")).toBe(2);
});

test("the full editor has a fixed date", async ({ app }) => {
  await app.pressButton("Full check-in, Monday, March 15");
  await expect(app.getByRole("button", "Save")).toBeVisible();
  await expect(app.getByText("Monday, March 15")).toBeVisible();
  await expect(app.getByRole("button", /change date/)).toHaveCount(0);
});

test("the full editor requires a mood", async ({ app }) => {
  await app.pressButton("Full check-in, Monday, March 15");
  await app.pressButton("Save");
  await expect(app.getByText("Choose a mood to save this check-in.").first()).toBeVisible();
});

test("filling every day shows the empty state", async ({ app }) => {
  for (const dayName of [/March 17/, /March 16/, /March 15/]) await getQuickFillButton(app, dayName).click();
  await expect(app.getByRole("heading", "No missed days")).toBeVisible();
});
