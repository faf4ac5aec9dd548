import { View } from "react-native";
import AppText from "./AppText";

// detail is a caption at the end of the row; children replace it with any element.
export default function SectionHeading({ title, detail, children }) {
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-3">
      <AppText variant="heading" role="heading" aria-level={2}>
        {title}
      </AppText>
      {Boolean(detail) && (
        <AppText variant="caption" color="muted">
          {detail}
        </AppText>
      )}
      {children}
    </View>
  );
}
