import * as z from "zod/mini";
import { isBlank } from "@/utils/text";
import { createTextSchema } from "./fields";

// A diary has one plan, stored under this id.
export const SAFETY_PLAN_ID = "safetyPlan";

export const EMPTY_CONTACT = { name: "", phone: "" };
export const EMPTY_SAFETY_PLAN = {
  warningSigns: "",
  copingActions: "",
  distractionContacts: [],
  supportContacts: [],
  professionalContacts: [],
  safetyMeasures: "",
  reasons: "",
};

function removeBlankContacts(contacts) {
  return contacts.filter(({ name, phone }) => !isBlank(name) || !isBlank(phone));
}

const contactsSchema = z.array(z.object({ name: createTextSchema(), phone: createTextSchema() })).check(z.overwrite(removeBlankContacts));

export const safetyPlanSchema = z.object({
  warningSigns: createTextSchema(),
  copingActions: createTextSchema(),
  distractionContacts: contactsSchema,
  supportContacts: contactsSchema,
  professionalContacts: contactsSchema,
  safetyMeasures: createTextSchema(),
  reasons: createTextSchema(),
});
