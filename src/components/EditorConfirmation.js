import { useTranslation } from "react-i18next";
import ConfirmSheet from "./ConfirmSheet";

// The delete or discard sheet that editor, the result of useRecordEditor, has requested.
export default function EditorConfirmation({ editor, deleteLabel }) {
  const { t } = useTranslation();
  if (!editor.confirmation) return null;

  const { type, onConfirm, onCancel } = editor.confirmation;
  return (
    <ConfirmSheet
      title={t(`editor.${type}.title`)}
      message={t(`editor.${type}.message`)}
      confirmLabel={type === "delete" ? deleteLabel : t("common.discard")}
      cancelLabel={t(`editor.${type}.cancel`)}
      onConfirm={onConfirm}
      onCancel={onCancel}
    />
  );
}
