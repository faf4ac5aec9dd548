import { listIntegers } from "@/utils/numbers";

const TRIGGER_FREQUENCY = 0.2;
const MOOD_MEAN = 5.5;
const MOOD_DEVIATION = 1.8;
const MOOD_AUTOCORRELATION = 0.5;

export const SIMULATED_TRIGGERS = listIntegers(1, 8).map((number) => ({ id: `trigger${number}`, label: `Trigger ${number}` }));

// A stationary two-state Markov chain. The default meanRunLength makes the days independent.
function simulateOccurrences(random, dayCount, meanRunLength = 1 / (1 - TRIGGER_FREQUENCY)) {
  const continueProbability = 1 - 1 / meanRunLength;
  const startProbability = TRIGGER_FREQUENCY / (1 - TRIGGER_FREQUENCY) / meanRunLength;
  const occurrences = [random.sampleBoolean(TRIGGER_FREQUENCY)];
  while (occurrences.length < dayCount) occurrences.push(random.sampleBoolean(occurrences.at(-1) ? continueProbability : startProbability));
  return occurrences;
}

// A stationary AR(1) process with a mean of 0.
function simulateMoodOffsets(random, dayCount) {
  const noiseDeviation = MOOD_DEVIATION * Math.sqrt(1 - MOOD_AUTOCORRELATION ** 2);
  const offsets = [random.sampleNormal(0, MOOD_DEVIATION)];
  while (offsets.length < dayCount) offsets.push(random.sampleNormal(MOOD_AUTOCORRELATION * offsets.at(-1), noiseDeviation));
  return offsets;
}

// Returns days for findPatterns, with integer moods from 1 to 10. moodEffect applies to the days of the first trigger.
export function simulateDays(random, { dayCount, meanRunLength, moodEffect = 0, gapProbability = 0 }) {
  const occurrencesByTrigger = SIMULATED_TRIGGERS.map(() => simulateOccurrences(random, dayCount, meanRunLength));
  const days = simulateMoodOffsets(random, dayCount).map((moodOffset, dayIndex) => {
    const triggers = SIMULATED_TRIGGERS.filter((_, triggerIndex) => occurrencesByTrigger[triggerIndex][dayIndex]);
    const mood = MOOD_MEAN + moodOffset + (triggers.includes(SIMULATED_TRIGGERS[0]) ? moodEffect : 0);
    return {
      tenths: { mood: Math.min(10, Math.max(1, Math.round(mood))) * 10, sleep: null },
      triggerIds: new Set(triggers.map((trigger) => trigger.id)),
    };
  });
  return days.filter(() => !random.sampleBoolean(gapProbability));
}
