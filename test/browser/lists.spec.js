import { expect, test } from "./support/fixtures";

async function openTriggers(app) {
  await app.pressButton("Settings");
  await app.pressButton("Triggers");
}

async function reloadTriggers(app) {
  await app.page.reload();
  await app.unlockDiary();
  await openTriggers(app);
}

async function renameItem(app, label, newLabel) {
  await app.pressButton(label);
  await app.pressSheetButton("Rename");
  await app.fillField("New name", newLabel);
  await app.pressButton("Save");
  await expect(app.getByRole("textbox", "New name")).toBeHidden();
}

function getFirstTriggerRows(app) {
  return app.getByRole("button", /^(Work|Conflict|Family)$/);
}

async function getStoredItem(database, id) {
  return (await database.listRecords("listItems")).find((item) => item.id === id);
}

test("Coping shows all-time uses, and an average from the third use", async ({ app }) => {
  const checkIns = [
    { date: "2024-01-10", mood: 5, coping: { "A walk": 4, Music: 5 } },
    { date: "2027-03-16", mood: 5, coping: { "A walk": 2 } },
    { date: "2027-03-17", mood: 5, coping: { "A walk": 3 } },
  ];
  await app.launchUnlockedDiary({ checkIns });
  await app.pressButton("Coping");
  await expect(app.getByRole("button", "A walk, 3 uses, 3.0 of 5 on average")).toBeVisible();
  await expect(app.getByRole("button", "Music, 1 use · 2 more for an average")).toBeVisible();
});

test.describe("the trigger list", () => {
  test.beforeEach(async ({ app }) => {
    await app.launchUnlockedDiary();
    await openTriggers(app);
  });

  test("a double tap on Add stores one item", async ({ app, database }) => {
    await app.pressButton("New trigger");
    await app.fillField("New trigger", "Deadlines");
    await app.getByRole("button", "Add").dblclick();
    await expect(app.getByRole("button", "Deadlines")).toBeInViewport();
    expect((await database.listRecords("listItems")).filter((item) => item.label === "Deadlines")).toHaveLength(1);
  });

  test("an initial item follows the language until its label changes, even in case only", async ({ app }) => {
    await renameItem(app, "Work", "Work");
    await renameItem(app, "Family", "FAMILY");
    await app.pressButton("Back");
    await app.selectRadio("Français");
    await app.pressButton("Déclencheurs");
    await expect(app.getByRole("button", "Travail")).toBeVisible();
    await expect(app.getByRole("button", "FAMILY")).toBeVisible();
  });

  test("adding the label of an archived item offers to restore it", async ({ app }) => {
    await app.pressButton("Work");
    await app.pressSheetButton("Archive");
    await expect(app.getByRole("group", "Archived")).toContainText("Work");
    await app.pressButton("New trigger");
    await app.fillField("New trigger", " work ");
    await app.pressButton("Add");
    await app.pressButton("Restore");
    await expect(app.getByRole("group", "Archived")).toBeHidden();
    await expect(getFirstTriggerRows(app)).toHaveText(["Work", "Conflict", "Family"]);
  });

  test("dragging a handle stores the new order", async ({ app, page, database }) => {
    const handleOffset = 22;
    await app.getByRole("button", "Work").hover();
    const source = await app.getByRole("button", "Work").boundingBox();
    const target = await app.getByRole("button", "Family").boundingBox();
    await page.mouse.move(source.x - handleOffset, source.y + source.height / 2);
    await page.mouse.down();
    await page.mouse.move(target.x - handleOffset, target.y + target.height / 2, { steps: 30 });
    await page.mouse.up();
    await expect.poll(() => getStoredItem(database, "trigger.work")).toMatchObject({ sortOrder: 2 });
    await reloadTriggers(app);
    await expect(getFirstTriggerRows(app)).toHaveText(["Conflict", "Family", "Work"]);
  });

  test("Move down and Move up store the new order", async ({ app, database }) => {
    await app.pressButton("Work");
    for (const name of ["Move down", "Move down", "Move up", "Done"]) await app.pressSheetButton(name);
    await expect(getFirstTriggerRows(app)).toHaveText(["Conflict", "Work", "Family"]);
    expect(await getStoredItem(database, "trigger.work")).toMatchObject({ sortOrder: 1 });
  });

  test("a failed move shows the stored order", async ({ app, database }) => {
    await database.failNextStatement("SET sortOrder");
    await app.pressButton("Work");
    await app.pressSheetButton("Move down");
    await expect(app.getByRole("alert")).toHaveText("Couldn't save, try again");
    await expect(getFirstTriggerRows(app)).toHaveText(["Work", "Conflict", "Family"]);
  });

  test("an unreadable label is deleted after a confirmation", async ({ app, database }) => {
    await database.runSql("UPDATE listItems SET labelKey = NULL, labelEnc = 'AAAA' WHERE id = 'trigger.work'");
    await reloadTriggers(app);
    await app.pressButton("Unreadable entry");
    await app.pressSheetButton("Delete");
    await expect(app.getByRole("heading", "Delete this entry?")).toBeVisible();
    await app.pressSheetButton("Delete");
    await expect(app.getByRole("button", "Unreadable entry")).toBeHidden();
    expect(await getStoredItem(database, "trigger.work")).toBeUndefined();
  });
});
