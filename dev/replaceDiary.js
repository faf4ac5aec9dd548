import dayjs from "dayjs";
import { createCheckIn } from "@/entities/CheckIn";
import { INITIAL_LIST_ITEMS } from "@/entities/ListItem";
import { SAFETY_PLAN_ID } from "@/entities/SafetyPlan";
import { createSettings } from "@/entities/Settings";
import { i18n } from "@/services/i18n";
import { isSameLabel } from "@/utils/text";

const DEMO_PIN = "1234";
const WEEKDAY_NAMES = ["sunday", "monday", "tuesday", "wednesday", "thursday", "friday", "saturday"];
const DATED_REPOSITORY_NAMES = ["checkIns", "journalEntries", "gratitudeEntries", "thoughtRecords", "rescueSessions"];

// Replaces the English labels in checkIns with list item ids. Returns the check-ins and the list items that had to be created.
function resolveLabels(checkIns, createId) {
  const items = INITIAL_LIST_ITEMS.map((item) => ({ ...item, label: i18n.t(item.labelKey, { lng: "en" }) }));

  function getItemId(kind, label) {
    const existingItem = items.find((item) => item.kind === kind && isSameLabel(item.label, label));
    if (existingItem) return existingItem.id;
    items.push({ id: createId(), kind, label, labelKey: null, builtIn: false, archived: false, sortOrder: items.length });
    return items.at(-1).id;
  }

  const resolvedCheckIns = checkIns.map(({ symptoms = [], triggers = [], coping = {}, ...values }) =>
    createCheckIn({
      ...values,
      symptomIds: symptoms.map((label) => getItemId("symptom", label)),
      triggerIds: triggers.map((label) => getItemId("trigger", label)),
      coping: Object.entries(coping).map(([label, rating]) => ({ strategyId: getItemId("strategy", label), rating })),
    }),
  );
  return { checkIns: resolvedCheckIns, listItems: items.slice(INITIAL_LIST_ITEMS.length) };
}

// diary has the format of test/cases. It may also have a locale, a safetyPlan, an array per dated repository and a time ("HH:mm") per record.
export async function replaceDiary({ access, database, repositories, createId }, diary) {
  const { locale = "en", weekStartsOn, safetyPlan } = diary;
  const records = { ...diary, ...resolveLabels(diary.checkIns ?? [], createId) };
  const settings = { ...createSettings(locale), weekStartsOn: weekStartsOn ? WEEKDAY_NAMES.indexOf(weekStartsOn) : null };

  function addMetadata({ time = "12:00", ...record }) {
    const createdAt = dayjs(`${record.date} ${time}`).toISOString();
    return { id: createId(), createdAt, startedAt: createdAt, ...record };
  }

  await access.eraseDiary();
  await access.loadSettings();
  await access.createDiary({ pin: DEMO_PIN, locale });
  await database.runTransaction(async (connection) => {
    await repositories.settings.upsertRecords(connection, [settings]);
    await repositories.listItems.upsertRecords(connection, records.listItems);
    if (safetyPlan) await repositories.safetyPlans.upsertRecords(connection, [{ id: SAFETY_PLAN_ID, ...safetyPlan }]);
    for (const name of DATED_REPOSITORY_NAMES) {
      await repositories[name].upsertRecords(connection, (records[name] ?? []).map(addMetadata), (record) => new Date(record.createdAt));
    }
  });
  await access.lockDiary();
}
