import * as z from "zod/mini";
import { OPTIONAL_SECTIONS } from "./CheckIn";
import { createIntegerSchema } from "./fields";

// A diary has one settings record, stored under this id.
export const SETTINGS_ID = "settings";

// weekStartsOn is 0 (Sunday) to 6 (Saturday).
export const LANGUAGES = {
  en: { name: "English", weekStartsOn: 0 },
  fr: { name: "Français", weekStartsOn: 1 },
  es: { name: "Español", weekStartsOn: 1 },
};

export const settingsSchema = z.object({
  locale: z.enum(Object.keys(LANGUAGES)),
  // null follows the locale.
  weekStartsOn: z.nullable(createIntegerSchema(0, 6)),
  hiddenSections: z.array(z.enum(OPTIONAL_SECTIONS)),
  // The check-ins whose support offer was dismissed on Home.
  dismissedCheckInIds: z.array(z.string()),
});

export function createSettings(locale) {
  return { id: SETTINGS_ID, locale, weekStartsOn: null, hiddenSections: [], dismissedCheckInIds: [] };
}

export function getWeekStartsOn(settings) {
  return settings.weekStartsOn ?? LANGUAGES[settings.locale].weekStartsOn;
}
