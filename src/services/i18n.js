// Hermes has no Intl.PluralRules, and without it i18next applies the English plural rules to every language.
import "intl-pluralrules";
import { createInstance } from "i18next";
import { initReactI18next } from "react-i18next";
import { findBestLanguageTag } from "react-native-localize";
import { LANGUAGES } from "@/entities/Settings";
import en from "@/locales/en.json";
import es from "@/locales/es.json";
import fr from "@/locales/fr.json";

const DEFAULT_LOCALE = "en";

export function getDeviceLocale() {
  return findBestLanguageTag(Object.keys(LANGUAGES))?.languageTag ?? DEFAULT_LOCALE;
}

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  resources: { en: { translation: en }, fr: { translation: fr }, es: { translation: es } },
  lng: getDeviceLocale(),
  fallbackLng: DEFAULT_LOCALE,
  // React Native renders strings as text, so HTML escaping would corrupt the user's labels.
  interpolation: { escapeValue: false },
});
