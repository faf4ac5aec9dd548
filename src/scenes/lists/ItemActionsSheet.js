import Archive from "lucide-react-native/icons/archive";
import ArchiveRestore from "lucide-react-native/icons/archive-restore";
import Pencil from "lucide-react-native/icons/pencil";
import Trash from "lucide-react-native/icons/trash";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import ActionButton from "@/components/ActionButton";
import AppText from "@/components/AppText";
import ConfirmActions from "@/components/ConfirmActions";
import Sheet from "@/components/Sheet";
import { useDiaryMutation } from "@/hooks/useDiaryMutation";
import { isUnreadable } from "@/utils/records";
import MoveButtons from "./MoveButtons";

// Every action but a move closes the sheet, so an item can be moved several times in a row.
export default function ItemActionsSheet({ item, activeItems, onMove, onRename, onClose }) {
  const { t } = useTranslation();
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const { mutate: toggleArchived } = useDiaryMutation(({ listItems }) => listItems.setArchived(item.id, !item.archived));
  const { mutate: deleteItem } = useDiaryMutation(({ listItems }) => listItems.deleteRecord(item.id));

  function runAction(action) {
    action();
    onClose();
  }

  // Both branches render the same Sheet, because iOS cannot present a Modal while another is being dismissed.
  if (isConfirmingDelete) {
    return (
      <Sheet title={t("editor.delete.title")} onClose={onClose}>
        <ConfirmActions
          message={t("lists.deleteWarning")}
          confirmLabel={t("common.delete")}
          onConfirm={() => runAction(deleteItem)}
          onCancel={onClose}
        />
      </Sheet>
    );
  }
  return (
    <Sheet title={item.label} onClose={onClose}>
      {isUnreadable(item) && <AppText>{t("lists.unreadable")}</AppText>}
      {!item.archived && <MoveButtons index={activeItems.indexOf(item)} itemCount={activeItems.length} onMove={onMove} />}
      {!item.builtIn && <ActionButton variant="secondary" icon={Pencil} label={t("lists.rename")} onPress={() => runAction(onRename)} />}
      <ActionButton
        variant="secondary"
        icon={item.archived ? ArchiveRestore : Archive}
        label={t(item.archived ? "common.restore" : "lists.archive")}
        onPress={() => runAction(toggleArchived)}
      />
      {isUnreadable(item) && <ActionButton variant="danger" icon={Trash} label={t("common.delete")} onPress={() => setIsConfirmingDelete(true)} />}
      {item.builtIn && (
        <AppText variant="caption" color="muted">
          {t("lists.builtIn")}
        </AppText>
      )}
      <ActionButton label={t("common.done")} onPress={onClose} />
    </Sheet>
  );
}
