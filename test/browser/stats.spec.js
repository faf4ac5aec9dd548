import fourteenMonths from "../cases/fourteen-months.json";
import meanOfDays from "../cases/mean-of-days.json";
import { TODAY } from "./support/AppDriver";
import { expect, test } from "./support/fixtures";

async function openStats(app, diary) {
  await app.launchUnlockedDiary(diary);
  await app.pressButton("Stats");
}

// Returns one check-in a day from March 1 to TODAY. Every third day has periodicValues instead of usualValues.
function createPeriodicDiary(usualValues, periodicValues) {
  const checkIns = Array.from({ length: 18 }, (_, index) => ({
    date: `2027-03-${String(index + 1).padStart(2, "0")}`,
    ...(index % 3 === 2 ? periodicValues : usualValues),
  }));
  return { checkIns };
}

test("acceptance 2, check-in: today takes the colour of mood 3 and Stats has not enough data", async ({ app, database }) => {
  await app.launchUnlockedDiary();
  await app.pressButton("Bad, 3 of 10");
  await app.tapSlider("Anxiety", 0.7);
  await app.toggleCheckbox("Tension");
  await app.pressButton("Save");
  await app.pressButton("Calendar");
  await expect(app.getByRole("heading", "March 2027")).toBeVisible();
  await expect(app.getByRole("button", "Thursday, March 18, 2027, mood 3.0")).toHaveCSS("background-color", "rgb(219, 123, 131)");
  await app.pressButton("Back");
  await app.pressButton("Stats");
  await expect(app.getByText("Not enough data yet")).toBeVisible();
  await expect(app.getByText("Tension")).toBeHidden();
  expect(await database.listRecords("checkIns")).toMatchObject([{ mood: 3, anxiety: 7, symptomIds: ["symptom.tension"] }]);
});

test("acceptance 9, coping effectiveness: ratings of 4, 2 and 3 on three days average 3.0", async ({ app }) => {
  await app.launchUnlockedDiary();
  const ratingsByDate = { "Monday, March 15, 2027": 4, "Tuesday, March 16, 2027": 2, "Wednesday, March 17, 2027": 3 };
  for (const [dateLabel, rating] of Object.entries(ratingsByDate)) {
    await app.pressButton("Okay, 6 of 10");
    await app.pressButton(/change date$/);
    await app.selectRadio(dateLabel);
    await app.toggleCheckbox("A walk");
    await app.selectRadio(`A walk, ${rating} of 5`);
    await app.pressButton("Save");
  }
  await app.pressButton("Stats");
  await expect(app.getByRole("group", "A walk, 3 uses, 3.0")).toBeVisible();
});

test("Stats opens on the 30-day figures of the fourteen-months case", async ({ app }) => {
  await openStats(app, fourteenMonths);
  await expect(app.getByRole("radio", "30 days")).toBeChecked();
  await expect(app.getByRole("group", "Mood")).toContainText("Average 6.3 · 28 days");
  await expect(app.getByRole("group", "Anxiety")).toContainText("Average 2.7 · 26 days");
  const expectedRowNames = [
    "Commute, 10 days · mood 7.1, +0.7",
    "Late meeting, 9 days · mood 4.9, −1.4",
    "Loud flat, 5 days · mood 7.7, +1.4",
    "Swim, 13 uses, 3.6",
    "Knitting, 8 uses, 3.0",
    "Poor sleep, 9 days",
    "Tension, 8 days",
    "Fatigue, 6 days",
  ];
  for (const rowName of expectedRowNames) await expect(app.getByRole("group", rowName)).toBeVisible();
});

test("a strategy with under 3 uses in the range says how many more it needs", async ({ app }) => {
  await openStats(app, meanOfDays);
  await app.selectRadio("7 days");
  await expect(app.getByRole("group", "Swim, 2 uses · 1 more for an average")).toBeVisible();
});

test("a chart with one point has not enough data", async ({ app }) => {
  await openStats(app, meanOfDays);
  await app.selectRadio("12 months");
  await expect(app.getByRole("group", "Mood")).toContainText("Not enough data yet");
});

test("a tap on a chart reads out the nearest point", async ({ app }) => {
  await openStats(app, meanOfDays);
  await app.tapSlider(/^Mood chart/, 0.87);
  await expect(app.getByRole("group", "Mood")).toContainText(/Monday, March 15\s*2\.0/);
});

test("an arrow key reaches the previous week of a chart", async ({ app }) => {
  await openStats(app, meanOfDays);
  await app.selectRadio("12 weeks");
  const chart = app.getByRole("slider", "Mood chart. December 27, 2026 to March 18, 2027. Average 5.3 over 3 days, lowest day 2.0, highest day 8.0.");
  await chart.press("ArrowLeft");
  await expect(chart).toHaveAttribute("aria-valuetext", "Week of March 7, 6.0 · 1 day");
});

test("sleep, energy and medication are charted only when they have data", async ({ app }) => {
  await openStats(app, createPeriodicDiary({ mood: 5 }, { mood: 5, sleepHours: 7.5, medication: "partly" }));
  await expect(app.getByRole("slider", /^Hours slept chart/)).toHaveAttribute("aria-valuetext", "Thursday, March 18, 7.5 h");
  await expect(app.getByRole("slider", /^Medication chart/)).toHaveAttribute("aria-valuetext", "Thursday, March 18, Partly");
  await expect(app.getByRole("group", "Energy")).toBeHidden();
});

test("a trigger pattern is a sentence with its day count", async ({ app }) => {
  await openStats(app, createPeriodicDiary({ mood: 6 }, { mood: 3, triggers: ["Work"] }));
  await expect(app.getByText("Your mood was 2.0 lower than usual on the 6 days with Work.")).toBeVisible();
});

test("a higher mood on short sleep is shown as worth mentioning at an appointment", async ({ app }) => {
  await openStats(app, createPeriodicDiary({ mood: 6, sleepHours: 8 }, { mood: 9, sleepHours: 4 }));
  await expect(app.getByRole("group", "Patterns")).toContainText("Worth mentioning at an appointment");
});

test("without a pattern it is too early to tell", async ({ app }) => {
  await openStats(app, meanOfDays);
  await expect(app.getByRole("group", "Patterns")).toContainText("too early to tell");
});

test("Show all reveals the symptoms after the first five", async ({ app }) => {
  await openStats(
    app,
    createPeriodicDiary({ mood: 5, symptoms: ["Tension", "Fatigue", "Headache", "Nausea", "Sweating"] }, { mood: 5, symptoms: ["Trembling"] }),
  );
  await app.pressButton("Show all, Top symptoms");
  await expect(app.getByRole("group", "Trembling, 6 days")).toBeVisible();
});

test("the mean change of an exercise covers the sessions in the range", async ({ app }) => {
  const session = { date: TODAY, kind: "breathing", cycles: 4, completed: true, anxietyBefore: 8, anxietyAfter: 5, moodAfter: null };
  const rescueSessions = [{ ...session, date: "2027-01-01" }, session, session, { ...session, anxietyAfter: 7 }];
  await openStats(app, { ...meanOfDays, rescueSessions });
  await expect(app.getByRole("group", "Breathing, 3 sessions, −2.3")).toBeVisible();
});

test("the summary compares the chosen range with the period before", async ({ app }) => {
  await openStats(app, meanOfDays);
  await app.pressButton("Summary for an appointment");
  await expect(app.getByRole("group", "This period, 3 of 30")).toBeVisible();
  await app.selectRadio("7 days");
  const expectedNames = [
    "This period, 2 of 7",
    "The period before, 1 of 7",
    "Average, 5.0, before: 6.0",
    "Lowest, 2.0, before: 6.0",
    "Highest, 8.0, before: 6.0",
  ];
  for (const name of expectedNames) await expect(app.getByRole("group", name)).toBeVisible();
});

test("the summary counts thought records but shows no private text", async ({ app }) => {
  const texts = { situation: "secret", thought: "secret", evidenceFor: "secret", evidenceAgainst: "secret", balanced: "secret" };
  await openStats(app, {
    ...createPeriodicDiary({ mood: 5 }, { mood: 5, note: "secret" }),
    journalEntries: [{ date: TODAY, title: "secret", body: "secret" }],
    thoughtRecords: Array(3).fill({ date: TODAY, kind: "thoughtRecord", intensityBefore: 80, intensityAfter: 45, distortions: [], ...texts }),
  });
  await app.pressButton("Summary for an appointment");
  await expect(app.getByRole("heading", "Days logged")).toBeVisible();
  await expect(app.getByRole("group", "Thought record, 3 sessions, −35.0")).toBeVisible();
  await expect(app.getByText(/secret/)).toHaveCount(0);
});
