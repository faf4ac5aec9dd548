import { useTranslation } from "react-i18next";
import { View } from "react-native";
import AppText from "./AppText";
import ClearButton from "./ClearButton";
import Panel from "./Panel";
import SectionHeading from "./SectionHeading";
import ValueSlider from "./ValueSlider";

// value is null until the slider is touched, and again after Clear.
export default function SliderField({ label, value, onChange, max, step = 1, color = "tide", minLabel, maxLabel, formatValue = String }) {
  const { t } = useTranslation();
  const valueText = value === null ? t("common.notSet") : formatValue(value);
  return (
    <Panel>
      <View className="-mt-2">
        <SectionHeading title={label}>
          <View className="min-h-11 max-w-full flex-row flex-wrap items-center gap-x-1.5">
            {value !== null && <ClearButton fieldLabel={label} onPress={() => onChange(null)} />}
            <View className="min-h-11 max-w-full justify-center">
              <AppText variant={value === null ? "caption" : "title"} color={value === null ? "muted" : color}>
                {valueText}
              </AppText>
            </View>
          </View>
        </SectionHeading>
        <ValueSlider label={label} value={value} valueText={valueText} max={max} step={step} color={color} onChange={onChange} />
        <View className="flex-row justify-between gap-3">
          <AppText variant="caption" color="muted" className="shrink">
            {minLabel}
          </AppText>
          <AppText variant="caption" color="muted" className="shrink text-right">
            {maxLabel}
          </AppText>
        </View>
      </View>
    </Panel>
  );
}
