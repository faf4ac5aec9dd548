import { useTranslation } from "react-i18next";
import ActionButton from "./ActionButton";
import AppText from "./AppText";

// The content of a sheet that confirms a destructive action.
export default function ConfirmActions({ message, confirmLabel, cancelLabel, onConfirm, onCancel }) {
  const { t } = useTranslation();
  return (
    <>
      <AppText color="muted">{message}</AppText>
      <ActionButton variant="danger" label={confirmLabel} onPress={onConfirm} />
      <ActionButton label={cancelLabel ?? t("common.cancel")} onPress={onCancel} />
    </>
  );
}
