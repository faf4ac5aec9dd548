import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { useTranslation } from "react-i18next";
import ActionButton from "./ActionButton";
import EditorConfirmation from "./EditorConfirmation";
import Notice from "./Notice";

// The unreadable-entry notice and the confirmation sheets of an editor. editor is the result of useRecordEditor.
// deleteLabel replaces "Delete" in an editor that shows only part of its record.
export default function EditorStatus({ editor, deleteLabel }) {
  const { t } = useTranslation();
  const deleteButtonLabel = deleteLabel ?? t("common.delete");
  return (
    <>
      {editor.isUnreadable && (
        <Notice icon={TriangleAlert} color="danger" title={t("editor.unreadable")} message={t("editor.unreadableRecord")}>
          <ActionButton variant="dangerLink" label={deleteButtonLabel} onPress={editor.requestDelete} />
        </Notice>
      )}
      {editor.isDraftUnreadable && (
        <Notice icon={TriangleAlert} color="danger" title={t("editor.unreadable")} message={t("editor.unreadableDraft")}>
          <ActionButton variant="dangerLink" label={t("editor.deleteDraft")} onPress={editor.requestDiscard} />
        </Notice>
      )}
      <EditorConfirmation editor={editor} deleteLabel={deleteButtonLabel} />
    </>
  );
}
