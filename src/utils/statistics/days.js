import { divideToOneDecimal } from "../numbers";
import { sumValues } from "./sums";

function listAnswers(checkIns, fieldName) {
  return checkIns.map((checkIn) => checkIn[fieldName]).filter((answer) => answer !== null);
}

function computeMeanTenths(answers) {
  return answers.length === 0 ? null : Math.round(divideToOneDecimal(sumValues(answers), answers.length) * 10);
}

function combineMedicationAnswers(answers) {
  if (answers.length === 0) return null;
  return answers.every((answer) => answer === answers[0]) ? answers[0] : "partly";
}

function createDay(date, checkIns) {
  const sleepAnswers = listAnswers(checkIns, "sleepHours");
  return {
    date,
    // Integer tenths keep later sums exact. An unanswered metric is null.
    tenths: {
      mood: computeMeanTenths(listAnswers(checkIns, "mood")),
      anxiety: computeMeanTenths(listAnswers(checkIns, "anxiety")),
      energy: computeMeanTenths(listAnswers(checkIns, "energy")),
      sleep: sleepAnswers.length === 0 ? null : sleepAnswers.at(-1) * 10,
    },
    medication: combineMedicationAnswers(listAnswers(checkIns, "medication")),
    symptomIds: new Set(checkIns.flatMap((checkIn) => checkIn.symptomIds)),
    triggerIds: new Set(checkIns.flatMap((checkIn) => checkIn.triggerIds)),
    coping: checkIns.flatMap((checkIn) => checkIn.coping),
  };
}

// Returns one day per logged date, oldest first. checkIns must be ordered oldest first.
export function aggregateDays(checkIns) {
  const checkInsByDate = {};
  for (const checkIn of checkIns) {
    checkInsByDate[checkIn.date] ??= [];
    checkInsByDate[checkIn.date].push(checkIn);
  }
  return Object.entries(checkInsByDate).map(([date, dayCheckIns]) => createDay(date, dayCheckIns));
}
