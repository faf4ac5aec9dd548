import { INITIAL_LIST_ITEMS } from "@/entities/ListItem";
import { EMOTION_KEYS, MOOD_LEVELS } from "@/entities/MoodLevel";
import { i18n } from "@/services/i18n";

function flattenStrings(node, prefix = "") {
  return Object.entries(node).flatMap(([key, value]) =>
    typeof value === "string" ? [[prefix + key, value]] : flattenStrings(value, `${prefix}${key}.`),
  );
}

function listStrings(language) {
  return flattenStrings(i18n.getResourceBundle(language, "translation"));
}

function getPlaceholdersByKey(language) {
  return Object.fromEntries(listStrings(language).map(([key, text]) => [key, (text.match(/{{.*?}}/g) ?? []).sort()]));
}

test.each(["fr", "es"])("%s has the keys and placeholders of en", (language) => {
  expect(getPlaceholdersByKey(language)).toEqual(getPlaceholdersByKey("en"));
});

test.each(["en", "fr", "es"])("%s has no empty string", (language) => {
  expect(listStrings(language).filter(([, text]) => text.trim() === "")).toEqual([]);
});

test("every mood, emotion and initial list item has a translation", () => {
  const keys = [...[...MOOD_LEVELS, ...INITIAL_LIST_ITEMS].map((item) => item.labelKey), ...EMOTION_KEYS.map((key) => `emotions.${key}`)];
  expect(keys.filter((key) => !i18n.exists(key))).toEqual([]);
});

test.each(["{{value}}", "$t(common.save)", "<b>'%\"</b>", "$& $1"])("the label %s is interpolated verbatim", (label) => {
  expect(i18n.t("checkIn.ratingOption", { label, value: 3, lng: "en" })).toBe(`${label}, 3 of 5`);
});
