import { AppDriver, PIN, TODAY } from "./support/AppDriver";
import { DatabaseDriver } from "./support/DatabaseDriver";
import { expect, test } from "./support/fixtures";

const NEW_PIN = "5678";
// Larger than SQLite's page cache, so uncommitted pages reach the file and the reopen needs the rollback journal.
const JOURNAL_ENTRIES = Array.from({ length: 30 }, () => ({ date: TODAY, title: "Title", body: "a".repeat(100_000) }));

const OPERATIONS = {
  "a save": (page) =>
    page.evaluate((entry) => void window.services.repositories.journalEntries.saveRecord({ ...entry, id: "new" }), JOURNAL_ENTRIES[0]),
  "a PIN change": (page) => page.evaluate((newPin) => void window.services.access.changePin({ newPin, onProgress: () => {} }), NEW_PIN),
  "an erase": (page) => page.evaluate(() => void window.services.access.eraseDiary()),
};

for (const [operationName, startOperation] of Object.entries(OPERATIONS)) {
  test(`closing the page before ${operationName} commits leaves the diary as it was`, async ({ app, context, database, page }) => {
    await app.launchUnlockedDiary({ journalEntries: JOURNAL_ENTRIES });
    await database.blockNextStatement("COMMIT");
    await startOperation(page);
    await database.waitForBlockedStatement();
    await page.close();

    const newPage = await context.newPage();
    await newPage.goto("/");
    await new AppDriver(newPage).unlockDiary(PIN);
    const entries = await new DatabaseDriver(newPage).listRecords("journalEntries");
    expect(entries.map((entry) => entry.body.length)).toEqual(JOURNAL_ENTRIES.map((entry) => entry.body.length));
  });
}
