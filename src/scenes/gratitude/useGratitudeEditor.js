import { useToday } from "@/context/TodayContext";
import { gratitudeEntrySchema, MAX_ITEM_COUNT } from "@/entities/GratitudeEntry";
import { useRecordEditor } from "@/hooks/useRecordEditor";
import { getDailyPromptKey } from "./prompts";

// The form has a field for every possible item; the schema drops the blank ones.
function toFormValues(entry) {
  return { ...entry, items: Array.from({ length: MAX_ITEM_COUNT }, (_, index) => entry.items[index] ?? "") };
}

export function useGratitudeEditor(source, onClose) {
  const today = useToday();
  const newValues = { date: today, promptKey: getDailyPromptKey(today), items: [] };
  return useRecordEditor(source, { schema: gratitudeEntrySchema, newValues, toFormValues, onClose });
}
