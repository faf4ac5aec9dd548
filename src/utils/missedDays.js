import { addDays, listDates } from "./dates";

export const MISSED_DAY_WINDOW = 30;

// Returns the dates after firstCheckInDate and before today that are absent from loggedDates, newest first.
export function listMissedDays({ today, firstCheckInDate, loggedDates }) {
  if (firstCheckInDate === null) return [];
  return listDates(addDays(today, -MISSED_DAY_WINDOW), addDays(today, -1))
    .filter((date) => date > firstCheckInDate && !loggedDates.includes(date))
    .reverse();
}
