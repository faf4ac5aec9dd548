let i18n;

beforeAll(() => {
  // Hermes has no Intl.PluralRules.
  delete Intl.PluralRules;
  ({ i18n } = require("@/services/i18n"));
});

test.each([
  ["en", 0, "0 days"],
  ["en", 1, "1 day"],
  ["fr", 0, "0 jour"],
  ["fr", 1, "1 jour"],
  ["fr", 2, "2 jours"],
  ["es", 0, "0 días"],
  ["es", 1, "1 día"],
])("without a native Intl.PluralRules, %s writes %i as %s", (lng, count, expectedText) => {
  expect(i18n.t("common.days", { lng, count })).toBe(expectedText);
});
