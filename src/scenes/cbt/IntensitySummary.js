import { useTranslation } from "react-i18next";
import { View } from "react-native";
import AppText from "@/components/AppText";
import EditButton from "@/components/EditButton";
import MetricRow from "@/components/MetricRow";
import Panel from "@/components/Panel";
import { INTENSITY_MAX } from "@/entities/ThoughtRecord";
import { formatSignedInteger } from "@/utils/formats";

const BAR_COLORS = { intensityBefore: "anxiety", intensityAfter: "tide" };

function IntensityChange({ change }) {
  const { t } = useTranslation();
  const hasDecreased = change < 0;
  return (
    <View className="items-center">
      <AppText variant="display" color={hasDecreased ? "tide" : "ink"}>
        {formatSignedInteger(change)}
      </AppText>
      <AppText color="muted" className="text-center">
        {t(hasDecreased ? "cbt.intensityDecreased" : "cbt.intensityNotDecreased")}
      </AppText>
    </View>
  );
}

// steps are the two intensity steps.
export default function IntensitySummary({ record, steps, onEditStep }) {
  const { t } = useTranslation();
  return (
    <Panel>
      {record.intensityAfter !== null && <IntensityChange change={record.intensityAfter - record.intensityBefore} />}
      {steps.map((step) => {
        const intensity = record[step.name];
        const label = t(`cbt.labels.${step.name}`);
        return (
          <View key={step.name} className="flex-row items-center gap-3">
            <View className="flex-1">
              <MetricRow
                label={label}
                detail={intensity === null && t("common.notSet")}
                value={intensity?.toString()}
                fraction={(intensity ?? 0) / INTENSITY_MAX}
                color={BAR_COLORS[step.name]}
              />
            </View>
            <EditButton fieldLabel={label} onPress={() => onEditStep(step)} />
          </View>
        );
      })}
    </Panel>
  );
}
