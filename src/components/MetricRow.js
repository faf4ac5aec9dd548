import { View } from "react-native";
import AppText from "./AppText";
import ProgressBar from "./ProgressBar";

// A label with its detail and value, read as one item. fraction (0 to 1) adds a bar.
export default function MetricRow({ label, detail, value, fraction, color }) {
  return (
    <View accessible role="group" aria-label={[label, detail, value].filter(Boolean).join(", ")} className="gap-1">
      <View className="flex-row flex-wrap items-baseline gap-x-1.5">
        <AppText variant="bodyStrong">{label}</AppText>
        {Boolean(detail) && (
          <AppText variant="caption" color="muted">
            {detail}
          </AppText>
        )}
        {Boolean(value) && (
          <AppText variant="bodyStrong" className="ml-auto pl-1.5">
            {value}
          </AppText>
        )}
      </View>
      {fraction !== undefined && <ProgressBar fraction={fraction} color={color} />}
    </View>
  );
}
