import CloudRain from "lucide-react-native/icons/cloud-rain";
import House from "lucide-react-native/icons/house";
import MapPin from "lucide-react-native/icons/map-pin";
import Sprout from "lucide-react-native/icons/sprout";
import Stethoscope from "lucide-react-native/icons/stethoscope";
import Sunrise from "lucide-react-native/icons/sunrise";
import Users from "lucide-react-native/icons/users";
import { EMPTY_CONTACT } from "@/entities/SafetyPlan";
import { isBlank } from "@/utils/text";

// In display order. name is a field of the plan: an array of contacts if hasContacts, and text otherwise.
export const PLAN_SECTIONS = [
  { name: "warningSigns", icon: CloudRain, hasContacts: false },
  { name: "copingActions", icon: Sprout, hasContacts: false },
  { name: "distractionContacts", icon: MapPin, hasContacts: true },
  { name: "supportContacts", icon: Users, hasContacts: true },
  { name: "professionalContacts", icon: Stethoscope, hasContacts: true },
  { name: "safetyMeasures", icon: House, hasContacts: false },
  { name: "reasons", icon: Sunrise, hasContacts: false },
];

// An unreadable section is not empty.
export function isSectionEmpty(plan, { name, hasContacts }) {
  if (plan.unreadableFields.includes(name)) return false;
  return hasContacts ? plan[name].length === 0 : isBlank(plan[name]);
}

// A section without contacts gets one blank contact to type in.
export function toFormValues(plan) {
  return Object.fromEntries(
    PLAN_SECTIONS.map(({ name, hasContacts }) => [name, hasContacts && plan[name].length === 0 ? [EMPTY_CONTACT] : plan[name]]),
  );
}

// Returns the index of the last section in which formValues differs from plan, or 0 if there is none.
export function findLastEditedIndex(plan, formValues) {
  const storedValues = toFormValues(plan);
  const editedFlags = PLAN_SECTIONS.map(({ name }) => JSON.stringify(formValues[name]) !== JSON.stringify(storedValues[name]));
  return Math.max(0, editedFlags.lastIndexOf(true));
}
