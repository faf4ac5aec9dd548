import { PIN } from "./support/AppDriver";
import { expect, test } from "./support/fixtures";

const SAFETY_PLAN = {
  warningSigns: "I stop answering messages",
  copingActions: "",
  distractionContacts: [],
  supportContacts: [{ name: "Sam", phone: "202 555 0142" }],
  professionalContacts: [],
  safetyMeasures: "",
  reasons: "The sea",
};

test("a plan is saved with some steps skipped", async ({ app, database }) => {
  await app.launchUnlockedDiary();
  await app.pressButton("Safety plan");
  await app.pressButton("Make my plan");
  await app.fillField("My warning signs", SAFETY_PLAN.warningSigns);
  for (let index = 0; index < 3; index += 1) await app.pressButton("Next");
  await app.fillField("Name, contact 1", "Sam");
  await app.fillField("Phone number, contact 1", "202 555 0142");
  for (let index = 0; index < 3; index += 1) await app.pressButton("Next");
  await app.fillField("My reasons to keep going", SAFETY_PLAN.reasons);
  await app.pressButton("Save");
  await expect(app.getByRole("button", "Call Sam")).toBeVisible();
  expect(await database.listRecords("safetyPlans")).toMatchObject([SAFETY_PLAN]);
});

test("editing one section keeps the others", async ({ app, database }) => {
  await app.launchUnlockedDiary({ safetyPlan: SAFETY_PLAN });
  await app.pressButton("Safety plan");
  await app.pressButton("Edit: People I can ask for help");
  await app.pressButton("Add a contact");
  await app.fillField("Name, contact 2", "Alex");
  await app.pressButton("Remove, contact 1");
  await app.pressButton("Save");
  await expect(app.getByText("Alex")).toBeVisible();
  expect(await database.listRecords("safetyPlans")).toMatchObject([{ ...SAFETY_PLAN, supportContacts: [{ name: "Alex", phone: "" }] }]);
});

test("a plan requested while locked opens after the PIN", async ({ app }) => {
  await app.launchLockedDiary({ safetyPlan: SAFETY_PLAN });
  await app.pressButton(/^Rescue/);
  await app.pressButton("Safety plan, Opens after your PIN");
  await expect(app.getByText("Your safety plan opens next.")).toBeVisible();
  await app.enterPin(PIN);
  await expect(app.getByText(SAFETY_PLAN.reasons)).toBeVisible();
});
