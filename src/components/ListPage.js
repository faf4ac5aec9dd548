import { FlatList } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import Column from "./Column";
import PageFrame from "./PageFrame";

// A Page with a virtualised list: children precede the records and listFooter follows them.
// initialRecordCount is the number of records that fill the first screen.
export default function ListPage({ header, footer, records, initialRecordCount = 8, renderRecord, onEndReached, listFooter, children }) {
  return (
    <PageFrame
      header={header}
      footer={footer}
      renderScrollView={(scrollingHeader, scrollViewProps) => (
        <FlatList
          data={records}
          initialNumToRender={initialRecordCount}
          keyExtractor={(record) => record.id}
          renderItem={({ item }) => <Column className="pb-2.5">{renderRecord(item)}</Column>}
          renderScrollComponent={(listProps) => <KeyboardAwareScrollView {...listProps} {...scrollViewProps} />}
          // Clipping would detach a focused input in the list header on Android.
          removeClippedSubviews={false}
          onEndReached={onEndReached}
          onEndReachedThreshold={0.5}
          ListHeaderComponent={
            <>
              {scrollingHeader}
              <Column className={`gap-4 pt-5 ${children ? "pb-3" : ""}`}>{children}</Column>
            </>
          }
          ListFooterComponent={<Column className="pb-6">{listFooter}</Column>}
        />
      )}
    />
  );
}
