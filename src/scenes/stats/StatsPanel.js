import { View } from "react-native";
import AppText from "@/components/AppText";
import Panel from "@/components/Panel";
import SectionHeading from "@/components/SectionHeading";

// detail is an element at the end of the heading row.
export default function StatsPanel({ title, detail, caption, children }) {
  return (
    <Panel role="group" aria-label={title}>
      <View>
        <SectionHeading title={title}>{detail}</SectionHeading>
        {Boolean(caption) && (
          <AppText variant="caption" color="muted">
            {caption}
          </AppText>
        )}
      </View>
      {children}
    </Panel>
  );
}
