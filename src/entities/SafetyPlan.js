import * as z from "zod/mini";
import { createTextSchema } from "./fields";

// A diary has one plan, stored under this id.
export const SAFETY_PLAN_ID = "safetyPlan";

const contactsSchema = z.array(z.object({ name: createTextSchema(), phone: createTextSchema() }));

export const safetyPlanSchema = z.object({
  warningSigns: createTextSchema(),
  copingActions: createTextSchema(),
  distractionContacts: contactsSchema,
  supportContacts: contactsSchema,
  professionalContacts: contactsSchema,
  safetyMeasures: createTextSchema(),
  reasons: createTextSchema(),
});
