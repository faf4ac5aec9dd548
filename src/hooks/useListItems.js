import { useTranslation } from "react-i18next";
import { useDiaryQuery } from "./useDiaryQuery";

// Returns { symptom, trigger, strategy }, or undefined while loading. Each list is ordered, includes archived items and has display labels.
export function useListItems() {
  const { t } = useTranslation();
  const items = useDiaryQuery(["listItems"], (repositories) => repositories.listItems.listAllItems());
  if (!items) return undefined;

  const itemsByKind = { symptom: [], trigger: [], strategy: [] };
  for (const item of items) {
    const labelKey = item.unreadableFields.length > 0 ? "editor.unreadable" : item.labelKey;
    itemsByKind[item.kind].push({ ...item, label: labelKey ? t(labelKey) : item.label });
  }
  return itemsByKind;
}
