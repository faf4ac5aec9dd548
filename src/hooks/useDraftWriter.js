import { useQueryClient } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { useServices } from "@/context/ServicesContext";
import { useAppStateChange } from "@/context/useAppStateChange";
import { showErrorMessage } from "@/utils/messages";
import { createThrottledWriter } from "@/utils/throttledWriter";

// Leaves time for the write to complete within 2 s of the first unsaved change.
const DRAFT_INTERVAL_MS = 1_800;

// Stores the form's values as a draft while they change, when the app leaves the foreground and when the editor unmounts.
export function useDraftWriter(form, { repositoryName, id, draft }, isPrefilled) {
  const { t } = useTranslation();
  const { drafts } = useServices().repositories;
  const queryClient = useQueryClient();

  const [hasDraft, setHasDraft] = useState(draft !== null);
  const [draftWriter] = useState(() =>
    createThrottledWriter({
      intervalMs: DRAFT_INTERVAL_MS,
      // An editor whose changes were all undone has no draft.
      writeValue: ({ isDirty }) =>
        isDirty || draft ? drafts.saveRecord({ id, repositoryName, formValues: form.getValues() }) : drafts.deleteRecord(id),
      onError: () => showErrorMessage(t("editor.draftFailed")),
    }),
  );

  useEffect(() => {
    const unsubscribe = form.subscribe({ formState: { values: true, isDirty: true }, callback: draftWriter.scheduleWrite });
    return () => {
      unsubscribe();
      draftWriter.flushWrite();
      queryClient.invalidateQueries({ queryKey: ["drafts"] });
    };
  }, [form, draftWriter, queryClient]);

  useAppStateChange(() => {
    // A prefilled answer leaves the form clean, so it has no scheduled write.
    if (isPrefilled) {
      draftWriter.scheduleWrite({ isDirty: true });
      setHasDraft(true);
    }
    draftWriter.flushWrite();
  });

  return { draftWriter, hasDraft };
}
