import Trash from "lucide-react-native/icons/trash";
import { useTranslation } from "react-i18next";
import ActionButton from "./ActionButton";

// An unreadable record has its Delete button in EditorStatus instead.
export default function DeleteRecordButton({ editor, label }) {
  const { t } = useTranslation();
  if (!editor.isStored || editor.isUnreadable) return null;
  return <ActionButton variant="dangerLink" icon={Trash} label={label ?? t("common.delete")} onPress={editor.requestDelete} />;
}
