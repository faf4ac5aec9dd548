import { computeMeanDifference } from "./metrics";
import { testAssociation } from "./regression";

export const SHORT_SLEEP_HOURS = 6;
const MAX_PATTERN_COUNT = 3;
// A candidate needs this many days with it and this many without it.
const MIN_GROUP_DAY_COUNT = 5;
// Divided among the candidates (Bonferroni). It is below the 5% limit on false patterns because the autocorrelation is only an estimate.
const SIGNIFICANCE_LEVEL = 0.01;
// In mood points. A long diary can make a smaller impact significant, but not noticeable.
const MIN_IMPACT = 0.3;

// A candidate is tested on its observedDays: a day without a sleep answer is in neither sleep group.
function listCandidates(triggers, days) {
  const shortSleep = {
    id: "shortSleep",
    kind: "shortSleep",
    observedDays: days.filter((day) => day.tenths.sleep !== null),
    occursOn: (day) => day.tenths.sleep < SHORT_SLEEP_HOURS * 10,
  };
  return [
    shortSleep,
    ...triggers.map(({ id, label }) => ({ id, kind: "trigger", label, observedDays: days, occursOn: (day) => day.triggerIds.has(id) })),
  ];
}

function hasEnoughDays({ observedDays, occursOn }) {
  const dayCount = observedDays.filter(occursOn).length;
  return dayCount >= MIN_GROUP_DAY_COUNT && observedDays.length - dayCount >= MIN_GROUP_DAY_COUNT;
}

function testCandidate({ observedDays, occursOn, ...candidate }, days) {
  const moods = observedDays.map((day) => day.tenths.mood);
  const indicators = observedDays.map((day) => (occursOn(day) ? 1 : 0));
  const candidateDays = observedDays.filter(occursOn);
  return {
    ...candidate,
    ...testAssociation(moods, indicators),
    dayCount: candidateDays.length,
    impact: computeMeanDifference(candidateDays, days, "mood"),
  };
}

// Returns { id, kind, label, dayCount, impact } items: short sleep first, so that the limit never drops it, then by descending impact size.
export function findPatterns(triggers, days) {
  const candidates = listCandidates(triggers, days).filter(hasEnoughDays);
  const isShortSleep = (pattern) => pattern.kind === "shortSleep";
  return candidates
    .map((candidate) => testCandidate(candidate, days))
    .filter(({ pValue }) => pValue <= SIGNIFICANCE_LEVEL / candidates.length)
    .filter(({ impact, slope }) => Math.abs(impact) >= MIN_IMPACT && Math.sign(impact) === Math.sign(slope))
    .sort((first, second) => isShortSleep(second) - isShortSleep(first) || Math.abs(second.impact) - Math.abs(first.impact))
    .slice(0, MAX_PATTERN_COUNT);
}
