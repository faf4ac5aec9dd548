import { checkInSchema } from "@/entities/CheckIn";
import { getLocalDate } from "@/utils/dates";
import { divideToOneDecimal } from "@/utils/numbers";
import { createDatedRepository } from "../datedRepository";
import { FutureDateError } from "../errors";
import { BOOLEAN, ENCRYPTED_ARRAY, ENCRYPTED_TEXT, JSON_TEXT, SCALAR } from "../fieldTypes";

const STATISTICS_FIELD_NAMES = ["date", "mood", "anxiety", "symptomIds", "triggerIds", "coping", "sleepHours", "energy", "medication"];

// A stored date can be in the future after travel west, so only a new or changed date is rejected.
async function rejectFutureDate(connection, { id, date }, writeTime) {
  const today = getLocalDate(writeTime);
  if (date <= today) return;
  const storedRows = await connection.getAllAsync("SELECT id FROM checkIns WHERE id = ? AND date = ?", [id, date]);
  if (storedRows.length === 0) throw new FutureDateError(`date ${date} is after today (${today})`);
}

const table = {
  name: "checkIns",
  schema: checkInSchema,
  fields: {
    date: SCALAR,
    mood: SCALAR,
    emotions: JSON_TEXT,
    anxiety: SCALAR,
    symptomIds: JSON_TEXT,
    triggerIds: JSON_TEXT,
    coping: JSON_TEXT,
    sleepHours: SCALAR,
    energy: SCALAR,
    medication: SCALAR,
    quick: BOOLEAN,
    customEmotions: ENCRYPTED_ARRAY,
    note: ENCRYPTED_TEXT,
  },
  previewFieldNames: ["date", "mood", "anxiety", "emotions", "customEmotions", "note"],
  validateWrite: rejectFutureDate,
};

export function createCheckInRepository(dependencies) {
  const { database } = dependencies;
  const repository = createDatedRepository(dependencies, table);

  async function findFirstDate() {
    const [{ firstDate }] = await database.selectRows("SELECT MIN(date) AS firstDate FROM checkIns");
    return firstDate;
  }

  // Returns { [date]: mean mood } for the logged dates from startDate to endDate inclusive.
  async function getMoodByDate(startDate, endDate) {
    const rows = await database.selectRows(
      "SELECT date, SUM(mood) AS moodSum, COUNT(*) AS checkInCount FROM checkIns WHERE date BETWEEN ? AND ? GROUP BY date",
      [startDate, endDate],
    );
    return Object.fromEntries(rows.map((row) => [row.date, divideToOneDecimal(row.moodSum, row.checkInCount)]));
  }

  // Oldest first, without the encrypted fields.
  function listInRange(startDate, endDate) {
    return repository.selectRecords("WHERE date BETWEEN ? AND ? ORDER BY date, sequence", [startDate, endDate], STATISTICS_FIELD_NAMES);
  }

  // Returns { strategyId, useCount, ratingSum } over all time. Grouping on the index first parses each distinct JSON value once.
  function listCopingTotals() {
    return database.selectRows(`
      SELECT value ->> 'strategyId' AS strategyId, SUM(rowCount) AS useCount, SUM(rowCount * (value ->> 'rating')) AS ratingSum
      FROM (SELECT coping, COUNT(*) AS rowCount FROM checkIns WHERE coping <> '[]' GROUP BY coping), json_each(coping)
      GROUP BY strategyId`);
  }

  return { ...repository, findFirstDate, getMoodByDate, listInRange, listCopingTotals };
}
