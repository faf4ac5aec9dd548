import { PROMPT_KEYS } from "@/entities/GratitudeEntry";
import { countDates } from "@/utils/dates";

const ROTATION_START_DATE = "1970-01-01";

export function getDailyPromptKey(date) {
  return PROMPT_KEYS.at(countDates(ROTATION_START_DATE, date) % PROMPT_KEYS.length);
}

// randomFraction is at least 0 and less than 1.
export function selectOtherPromptKey(promptKey, randomFraction = Math.random()) {
  const otherKeys = PROMPT_KEYS.filter((key) => key !== promptKey);
  return otherKeys[Math.floor(randomFraction * otherKeys.length)];
}
