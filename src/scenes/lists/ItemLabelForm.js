import { useNavigation } from "@react-navigation/native";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import EditorConfirmation from "@/components/EditorConfirmation";
import LabelForm from "@/components/LabelForm";
import { createLabelFormSchema, createListItem } from "@/entities/ListItem";
import { useDiaryMutation } from "@/hooks/useDiaryMutation";
import { useRecordEditor } from "@/hooks/useRecordEditor";
import { closeScreen } from "@/utils/closeScreen";
import { isUnreadable } from "@/utils/records";

export default function ItemLabelForm({ source, kind, items, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const storedItem = source.record && items.find((item) => item.id === source.id);
  const storedLabel = storedItem && !isUnreadable(storedItem) ? storedItem.label : "";
  const editor = useRecordEditor(source, {
    schema: createLabelFormSchema(storedItem ?? createListItem(kind, items)),
    toFormValues: () => ({ kind, label: storedLabel }),
    onClose: (action) => (action === "discard" ? closeScreen(navigation) : onClose()),
  });
  const restoration = useDiaryMutation(({ listItems }, archivedItem) => listItems.setArchived(archivedItem.id, false));
  const { value, onChange } = useController({ control: editor.form.control, name: "label" }).field;

  // Storing an unchanged label would stop an initial item from following the language.
  function submitLabel(label) {
    if (label === storedLabel) editor.cancelEditing();
    else editor.saveRecord();
  }

  return (
    <>
      <LabelForm
        label={t(editor.isStored ? "lists.newName" : `checkIn.newLabel.${kind}`)}
        submitLabel={t(editor.isStored ? "common.save" : "common.add")}
        value={value}
        onChange={onChange}
        items={items.filter((item) => item.id !== source.id && !isUnreadable(item))}
        onSubmit={submitLabel}
        onRestore={(archivedItem) => restoration.mutate(archivedItem, { onSuccess: editor.cancelEditing })}
        onCancel={editor.cancelEditing}
      />
      <EditorConfirmation editor={editor} />
    </>
  );
}
