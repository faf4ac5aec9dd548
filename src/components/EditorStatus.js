import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { useTranslation } from "react-i18next";
import ActionButton from "./ActionButton";
import ConfirmSheet from "./ConfirmSheet";
import Notice from "./Notice";

// The unreadable-entry notice and the confirmation sheets of an editor. editor is the result of useRecordEditor.
// deleteLabel replaces "Delete" in an editor that shows only part of its record.
export default function EditorStatus({ editor, deleteLabel }) {
  const { t } = useTranslation();
  const { confirmation } = editor;
  const actionLabels = { delete: deleteLabel ?? t("common.delete"), discard: t("common.discard") };
  return (
    <>
      {editor.isUnreadable && (
        <Notice icon={TriangleAlert} color="danger" title={t("editor.unreadable")} message={t("editor.unreadableRecord")}>
          <ActionButton variant="dangerLink" label={actionLabels.delete} onPress={editor.requestDelete} />
        </Notice>
      )}
      {editor.isDraftUnreadable && (
        <Notice icon={TriangleAlert} color="danger" title={t("editor.unreadable")} message={t("editor.unreadableDraft")}>
          <ActionButton variant="dangerLink" label={t("editor.deleteDraft")} onPress={editor.requestDiscard} />
        </Notice>
      )}
      {confirmation && (
        <ConfirmSheet
          title={t(`editor.${confirmation.type}.title`)}
          message={t(`editor.${confirmation.type}.message`)}
          confirmLabel={actionLabels[confirmation.type]}
          cancelLabel={t(`editor.${confirmation.type}.cancel`)}
          onConfirm={confirmation.onConfirm}
          onCancel={confirmation.onCancel}
        />
      )}
    </>
  );
}
