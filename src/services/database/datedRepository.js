import { createRecordRepository } from "./recordRepository";

const DEFAULT_PAGE_SIZE = 15;

// For a table with a date field. Lists read table.previewFieldNames only, so they decrypt only what they show.
export function createDatedRepository(dependencies, table) {
  const repository = createRecordRepository(dependencies, table);

  function listByDate(date) {
    return repository.selectRecords("WHERE date = ? ORDER BY sequence", [date], table.previewFieldNames);
  }

  // Keyset pagination, newest first. cursor is the nextCursor of the previous page, which is null on the last page.
  async function listPage({ cursor, pageSize = DEFAULT_PAGE_SIZE, fieldNames = table.previewFieldNames } = {}) {
    const whereClause = cursor ? "WHERE (date, sequence) < (?, ?)" : "";
    const parameters = cursor ? [cursor.date, cursor.sequence, pageSize] : [pageSize];
    const records = await repository.selectRecords(`${whereClause} ORDER BY date DESC, sequence DESC LIMIT ?`, parameters, fieldNames);
    const lastRecord = records[pageSize - 1];
    return { records, nextCursor: lastRecord ? { date: lastRecord.date, sequence: lastRecord.sequence } : null };
  }

  return { ...repository, listByDate, listPage };
}
