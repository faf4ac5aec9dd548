import { getMoodLevel } from "@/entities/MoodLevel";
import { NOTES } from "./texts";

const TRIGGERS = [
  { label: "Work", probability: 0.3, moodEffect: -2.2 },
  { label: "Conflict", probability: 0.1, moodEffect: -2 },
  { label: "Caffeine", probability: 0.1, moodEffect: 0 },
  { label: "Money", probability: 0.06, moodEffect: -0.8 },
  { label: "Long commute", probability: 0.08, moodEffect: -0.4 },
];
const SYMPTOMS = ["Tension", "Tension", "Racing thoughts", "Racing thoughts", "Fatigue", "Restlessness", "Headache", "Fast heartbeat"];
const MEAN_RATING_BY_STRATEGY = { "A walk": 4.3, "Slow breathing": 3.7, "Talking to someone": 4.1, Music: 3.2, Gardening: 3.8 };
const CHECK_IN_TIMES = ["08:40", "14:10", "21:25"];

function generateCheckIn(random, dayMood) {
  const mood = random.sampleInteger(dayMood, 0.6, [1, 10]);
  const anxiety = random.sampleInteger(9.5 - mood, 1.2, [0, 10]);
  const { emotionKeys } = getMoodLevel(mood);
  const [strategy, meanRating] = random.sampleItem(Object.entries(MEAN_RATING_BY_STRATEGY));
  return {
    mood,
    anxiety: random.sampleBoolean(0.9) ? anxiety : null,
    emotions: [...new Set([random.sampleItem(emotionKeys), random.sampleItem(emotionKeys)])],
    symptoms: anxiety >= 5 ? [...new Set([random.sampleItem(SYMPTOMS), random.sampleItem(SYMPTOMS)])] : [],
    coping: random.sampleBoolean(0.4) ? { [strategy]: random.sampleInteger(meanRating, 0.8, [1, 5]) } : {},
    note: random.sampleBoolean(0.25) ? random.sampleItem(mood <= 5 ? NOTES.low : NOTES.high) : "",
  };
}

function generateMorningAnswers(random, dayMood) {
  return {
    sleepHours: random.sampleInteger(12 + dayMood / 3, 2, [6, 21]) / 2,
    energy: random.sampleInteger((dayMood - 5.8) / 2.5, 0.6, [-2, 2]),
    medication: random.sampleBoolean(0.88) ? "taken" : random.sampleItem(["partly", "notTaken"]),
  };
}

// Mood is an autoregressive baseline plus the effect of the day's triggers. Without checkInsPerDay, a day has 0 to 3 check-ins.
export function generateCheckIns(random, dates, checkInsPerDay) {
  let baselineOffset = 0;
  return dates.flatMap((date) => {
    baselineOffset = random.sampleNormal(0.6 * baselineOffset, 0.9);
    const triggers = TRIGGERS.filter((trigger) => random.sampleBoolean(trigger.probability));
    const dayMood = triggers.reduce((mood, trigger) => mood + trigger.moodEffect, 6.7 + baselineOffset);
    const variedCount = random.sampleBoolean(0.06) ? 0 : random.sampleItem([1, 1, 2, 2, 3]);
    const checkInCount = checkInsPerDay ?? (date === dates.at(-1) ? 1 : variedCount);
    return CHECK_IN_TIMES.slice(0, checkInCount).map((time, index) => ({
      date,
      time,
      ...generateCheckIn(random, dayMood),
      ...(index === 0 && { triggers: triggers.map((trigger) => trigger.label), ...generateMorningAnswers(random, dayMood) }),
    }));
  });
}
