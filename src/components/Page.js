import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import Column from "./Column";
import PageFrame from "./PageFrame";

const CONTENT_CONTAINER_STYLE = { flexGrow: 1 };

// A change of scrollKey remounts the content at the top.
export default function Page({ header, footer, scrollKey, children }) {
  return (
    <PageFrame
      header={header}
      footer={footer}
      renderScrollView={(scrollingHeader, scrollViewProps) => (
        <KeyboardAwareScrollView key={scrollKey} contentContainerStyle={CONTENT_CONTAINER_STYLE} {...scrollViewProps}>
          {scrollingHeader}
          <Column className="grow gap-4 pb-6 pt-5">{children}</Column>
        </KeyboardAwareScrollView>
      )}
    />
  );
}
