import { View } from "react-native";
import { joinAccessibleName } from "@/utils/text";
import AppText from "./AppText";
import ProgressBar from "./ProgressBar";

// A label with its detail and value, read as one item. fraction (0 to 1) adds a bar.
export default function MetricRow({ label, detail, value, fraction, color }) {
  return (
    <View accessible role="group" aria-label={joinAccessibleName([label, detail, value])} className="gap-1">
      <View className="flex-row flex-wrap items-start justify-end gap-x-3">
        <View className="min-w-40 flex-1 flex-row flex-wrap items-baseline gap-x-1.5">
          <AppText variant="bodyStrong">{label}</AppText>
          {Boolean(detail) && (
            <AppText variant="caption" color="muted">
              {detail}
            </AppText>
          )}
        </View>
        {Boolean(value) && <AppText variant="bodyStrong">{value}</AppText>}
      </View>
      {fraction !== undefined && <ProgressBar fraction={fraction} color={color} />}
    </View>
  );
}
