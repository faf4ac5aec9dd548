import { useState } from "react";
import { useTranslation } from "react-i18next";
import ActionButton from "@/components/ActionButton";

const COLLAPSED_ITEM_COUNT = 5;

// renderItems receives the visible items.
export default function ExpandableList({ title, items, renderItems }) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  if (items.length <= COLLAPSED_ITEM_COUNT) return renderItems(items);

  const label = t(isExpanded ? "stats.showFewer" : "stats.showAll");
  return (
    <>
      {renderItems(isExpanded ? items : items.slice(0, COLLAPSED_ITEM_COUNT))}
      <ActionButton
        variant="link"
        label={label}
        accessibleLabel={`${label}, ${title}`}
        onPress={() => setIsExpanded(!isExpanded)}
        className="-mb-2 -mt-1"
      />
    </>
  );
}
