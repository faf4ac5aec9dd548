import * as z from "zod/mini";
import { countCharacters, isSameLabel, normalizeLabel } from "@/utils/text";
import { LABEL_MAX_LENGTH, labelSchema } from "./fields";

const BUILT_IN_SYMPTOMS = [
  "racingThoughts",
  "tension",
  "fatigue",
  "restlessness",
  "irritability",
  "poorSleep",
  "headache",
  "nausea",
  "fastHeartbeat",
  "shortnessOfBreath",
  "troubleConcentrating",
  "lowAppetite",
];

const INITIAL_ITEM_NAMES = {
  symptom: [...BUILT_IN_SYMPTOMS, "dizziness", "sweating", "trembling", "chestTightness"],
  trigger: ["work", "conflict", "family", "money", "health", "crowds", "caffeine", "socialMedia"],
  strategy: ["walk", "breathing", "talking", "music", "writing", "exercise", "rest", "shower"],
};

// A symptom, trigger or coping strategy. It has a labelKey and an empty label until the user names or renames it.
export const listItemSchema = z
  .object({
    kind: z.enum(Object.keys(INITIAL_ITEM_NAMES)),
    labelKey: z.nullable(z.string()),
    label: z.union([z.literal(""), labelSchema]),
    builtIn: z.boolean(),
    archived: z.boolean(),
    sortOrder: z.int(),
  })
  .check(z.refine((item) => item.labelKey !== null || item.label !== "", { path: ["label"], error: "validation.labelRequired" }));

export const INITIAL_LIST_ITEMS = Object.entries(INITIAL_ITEM_NAMES).flatMap(([kind, names]) =>
  names.map((name, index) => ({
    id: `${kind}.${name}`,
    kind,
    labelKey: `listItems.${kind}.${name}`,
    label: "",
    builtIn: BUILT_IN_SYMPTOMS.includes(name),
    archived: false,
    sortOrder: index,
  })),
);

// Returns an unnamed item that sorts after items.
export function createListItem(kind, items) {
  const sortOrder = Math.max(-1, ...items.map((item) => item.sortOrder)) + 1;
  return { kind, labelKey: null, builtIn: false, archived: false, sortOrder };
}

// Validates a form with a label, and returns item with that label.
export function createLabelFormSchema(item) {
  const applyLabel = z.transform(({ label }) => ({ ...item, label, labelKey: null }));
  return z.pipe(z.object({ label: labelSchema }), applyLabel);
}

// items have display labels. Returns { label } with the normalised input, or the message { errorKey, errorValues } and any duplicateItem.
export function validateItemLabel(input, items) {
  const { data: label, error } = labelSchema.safeParse(input);
  if (error) {
    const errorValues = { maxLength: LABEL_MAX_LENGTH, characterCount: countCharacters(normalizeLabel(input)) };
    return { errorKey: error.issues[0].message, errorValues };
  }
  const duplicateItem = items.find((item) => isSameLabel(item.label, label));
  if (!duplicateItem) return { label };
  const errorKey = duplicateItem.archived ? "validation.labelArchived" : "validation.labelDuplicate";
  return { errorKey, errorValues: { label: duplicateItem.label }, duplicateItem };
}
