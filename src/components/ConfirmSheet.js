import { useTranslation } from "react-i18next";
import ActionButton from "./ActionButton";
import AppText from "./AppText";
import Sheet from "./Sheet";

// Confirms a destructive action.
export default function ConfirmSheet({ title, message, confirmLabel, cancelLabel, onConfirm, onCancel }) {
  const { t } = useTranslation();
  return (
    <Sheet title={title} onClose={onCancel}>
      <AppText color="muted">{message}</AppText>
      <ActionButton variant="danger" label={confirmLabel} onPress={onConfirm} />
      <ActionButton label={cancelLabel ?? t("common.cancel")} onPress={onCancel} />
    </Sheet>
  );
}
