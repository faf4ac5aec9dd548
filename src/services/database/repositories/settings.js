import { settingsSchema } from "@/entities/Settings";
import { JSON_TEXT, SCALAR } from "../fieldTypes";
import { createRecordRepository } from "../recordRepository";

const table = {
  name: "settings",
  schema: settingsSchema,
  fields: { locale: SCALAR, weekStartsOn: SCALAR, hiddenSections: JSON_TEXT, dismissedCheckInIds: JSON_TEXT },
};

export function createSettingsRepository(dependencies) {
  return createRecordRepository(dependencies, table);
}
