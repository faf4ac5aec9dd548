import { safetyPlanSchema } from "@/entities/SafetyPlan";
import { ENCRYPTED_ARRAY, ENCRYPTED_TEXT } from "../fieldTypes";
import { createRecordRepository } from "../recordRepository";

const table = {
  name: "safetyPlans",
  schema: safetyPlanSchema,
  fields: {
    warningSigns: ENCRYPTED_TEXT,
    copingActions: ENCRYPTED_TEXT,
    distractionContacts: ENCRYPTED_ARRAY,
    supportContacts: ENCRYPTED_ARRAY,
    professionalContacts: ENCRYPTED_ARRAY,
    safetyMeasures: ENCRYPTED_TEXT,
    reasons: ENCRYPTED_TEXT,
  },
};

export function createSafetyPlanRepository(dependencies) {
  return createRecordRepository(dependencies, table);
}
