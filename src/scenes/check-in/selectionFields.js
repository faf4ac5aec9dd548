import { toggleValue } from "@/utils/arrays";

const ID_ARRAY_FIELD = { includesId: (ids, id) => ids.includes(id), toggleId: toggleValue };

function includesStrategy(coping, strategyId) {
  return coping.some((use) => use.strategyId === strategyId);
}

// A strategy starts unrated, because a default rating would bias its average.
function toggleStrategy(coping, strategyId) {
  return includesStrategy(coping, strategyId) ? coping.filter((use) => use.strategyId !== strategyId) : [...coping, { strategyId, rating: null }];
}

// The check-in field that holds the selection of each list kind.
export const SELECTION_FIELDS = {
  symptom: { name: "symptomIds", ...ID_ARRAY_FIELD },
  trigger: { name: "triggerIds", ...ID_ARRAY_FIELD },
  strategy: { name: "coping", includesId: includesStrategy, toggleId: toggleStrategy },
};
