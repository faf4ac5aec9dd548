// Inspects the browser's real SQLite database and injects faults through the hooks of the dev entry point.
export class DatabaseDriver {
  constructor(page) {
    this.page = page;
  }

  runSql(sql, parameters = []) {
    return this.page.evaluate((statement) => window.services.database.selectRows(statement.sql, statement.parameters), { sql, parameters });
  }

  async countRows(tableName) {
    const [{ rowCount }] = await this.runSql(`SELECT COUNT(*) AS rowCount FROM ${tableName}`);
    return rowCount;
  }

  // Decrypted, in insertion order. Requires an unlocked diary.
  listRecords(repositoryName) {
    return this.page.evaluate((name) => window.services.repositories[name].selectRecords("ORDER BY sequence", []), repositoryName);
  }

  // Returns the raw bytes of every SQLite file, journals included, decoded as UTF-8.
  readFileText() {
    return this.page.evaluate(async () => {
      const rootDirectory = await navigator.storage.getDirectory();
      const sqliteDirectory = await rootDirectory.getDirectoryHandle("expo-sqlite");
      // Reading inside the queue keeps a concurrent write from invalidating the file snapshot.
      return window.services.database.enqueueTask(async () => {
        let text = "";
        for await (const fileHandle of sqliteDirectory.values()) text += await (await fileHandle.getFile()).text();
        return text;
      });
    });
  }

  // The next statement that contains sqlFragment throws; later ones succeed.
  async failNextStatement(sqlFragment) {
    await this.page.evaluate((fragment) => {
      window.beforeSqlStatement = (sql) => {
        if (!sql.includes(fragment)) return;
        window.beforeSqlStatement = null;
        throw new Error("database or disk is full");
      };
    }, sqlFragment);
  }

  // The next statement that contains sqlFragment waits for releaseBlockedStatement.
  async blockNextStatement(sqlFragment) {
    await this.page.evaluate((fragment) => {
      window.beforeSqlStatement = async (sql) => {
        if (!sql.includes(fragment)) return;
        window.beforeSqlStatement = null;
        window.blockedStatement = Promise.withResolvers();
        await window.blockedStatement.promise;
      };
    }, sqlFragment);
  }

  async waitForBlockedStatement() {
    await this.page.waitForFunction(() => Boolean(window.blockedStatement));
  }

  async releaseBlockedStatement() {
    await this.page.evaluate(() => window.blockedStatement.resolve());
  }
}
