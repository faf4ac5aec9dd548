import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import ConfirmSheet from "@/components/ConfirmSheet";
import LabelForm from "@/components/LabelForm";
import { useDiaryMutation } from "@/hooks/useDiaryMutation";
import { normalizeLabel } from "@/utils/text";
import { isUnreadable } from "./items";

// Renames the item with this id, or adds it when items has none. The fixed id makes a repeated submit idempotent.
export default function ItemLabelEditor({ id, kind, items, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const item = items.find((candidate) => candidate.id === id);
  const initialLabel = item && !isUnreadable(item) ? item.label : "";
  const [typedLabel, setTypedLabel] = useState(initialLabel);
  const [blockedAction, setBlockedAction] = useState(null);
  const saveMutation = useDiaryMutation(({ listItems }, label) =>
    item ? listItems.renameItem(item, label) : listItems.appendItem({ id, kind, label }),
  );
  const restoreMutation = useDiaryMutation(({ listItems }, archivedItem) => listItems.setArchived(archivedItem.id, false));
  const isDirty = normalizeLabel(typedLabel) !== normalizeLabel(initialLabel);

  usePreventRemove(isDirty, ({ data }) => {
    Keyboard.dismiss();
    setBlockedAction(data.action);
  });

  // Storing an unchanged label would stop an initial item from following the language.
  function submitLabel(label) {
    if (isDirty) saveMutation.mutate(label, { onSuccess: onClose });
    else onClose();
  }

  return (
    <>
      <LabelForm
        label={t(item ? "lists.newName" : `checkIn.newLabel.${kind}`)}
        submitLabel={t(item ? "common.save" : "common.add")}
        value={typedLabel}
        onChange={setTypedLabel}
        items={items.filter((other) => other.id !== id && !isUnreadable(other))}
        onSubmit={submitLabel}
        onRestore={(archivedItem) => restoreMutation.mutate(archivedItem, { onSuccess: onClose })}
        onCancel={onClose}
      />
      {blockedAction && (
        <ConfirmSheet
          title={t("editor.discard.title")}
          message={t("editor.discard.message")}
          confirmLabel={t("common.discard")}
          cancelLabel={t("editor.discard.cancel")}
          onConfirm={() => {
            setBlockedAction(null);
            navigation.dispatch(blockedAction);
          }}
          onCancel={() => setBlockedAction(null)}
        />
      )}
    </>
  );
}
