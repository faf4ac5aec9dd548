import { joinDetails } from "./text";

// Returns an empty string for a completed grounding session.
export function formatSessionProgress({ cycles, completed }, t) {
  return joinDetails([cycles > 0 && t("common.cycles", { count: cycles }), !completed && t("common.endedEarly")]);
}
