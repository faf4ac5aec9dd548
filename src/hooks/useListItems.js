import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { isUnreadable } from "@/utils/records";
import { useDiaryQuery } from "./useDiaryQuery";

function groupItemsByKind(items, t) {
  const itemsByKind = { symptom: [], trigger: [], strategy: [] };
  for (const item of items) {
    const labelKey = isUnreadable(item) ? "editor.unreadable" : item.labelKey;
    itemsByKind[item.kind].push({ ...item, label: labelKey ? t(labelKey) : item.label });
  }
  return itemsByKind;
}

// Returns { symptom, trigger, strategy }, or undefined while loading. Each list is ordered, includes archived items and has display labels.
export function useListItems() {
  const { t } = useTranslation();
  // The labels are few and most screens need them, so they stay cached until the diary locks.
  const items = useDiaryQuery(["listItems"], (repositories) => repositories.listItems.listAllItems(), { gcTime: Infinity });
  return useMemo(() => items && groupItemsByKind(items, t), [items, t]);
}
