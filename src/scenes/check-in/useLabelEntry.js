import { useQueryClient } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { useServices } from "@/context/ServicesContext";
import { countEmotions, MAX_EMOTION_COUNT } from "@/entities/CheckIn";
import { createListItem, validateItemLabel } from "@/entities/ListItem";
import { listVisibleEmotionKeys } from "@/entities/MoodLevel";
import { useDiaryMutation } from "@/hooks/useDiaryMutation";
import { showErrorMessage } from "@/utils/messages";
import { isBlank, isSameLabel } from "@/utils/text";
import { SELECTION_FIELDS } from "./selectionFields";

// Adds a typed emotion, symptom, trigger or strategy to the check-in. A label that is already offered is selected instead of duplicated.
export function useLabelEntry(form, listItems) {
  const { t } = useTranslation();
  const { createId } = useServices();
  const listMutation = useDiaryMutation((repositories, writeItem) => writeItem(repositories.listItems));
  const queryClient = useQueryClient();

  function setFormValue(name, value) {
    form.setValue(name, value, { shouldDirty: true });
  }

  // Returns whether the write succeeded. A second press during the write is ignored, so it cannot create a duplicate item.
  async function writeListItem(writeItem) {
    if (queryClient.isMutating() > 0) return false;
    try {
      await listMutation.mutateAsync(writeItem);
      return true;
    } catch {
      // useDiaryMutation has shown the error.
      return false;
    }
  }

  function selectItem(kind, id) {
    const { name, includesId, toggleId } = SELECTION_FIELDS[kind];
    if (!includesId(form.getValues(name), id)) setFormValue(name, toggleId(form.getValues(name), id));
    setFormValue(`typedLabels.${kind}`, null);
  }

  function addEmotion(label) {
    const values = form.getValues();
    const emotionKey = listVisibleEmotionKeys(values).find((key) => isSameLabel(t(`emotions.${key}`), label));
    const isSelected = values.emotions.includes(emotionKey) || values.customEmotions.some((other) => isSameLabel(other, label));
    if (!isSelected) {
      if (countEmotions(values) >= MAX_EMOTION_COUNT) {
        showErrorMessage(t("validation.tooManyEmotions"));
        return false;
      }
      if (emotionKey) setFormValue("emotions", [...values.emotions, emotionKey]);
      else setFormValue("customEmotions", [...values.customEmotions, label]);
    }
    setFormValue("typedLabels.emotion", null);
    return true;
  }

  // label is valid and normalised. Returns whether it was added.
  async function addLabel(kind, label) {
    if (kind === "emotion") return addEmotion(label);
    const existingItem = listItems[kind].find((other) => isSameLabel(other.label, label));
    const item = existingItem ?? { ...createListItem(kind, listItems[kind]), id: createId(), label };
    const isStored = Boolean(existingItem) || (await writeListItem((repository) => repository.saveRecord(item)));
    if (isStored) selectItem(kind, item.id);
    return isStored;
  }

  async function restoreItem({ kind, id }) {
    if (await writeListItem((repository) => repository.setArchived(id, false))) selectItem(kind, id);
  }

  function listArchivedItems(kind) {
    return kind === "emotion" ? [] : listItems[kind].filter((item) => item.archived);
  }

  // Called before a save, so text left in an open field is not lost. Returns whether all of it was added.
  async function addTypedLabels() {
    for (const [kind, text] of Object.entries(form.getValues("typedLabels"))) {
      if (text === null || isBlank(text)) continue;
      const { label, errorKey, errorValues } = validateItemLabel(text, listArchivedItems(kind));
      if (errorKey) showErrorMessage(t(errorKey, errorValues));
      if (errorKey || !(await addLabel(kind, label))) return false;
    }
    return true;
  }

  return { addLabel, restoreItem, listArchivedItems, addTypedLabels };
}
