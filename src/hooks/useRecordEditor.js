import { zodResolver } from "@hookform/resolvers/zod";
import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useEffect, useEffectEvent, useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import { findFirstErrorKey } from "@/utils/formErrors";
import { showErrorMessage } from "@/utils/messages";
import { useDiaryMutation } from "./useDiaryMutation";
import { useDraftWriter } from "./useDraftWriter";

// The form, draft, save, delete and discard behaviour of every editor. source is the result of useEditorSource. The options are:
// - schema: validates the form values and returns the record's fields;
// - newValues: the fields of a record that is not stored yet;
// - toFormValues (optional): maps a record to form values of another shape;
// - onClose (optional): replaces navigation.goBack, and receives "save", "delete", "discard" or "cancel" (a discard without confirmation).
export function useRecordEditor(source, { schema, newValues, toFormValues = (values) => values, onClose }) {
  const { repositoryName, id, record, draft } = source;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const form = useForm({ resolver: zodResolver(schema), defaultValues: { ...toFormValues(record ?? newValues), ...draft?.formValues } });
  const draftWriter = useDraftWriter(form, source);
  const [confirmationType, setConfirmationType] = useState(null);
  const [completedAction, setCompletedAction] = useState(null);
  const unreadableFields = record?.unreadableFields ?? [];
  const hasUnsavedChanges = form.formState.isDirty || draft !== null;

  const mutation = useDiaryMutation(async (repositories, { action, values }) => {
    // Each action deletes the draft, and a later draft write would recreate it.
    draftWriter.suspendWrites();
    try {
      if (action === "save") await repositories[repositoryName].saveRecord({ ...values, id, unreadableFields });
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

  usePreventRemove(hasUnsavedChanges && completedAction === null, () => requestConfirmation("discard"));

  // Closing in an effect lets usePreventRemove release the screen first, and closes once after a double tap.
  const closeEditor = useEffectEvent((action) => (onClose ? onClose(action) : navigation.goBack()));
  useEffect(() => {
    if (completedAction) closeEditor(completedAction);
  }, [completedAction]);

  return {
    form,
    isStored: record !== null,
    isUnreadable: unreadableFields.length > 0,
    isDraftUnreadable: draft?.unreadableFields.length > 0,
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
