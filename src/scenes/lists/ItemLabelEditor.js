import { useEditorSource } from "@/hooks/useEditorSource";
import ItemLabelForm from "./ItemLabelForm";

// Renames the item with this id, or adds it when there is none.
export default function ItemLabelEditor({ id, ...formProps }) {
  const source = useEditorSource("listItems", id);
  return source ? <ItemLabelForm source={source} {...formProps} /> : null;
}
