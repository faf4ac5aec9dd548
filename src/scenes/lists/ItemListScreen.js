import { useTranslation } from "react-i18next";
import LoadingPage from "@/components/LoadingPage";
import { useListItems } from "@/hooks/useListItems";
import ItemListPage from "./ItemListPage";

const TITLE_KEYS = { symptom: "sections.symptoms", trigger: "sections.triggers" };

export default function ItemListScreen({ route }) {
  const { kind } = route.params;
  const { t } = useTranslation();
  const listItems = useListItems();
  const title = t(TITLE_KEYS[kind]);
  if (!listItems) return <LoadingPage title={title} />;
  return <ItemListPage kind={kind} title={title} storedItems={listItems[kind]} />;
}
