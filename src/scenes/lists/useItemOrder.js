import { useState } from "react";
import { reorderItems } from "react-native-reorderable-list";
import { useDiaryMutation } from "@/hooks/useDiaryMutation";
import { sortByIds } from "./sortByIds";

// A move is applied optimistically, so a dropped row does not jump back during the write. A failed write restores the stored order.
export function useItemOrder(storedItems, { onMoveError }) {
  const [optimisticIds, setOptimisticIds] = useState([]);
  const mutation = useDiaryMutation(({ listItems }, orderedIds) => listItems.reorderItems(orderedIds));
  const items = sortByIds(storedItems, optimisticIds);
  const activeItems = items.filter((item) => !item.archived);

  function handleError() {
    setOptimisticIds([]);
    onMoveError();
  }

  // fromIndex and toIndex are indexes in activeItems.
  function moveItem(fromIndex, toIndex) {
    const orderedIds = reorderItems(items, items.indexOf(activeItems[fromIndex]), items.indexOf(activeItems[toIndex])).map((item) => item.id);
    setOptimisticIds(orderedIds);
    mutation.mutate(orderedIds, { onError: handleError });
  }

  return { activeItems, archivedItems: items.filter((item) => item.archived), moveItem };
}
