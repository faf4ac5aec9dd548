import initSqlJs from "sql.js/dist/sql-wasm-inline";

// An in-memory SQLite file behind the subset of expo-sqlite's API that the app uses. Its data outlives a connection.
// Assign beforeStatement(sql) to observe or fail statements.
export async function createInMemoryDatabase(initialBytes) {
  const { Database } = await initSqlJs();
  let sqlite = new Database(initialBytes);

  function selectRows(sql, parameters) {
    const [result] = sqlite.exec(sql, parameters);
    return result?.values.map((values) => Object.fromEntries(values.map((value, index) => [result.columns[index], value]))) ?? [];
  }

  async function executeStatement(sql, parameters) {
    await database.beforeStatement?.(sql);
    return selectRows(sql, parameters);
  }

  const database = {
    beforeStatement: null,
    selectRows,
    exportBytes: () => Buffer.from(sqlite.export()),
    openConnection: async () => ({
      execAsync: executeStatement,
      runAsync: executeStatement,
      getAllAsync: executeStatement,
      closeAsync: async () => {},
    }),
    async deleteDatabaseFile() {
      sqlite = new Database();
    },
  };
  return database;
}

// The statement at failingIndex, counted from now, throws; all others succeed.
export function failStatementAt(sqlite, failingIndex) {
  let statementIndex = -1;
  sqlite.beforeStatement = () => {
    statementIndex += 1;
    if (statementIndex === failingIndex) throw new Error("database or disk is full");
  };
}

export async function listExecutedStatements(sqlite, runOperation) {
  const statements = [];
  sqlite.beforeStatement = (sql) => statements.push(sql);
  await runOperation();
  sqlite.beforeStatement = null;
  return statements;
}
