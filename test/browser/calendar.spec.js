import { TODAY } from "./support/AppDriver";
import { expect, test } from "./support/fixtures";

const DIARY = {
  checkIns: [
    { date: "2027-01-05", mood: 9 },
    { date: TODAY, time: "08:40", mood: 3, anxiety: 7, emotions: ["worried"] },
    { date: TODAY, time: "12:00", mood: 6 },
  ],
};

test.beforeEach(async ({ app }) => {
  await app.launchUnlockedDiary(DIARY);
  await app.pressButton("Calendar");
});

test("a day has the colour of the level nearest to its mean mood", async ({ app }) => {
  await expect(app.getByRole("button", "Thursday, March 18, 2027, mood 4.5")).toHaveCSS("background-color", "rgb(231, 159, 92)");
});

test("an edited check-in updates its day", async ({ app }) => {
  await app.pressButton("Bad · anxiety 7, 8:40 AM · Worried");
  await app.selectRadio("Very good, 8 of 10");
  await app.pressButton("Save");
  await expect(app.getByText("Mood 7.0")).toBeVisible();
});

test("a check-in is deleted after confirmation", async ({ app }) => {
  await app.pressButton(/^Bad · anxiety 7/);
  await app.pressButton("Delete");
  await app.pressSheetButton("Delete");
  await expect(app.getByRole("button", "Thursday, March 18, 2027, mood 6.0")).toBeVisible();
});

test("a check-in can be added to a day of an earlier month", async ({ app }) => {
  await app.pressButton("Previous month");
  await app.pressButton("Monday, February 1, 2027, no check-in");
  await expect(app.getByRole("heading", "Monday, February 1")).toBeVisible();
  await app.pressButton("Add a check-in");
  await app.selectRadio("Good, 7 of 10");
  await app.pressButton("Save");
  await expect(app.getByRole("button", "Monday, February 1, 2027, mood 7.0")).toBeVisible();
});

test("the current month is the last one", async ({ app }) => {
  await expect(app.getByRole("button", "Next month")).toBeDisabled();
});

test("a month opens from the year in pixels", async ({ app }) => {
  await app.selectRadio("Year");
  await app.pressButton("Jan 2027, 1 day logged");
  await expect(app.getByRole("button", "Tuesday, January 5, 2027, mood 9.0")).toBeVisible();
});
