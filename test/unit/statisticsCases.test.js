import { getWeekStartsOn } from "@/entities/Settings";
import { i18n } from "@/services/i18n";
import { addDays } from "@/utils/dates";
import { rankStrategies } from "@/utils/effectiveness";
import { listMissedDays, MISSED_DAY_WINDOW } from "@/utils/missedDays";
import { aggregateDays } from "@/utils/statistics/days";
import { computeMetricSeries, summarizeMetric } from "@/utils/statistics/metrics";
import { createRange, RANGES } from "@/utils/statistics/ranges";
import { computeCopingTotals, rankSymptoms, rankTriggers } from "@/utils/statistics/rankings";
import { replaceDiary } from "../../dev/replaceDiary";
import fourteenMonths from "../cases/fourteen-months.json";
import halves from "../cases/halves.json";
import longAbsence from "../cases/long-absence.json";
import meanOfDays from "../cases/mean-of-days.json";
import oneDay from "../cases/one-day.json";
import { createTestServices } from "../fakes/testServices";

// The PIN that replaceDiary sets.
const PIN = "1234";

function indexByLabel(items, getValue) {
  return Object.fromEntries(items.map((item) => [item.label, getValue(item)]));
}

async function readLabeledItems({ listItems }, kind) {
  const items = await listItems.listAllItems();
  return items.filter((item) => item.kind === kind).map((item) => ({ ...item, label: item.label || i18n.t(item.labelKey, { lng: "en" }) }));
}

// Returns the figures of range in the format of test/cases.
async function readFigures(repositories, range) {
  const days = aggregateDays(await repositories.checkIns.listInRange(range.startDate, range.endDate));
  const symptoms = rankSymptoms(await readLabeledItems(repositories, "symptom"), days);
  const triggers = rankTriggers(await readLabeledItems(repositories, "trigger"), days);
  const strategies = rankStrategies(await readLabeledItems(repositories, "strategy"), computeCopingTotals(days));
  const getAverage = (summary) => summary?.average ?? null;
  return {
    from: range.startDate,
    loggedDays: days.length,
    averageMood: getAverage(summarizeMetric(days, "mood")),
    averageAnxiety: getAverage(summarizeMetric(days, "anxiety")),
    mood: computeMetricSeries(days, range, "mood").map(getAverage),
    anxiety: computeMetricSeries(days, range, "anxiety").map(getAverage),
    symptomDays: indexByLabel(symptoms, (symptom) => symptom.dayCount),
    triggers: indexByLabel(triggers, ({ dayCount, averageMood, impact }) => ({ days: dayCount, mood: averageMood, impact })),
    coping: indexByLabel(strategies, ({ useCount, averageRating }) => ({ uses: useCount, average: averageRating })),
  };
}

describe.each(Object.entries({ fourteenMonths, halves, longAbsence, meanOfDays, oneDay }))("the %s case", (_, diary) => {
  const { today, expect: expected } = diary;
  let repositories;
  let weekStartsOn;

  beforeAll(async () => {
    const services = await createTestServices();
    await replaceDiary(services, diary);
    weekStartsOn = getWeekStartsOn(await services.access.loadSettings());
    await services.access.unlockDiary(PIN);
    repositories = services.repositories;
  });

  test.each(Object.keys(RANGES))("has the expected figures for %s", async (rangeName) => {
    const rangeLabel = i18n.t(`stats.ranges.${rangeName}`, { lng: "en" });
    expect(await readFigures(repositories, createRange(rangeName, today, weekStartsOn))).toEqual(expected.ranges[rangeLabel]);
  });

  test("has the expected missed days", async () => {
    const firstCheckInDate = await repositories.checkIns.findFirstDate();
    const moodByDate = await repositories.checkIns.getMoodByDate(addDays(today, -MISSED_DAY_WINDOW), today);
    expect(listMissedDays({ today, firstCheckInDate, loggedDates: Object.keys(moodByDate) })).toEqual(expected.missedDays);
  });
});
