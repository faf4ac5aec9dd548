import { countEmotions, OPTIONAL_SECTIONS } from "@/entities/CheckIn";

// A hidden section is still shown when checkIn has an answer in it.
export function listVisibleSections(checkIn, hiddenSections) {
  const isAnswered = {
    emotions: countEmotions(checkIn) > 0,
    anxiety: checkIn.anxiety !== null,
    symptoms: checkIn.symptomIds.length > 0,
    triggers: checkIn.triggerIds.length > 0,
    coping: checkIn.coping.length > 0,
    sleep: checkIn.sleepHours !== null,
    energy: checkIn.energy !== null,
    medication: checkIn.medication !== null,
    note: checkIn.note !== "",
  };
  return OPTIONAL_SECTIONS.filter((name) => isAnswered[name] || !hiddenSections.includes(name));
}
