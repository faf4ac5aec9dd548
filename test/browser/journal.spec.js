import { TODAY } from "./support/AppDriver";
import { expect, test } from "./support/fixtures";

const ENTRIES = [
  { date: "2026-08-02", title: "Été", body: "A swim before breakfast." },
  { date: "2027-03-17", title: "Plans", body: "Thinking about l’été again." },
  { date: TODAY, title: "Rain", body: "Stayed in." },
];

async function openJournal(app, journalEntries = []) {
  await app.launchUnlockedDiary({ journalEntries });
  await app.pressButton("Journal");
}

test("acceptance 7, stored text is encrypted: a saved journal entry leaves no plain text in the database file", async ({ app, database }) => {
  await openJournal(app);
  await app.pressButton("New entry");
  await app.fillField("Title", "A secret title");
  await app.fillField("Your entry", "This is my secret.");
  await app.pressButton("Save");
  await expect(app.getByRole("button", "A secret title, Today, March 18")).toBeVisible();
  expect(await database.listRecords("journalEntries")).toMatchObject([{ body: "This is my secret." }]);
  expect(await database.readFileText()).not.toContain("secret");

  // Positive control: the same read finds the word when the column holds plain text.
  await database.runSql("UPDATE journalEntries SET bodyEnc = ?", ["This is my secret."]);
  expect(await database.readFileText()).toContain("secret");
});

test("an entry reopens exactly as it was typed", async ({ app }) => {
  const body = ' <b>"100%"</b> {{x}} $t(common.save)\n\n👩‍👩‍👧 مرحبا 潮 ';
  await openJournal(app);
  await app.pressButton("New entry");
  await app.fillField("Your entry", body);
  await app.pressButton("Save");
  await app.pressButton("Untitled, Today, March 18");
  await expect(app.getByRole("textbox", "Your entry")).toHaveValue(body);
});

test("scrolling the list loads the next page", async ({ app }) => {
  const entries = Array.from({ length: 25 }, (_, index) => ({ date: TODAY, title: `Entry ${index}`, body: "Text" }));
  await openJournal(app, entries);
  await expect(async () => {
    await app
      .getByRole("button", /^Entry/)
      .last()
      .scrollIntoViewIfNeeded();
    expect(await app.getByRole("button", /^Entry/).count()).toBe(entries.length);
  }).toPass();
});

test("search results follow an edit", async ({ app }) => {
  await openJournal(app, ENTRIES);
  await app.fillField("Search your journal", "ete");
  await app.pressButton("Plans, Yesterday, March 17, Thinking about l’été again.");
  await app.fillField("Your entry", "Cet été, la mer.");
  await app.pressButton("Save");
  await expect(app.getByRole("button", "Plans, Yesterday, March 17, Cet été, la mer.")).toBeVisible();
});

test("search results drop a deleted entry", async ({ app }) => {
  await openJournal(app, ENTRIES);
  await app.fillField("Search your journal", "ete");
  await expect(app.getByText("2 entries found")).toBeVisible();
  await app.pressButton("Été, August 2, 2026");
  await app.pressButton("Delete");
  await app.pressSheetButton("Delete");
  await expect(app.getByText("1 entry found")).toBeVisible();
});

test.describe("with a failing read", () => {
  test.use({ allowsConsoleErrors: true });

  test("a search shows the failure instead of an empty result", async ({ app, database }) => {
    await openJournal(app, ENTRIES);
    await database.failNextStatement("bodyEnc");
    await app.fillField("Search your journal", "ete");
    await expect(app.getByRole("heading", "This screen couldn't be shown")).toBeVisible();
  });
});
