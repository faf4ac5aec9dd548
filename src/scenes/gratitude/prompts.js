import { PROMPT_KEYS } from "@/entities/GratitudeEntry";

const MS_PER_DAY = 86_400_000;

export function getDailyPromptKey(date) {
  // A "YYYY-MM-DD" string parses as midnight UTC, so the quotient is an integer in every time zone.
  const daysSinceEpoch = Date.parse(date) / MS_PER_DAY;
  return PROMPT_KEYS.at(daysSinceEpoch % PROMPT_KEYS.length);
}

// randomFraction is at least 0 and less than 1.
export function selectOtherPromptKey(promptKey, randomFraction = Math.random()) {
  const otherKeys = PROMPT_KEYS.filter((key) => key !== promptKey);
  return otherKeys[Math.floor(randomFraction * otherKeys.length)];
}
