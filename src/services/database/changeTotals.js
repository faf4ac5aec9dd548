const ALL_DATES = { startDate: "0000-01-01", endDate: "9999-12-31" };

// Returns { kind, recordCount, changeSum } per exercise kind, over the rows where the SQL changeExpression is not NULL.
export function selectChangeTotals(database, table, changeExpression, { startDate, endDate } = ALL_DATES) {
  return database.selectRows(
    `SELECT kind, COUNT(*) AS recordCount, SUM(${changeExpression}) AS changeSum FROM ${table.name}
     WHERE date BETWEEN ? AND ? AND (${changeExpression}) IS NOT NULL GROUP BY kind`,
    [startDate, endDate],
  );
}
