import { addDays, listDates } from "@/utils/dates";
import { generateCheckIns } from "./generateCheckIns";
import { createRandom } from "./random";
import { GRATITUDE_ITEMS, JOURNAL_PARAGRAPHS, JOURNAL_TITLES, SAFETY_PLAN, THOUGHT_RECORDS } from "./texts";

const JOURNAL_BODY_LENGTH = 2_000;

function generateJournalEntry(random) {
  let body = random.sampleItem(JOURNAL_PARAGRAPHS);
  while (body.length < JOURNAL_BODY_LENGTH) body += `\n\n${random.sampleItem(JOURNAL_PARAGRAPHS)}`;
  return { time: "21:50", title: random.sampleItem(JOURNAL_TITLES), body };
}

function generateGratitudeEntry(random) {
  const items = Array.from({ length: random.sampleItem([1, 2, 3]) }, () => random.sampleItem(GRATITUDE_ITEMS));
  return { time: "22:05", promptKey: "smallThing", items: [...new Set(items)] };
}

function generateThoughtRecord(random) {
  const intensityBefore = random.sampleInteger(15, 2, [10, 20]) * 5;
  return {
    time: "18:30",
    ...random.sampleItem(THOUGHT_RECORDS),
    intensityBefore,
    intensityAfter: intensityBefore - random.sampleInteger(5, 2, [0, 9]) * 5,
  };
}

function generateRescueSession(random) {
  const kind = random.sampleItem(["breathing", "breathing", "grounding"]);
  const anxietyBefore = random.sampleInteger(8, 1, [5, 10]);
  return {
    time: "13:15",
    kind,
    cycles: kind === "breathing" ? 4 : 0,
    completed: true,
    anxietyBefore,
    anxietyAfter: anxietyBefore - random.sampleInteger(2.4, 1.2, [0, 5]),
    moodAfter: random.sampleInteger(5, 1, [1, 10]),
  };
}

// Returns a diary for replaceDiary that covers the dayCount days ending today. The same options always give the same diary.
export function generateDiary({ today, dayCount, seed, checkInsPerDay }) {
  const random = createRandom(seed);
  const dates = listDates(addDays(today, 1 - dayCount), today);

  function generateRecords(dailyProbability, generateRecord) {
    return dates.filter(() => random.sampleBoolean(dailyProbability)).map((date) => ({ date, ...generateRecord(random) }));
  }

  return {
    checkIns: generateCheckIns(random, dates, checkInsPerDay),
    journalEntries: generateRecords(0.8, generateJournalEntry),
    gratitudeEntries: generateRecords(0.5, generateGratitudeEntry),
    thoughtRecords: generateRecords(0.2, generateThoughtRecord),
    rescueSessions: generateRecords(0.25, generateRescueSession),
    safetyPlan: SAFETY_PLAN,
  };
}
