import { expect, test } from "./support/fixtures";

const TYPED_TEXT = "In the middle of a sen";
const EDITORS = {
  "check-in": { buttonNames: ["Bad, 3 of 10"], fieldName: "Note" },
  journal: { buttonNames: ["Journal", "New entry"], fieldName: "Your entry" },
  gratitude: { buttonNames: ["Gratitude"], fieldName: "Second thing" },
  CBT: { buttonNames: ["CBT", /^Thought record/], fieldName: "Situation" },
  "safety plan": { buttonNames: ["Safety plan", "Make my plan", "Next"], fieldName: "What I can do on my own" },
  "list label": { buttonNames: ["Coping", "New strategy"], fieldName: "New strategy" },
};

for (const [editorName, { buttonNames, fieldName }] of Object.entries(EDITORS)) {
  test.describe(`the ${editorName} editor`, () => {
    test.beforeEach(async ({ app }) => {
      await app.launchUnlockedDiary();
      for (const name of buttonNames) await app.pressButton(name);
      await app.fillField(fieldName, TYPED_TEXT);
    });

    test("restores its text after a lock and a wrong PIN", async ({ app }) => {
      await app.runInBackground(61_000);
      await app.enterPin("0000");
      await app.unlockDiary();
      await app.pressButton(/^Continue/);
      await expect(app.getByRole("textbox", fieldName)).toHaveValue(TYPED_TEXT);
    });

    test("restores text that is 2 s old after a reload", async ({ app, database, page }) => {
      await page.clock.fastForward(2_000);
      expect(await database.countRows("drafts")).toBe(1);
      await page.reload();
      await app.unlockDiary();
      await app.pressButton(/^Continue/);
      await expect(app.getByRole("textbox", fieldName)).toHaveValue(TYPED_TEXT);
    });
  });
}
