import { expect, test } from "./support/fixtures";

async function saveCheckIn(app) {
  await app.pressButton("Good, 7 of 10");
  await app.pressButton("Save");
  await app.waitForHome();
}

for (const [timezoneId, utcOffset] of Object.entries({ "Pacific/Kiritimati": "+14:00", "Pacific/Pitcairn": "-08:00" })) {
  test.describe(`UTC${utcOffset}`, () => {
    test.use({ timezoneId });

    test("check-ins at 00:30 and 23:30 have the local date", async ({ app, database, page }) => {
      await app.launchUnlockedDiary({}, { time: `2027-03-18T00:30:00${utcOffset}` });
      await saveCheckIn(app);
      await page.clock.setSystemTime(`2027-03-18T23:30:00${utcOffset}`);
      await app.runInBackground(0);
      await saveCheckIn(app);
      expect(await database.listRecords("checkIns")).toMatchObject([{ date: "2027-03-18" }, { date: "2027-03-18" }]);
    });
  });
}

test.describe("travel", () => {
  // Chromium allows one time zone override, which this test changes itself.
  test.use({ timezoneId: "" });

  test("a check-in keeps its date after a flight from UTC+14 to UTC−8", async ({ app, context, page }) => {
    const cdpSession = await context.newCDPSession(page);
    await cdpSession.send("Emulation.setTimezoneOverride", { timezoneId: "Pacific/Kiritimati" });
    await app.launchUnlockedDiary({}, { time: "2027-03-18T00:30:00+14:00" });
    await saveCheckIn(app);
    await cdpSession.send("Emulation.setTimezoneOverride", { timezoneId: "Pacific/Pitcairn" });
    await app.runInBackground(1_000);
    await expect(app.getByText("Wednesday, March 17")).toBeVisible();
    await app.pressButton("Calendar");
    await expect(app.getByRole("button", /, mood /)).toHaveAccessibleName("Thursday, March 18, 2027, mood 7.0");
  });
});

test.describe("daylight saving time that changes at midnight", () => {
  test.use({ timezoneId: "America/Santiago" });

  for (const { monthName, month, changeDay } of [
    { monthName: "September", month: "2027-09", changeDay: 5 },
    { monthName: "April", month: "2027-04", changeDay: 4 },
  ]) {
    test(`the change in ${monthName} neither drops nor repeats a missed day`, async ({ app }) => {
      await app.launchUnlockedDiary(
        { checkIns: [{ date: `${month}-0${changeDay - 2}`, mood: 5 }] },
        { time: `${month}-0${changeDay + 2}T04:10:00Z` },
      );
      await app.pressButton("3 missed days, Fill in");
      const expectedTitles = [changeDay + 1, changeDay, changeDay - 1].map((day) => new RegExp(`${monthName} ${day}$`));
      await expect(app.getByRole("heading", new RegExp(monthName))).toHaveText(expectedTitles);
    });
  }
});

test("an editor opened at 23:59 and saved at 00:01 keeps its date", async ({ app, database, page }) => {
  await app.launchUnlockedDiary({}, { time: "2027-03-18T23:59:00Z" });
  await app.pressButton("Good, 7 of 10");
  await expect(app.getByText("Today, March 18")).toBeVisible();
  await page.clock.fastForward(120_000);
  await expect(app.getByText("Yesterday, March 18")).toBeVisible();
  await app.pressButton("Save");
  await app.waitForHome();
  expect(await database.listRecords("checkIns")).toMatchObject([{ date: "2027-03-18" }]);
});

test("Home rolls over at midnight", async ({ app, page }) => {
  await app.launchUnlockedDiary({ checkIns: [{ date: "2027-03-18", mood: 5 }] }, { time: "2027-03-18T23:59:00Z" });
  await page.clock.fastForward(60_000);
  await expect(app.getByText("Friday, March 19")).toBeVisible();
  await expect(app.getByText("No check-in yet today")).toBeVisible();
});
