import LoadingPage from "@/components/LoadingPage";
import { useEditorSource } from "@/hooks/useEditorSource";
import ItemList from "./ItemList";

// Reopens the draft of a label in its list.
export default function ListItemEditorScreen({ route }) {
  const { id } = route.params;
  const source = useEditorSource("listItems", id);
  if (!source) return <LoadingPage />;

  // The unreadable draft of a new item has no kind, and can be cancelled from any list.
  const kind = source.record?.kind ?? source.draft?.formValues.kind ?? "trigger";
  return <ItemList kind={kind} initialEditedId={id} />;
}
