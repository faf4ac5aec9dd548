import { TODAY } from "./support/AppDriver";
import { expect, test } from "./support/fixtures";

const RECORD = {
  date: TODAY,
  kind: "thoughtRecord",
  situation: "No reply all day",
  thought: "I upset them",
  intensityBefore: 80,
  distortions: ["mindReading"],
  evidenceFor: "They usually answer",
  evidenceAgainst: "They are busy",
  balanced: "A late reply is not a grudge",
  intensityAfter: 50,
};

async function openCbt(app, thoughtRecords = []) {
  await app.launchUnlockedDiary({ thoughtRecords });
  await app.pressButton("CBT");
}

async function completeTextStep(app, label, text) {
  await app.fillField(label, text);
  await app.pressButton("Next");
}

async function completeIntensityStep(app, label, intensity) {
  await app.tapSlider(label, intensity / 100);
  await app.pressButton("Next");
}

async function completeDistortionStep(app, label) {
  await app.toggleCheckbox(label);
  await app.pressButton("Next");
}

test("the seven steps of a thought record are stored", async ({ app, database }) => {
  await openCbt(app);
  await app.pressButton(/^Thought record,/);
  await completeTextStep(app, "Situation", RECORD.situation);
  await completeTextStep(app, "Automatic thought", RECORD.thought);
  await completeIntensityStep(app, "Intensity before", RECORD.intensityBefore);
  await completeDistortionStep(app, "Mind reading");
  await app.fillField("Evidence for", RECORD.evidenceFor);
  await completeTextStep(app, "Evidence against", RECORD.evidenceAgainst);
  await completeTextStep(app, "Balanced thought", RECORD.balanced);
  await completeIntensityStep(app, "Intensity after", RECORD.intensityAfter);
  await expect(app.getByText("−30")).toBeVisible();
  await app.pressButton("Save");
  await expect(app.getByText("Intensity from 80 to 50")).toBeVisible();
  expect(await database.listRecords("thoughtRecords")).toMatchObject([RECORD]);
});

test("the distortions exercise challenges the distortions chosen in each group", async ({ app }) => {
  await openCbt(app);
  await app.pressButton(/^Find the distortions,/);
  await completeTextStep(app, "Automatic thought", RECORD.thought);
  await completeIntensityStep(app, "Intensity before", 60);
  for (const label of ["Mind reading", "Overgeneralizing", "Personalizing"]) await completeDistortionStep(app, label);
  for (const challenge of ["What did they actually say or do?", "When did it go differently?", "What else played a part?"]) {
    await expect(app.getByText(challenge)).toBeVisible();
  }
});

test("a required step shows its error until it is answered", async ({ app, page }) => {
  await openCbt(app);
  await app.pressButton(/^Evidence for and against,/);
  await completeTextStep(app, "Automatic thought", RECORD.thought);
  await expect(app.getByText("Not set")).toBeVisible();
  await app.pressButton("Next");
  await expect(page.getByRole("alert").first()).toHaveText("Set the slider first. A rough guess is fine.");
  await app.getByRole("slider", "Intensity before").press("ArrowRight");
  await expect(page.getByRole("alert")).toHaveCount(0);
});

test("an error left behind with Back reopens its own step", async ({ app, page }) => {
  await openCbt(app, [RECORD]);
  await app.pressButton(/^I upset them,/);
  await app.pressButton("Edit: Balanced thought");
  await app.fillField("Balanced thought", "a".repeat(5_001));
  await app.pressButton("Back");
  await app.pressButton("Done");
  await expect(app.getByText("Step 6 of 7")).toBeVisible();
  await expect(page.getByRole("alert").first()).toHaveText(/^This text is too long/);
});

test("a step of a stored record is edited from its summary", async ({ app, database }) => {
  await openCbt(app, [RECORD]);
  await app.pressButton(/^I upset them,/);
  await app.pressButton("Edit: Automatic thought");
  await app.fillField("Automatic thought", "They are angry");
  await app.pressButton("Done");
  await expect(app.getByRole("group", "Automatic thought")).toContainText("They are angry");
  await app.pressButton("Save");
  await expect(app.getByRole("button", /^They are angry,/)).toBeVisible();
  expect(await database.listRecords("thoughtRecords")).toMatchObject([{ ...RECORD, thought: "They are angry" }]);
});

test("a draft reopens its exercise at the step being typed", async ({ app }) => {
  await openCbt(app);
  await app.pressButton(/^Evidence for and against,/);
  await completeTextStep(app, "Automatic thought", RECORD.thought);
  await completeIntensityStep(app, "Intensity before", 60);
  await app.fillField("Evidence for", "Half a sent");
  await app.runInBackground(61_000);
  await app.unlockDiary();
  await app.pressButton(/^Continue your CBT exercise/);
  await expect(app.getByText("Step 3 of 6")).toBeVisible();
  await expect(app.getByRole("textbox", "Evidence for")).toHaveValue("Half a sent");
  await expect(app.getByRole("textbox", "Evidence for")).toBeFocused();
});
