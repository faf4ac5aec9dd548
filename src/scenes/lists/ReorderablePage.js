import { useRef, useState } from "react";
import { Gesture } from "react-native-gesture-handler";
import ReorderableList from "react-native-reorderable-list";
import Column from "@/components/Column";
import PageFrame from "@/components/PageFrame";

const DRAG_ACTIVATION_DISTANCE = 4;

// A ListPage whose rows can be dragged. When totalItemCount grows, it scrolls to the end, where the new item is.
export default function ReorderablePage({ header, footer, items, totalItemCount, renderItem, onMove, listFooter, children }) {
  const listRef = useRef(null);
  const previousItemCountRef = useRef(totalItemCount);
  // A vertical-only pan leaves horizontal swipes to the stack's back gesture.
  const [panGesture] = useState(() => Gesture.Pan().activeOffsetY([-DRAG_ACTIVATION_DISTANCE, DRAG_ACTIVATION_DISTANCE]));

  function handleContentSizeChange(_width, contentHeight) {
    if (totalItemCount > previousItemCountRef.current) listRef.current.scrollToOffset({ offset: contentHeight });
    previousItemCountRef.current = totalItemCount;
  }

  return (
    <PageFrame
      header={header}
      footer={footer}
      renderScrollView={(scrollingHeader) => (
        <ReorderableList
          ref={listRef}
          data={items}
          keyExtractor={(item) => item.id}
          renderItem={({ item }) => <Column className="pb-2.5">{renderItem(item)}</Column>}
          // A drag needs the measured offset of every row.
          initialNumToRender={totalItemCount}
          panGesture={panGesture}
          onReorder={({ from, to }) => onMove(from, to)}
          onContentSizeChange={handleContentSizeChange}
          keyboardShouldPersistTaps="handled"
          ListHeaderComponent={
            <>
              {scrollingHeader}
              <Column className="pb-4 pt-5">{children}</Column>
            </>
          }
          ListFooterComponent={<Column className="pb-6 pt-2">{listFooter}</Column>}
        />
      )}
    />
  );
}
