import { zodResolver } from "@hookform/resolvers/zod";
import { useNavigation } from "@react-navigation/native";
import { useEffect, useEffectEvent, useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import { closeScreen } from "@/utils/closeScreen";
import { findFirstErrorKey } from "@/utils/formErrors";
import { showErrorMessage } from "@/utils/messages";
import { isUnreadable } from "@/utils/records";
import { useDiaryMutation } from "./useDiaryMutation";
import { useDraftWriter } from "./useDraftWriter";
import { useLeaveConfirmation } from "./useLeaveConfirmation";

// The form, draft, save, delete and discard behaviour of every editor. source is the result of useEditorSource. The options are:
// - schema: validates the form values and returns the record's fields;
// - newValues: the fields of a record that is not stored yet;
// - isPrefilled (optional): newValues already has an answer, which a lock must not lose;
// - toFormValues (optional): maps a record to form values of another shape;
// - onClose (optional): replaces closeScreen, and receives "save", "delete", "discard" or "cancel" (a discard without confirmation).
export function useRecordEditor(source, { schema, newValues, isPrefilled = false, toFormValues = (values) => values, onClose }) {
  const { repositoryName, id, record, draft } = source;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const form = useForm({ resolver: zodResolver(schema), defaultValues: { ...toFormValues(record ?? newValues), ...draft?.formValues } });
  const { draftWriter, hasDraft } = useDraftWriter(form, source, isPrefilled);
  const [confirmationType, setConfirmationType] = useState(null);
  const [completedAction, setCompletedAction] = useState(null);
  const hasUnsavedChanges = (form.formState.isDirty || hasDraft) && completedAction === null;

  const mutation = useDiaryMutation(async (repositories, { action, values }) => {
    // Each action deletes the draft, and a later draft write would recreate it.
    draftWriter.suspendWrites();
    try {
      if (action === "save") await repositories[repositoryName].saveRecord({ ...values, id, unreadableFields: record?.unreadableFields });
      if (action === "delete") await repositories[repositoryName].deleteRecord(id);
      if (action === "discard" || action === "cancel") await repositories.drafts.deleteRecord(id);
    } catch (error) {
      draftWriter.resumeWrites();
      throw error;
    }
    setCompletedAction(action);
  });

  function requestConfirmation(type) {
    Keyboard.dismiss();
    setConfirmationType(type);
  }

  function confirmAction() {
    setConfirmationType(null);
    mutation.mutate({ action: confirmationType });
  }

  useLeaveConfirmation(hasUnsavedChanges, () => requestConfirmation("discard"));

  // Closing in an effect lets useLeaveConfirmation release the screen first, and closes once after a double tap.
  const closeEditor = useEffectEvent((action) => (onClose ? onClose(action) : closeScreen(navigation)));
  useEffect(() => {
    if (completedAction) closeEditor(completedAction);
  }, [completedAction]);

  return {
    form,
    isStored: record !== null,
    isUnreadable: isUnreadable(record),
    isDraftUnreadable: isUnreadable(draft),
    confirmation: confirmationType && { type: confirmationType, onConfirm: confirmAction, onCancel: () => setConfirmationType(null) },
    requestDelete: () => requestConfirmation("delete"),
    requestDiscard: () => requestConfirmation("discard"),
    cancelEditing: () => mutation.mutate({ action: "cancel" }),
    saveRecord: form.handleSubmit(
      (values) => mutation.mutate({ action: "save", values }),
      (errors) => showErrorMessage(t(findFirstErrorKey(errors))),
    ),
  };
}
