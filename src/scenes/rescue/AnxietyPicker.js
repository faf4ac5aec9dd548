import { useTranslation } from "react-i18next";
import { View } from "react-native";
import AppText from "@/components/AppText";
import ClearButton from "@/components/ClearButton";
import NumberPicker from "@/components/NumberPicker";
import SectionHeading from "@/components/SectionHeading";
import { ANXIETY_MAX } from "@/entities/fields";

// value is null until a number is selected, and again after Clear. hint is shown beside the heading while it is null.
export default function AnxietyPicker({ label, hint, value, onChange }) {
  const { t } = useTranslation();
  return (
    <View className="-mt-2 gap-1">
      <SectionHeading title={label}>
        <View className="min-h-11 max-w-full justify-center">
          {value === null ? (
            <AppText variant="caption" color="muted">
              {hint}
            </AppText>
          ) : (
            <ClearButton fieldLabel={label} onPress={() => onChange(null)} />
          )}
        </View>
      </SectionHeading>
      <NumberPicker
        label={label}
        min={0}
        max={ANXIETY_MAX}
        color="anxiety"
        value={value}
        onChange={onChange}
        getOptionLabel={(option) => t("rescue.anxietyOption", { label, value: option })}
      />
      <View className="flex-row flex-wrap justify-between gap-x-3 pt-1">
        <AppText variant="caption" color="muted">
          {t("common.anxietyMin")}
        </AppText>
        <AppText variant="caption" color="muted">
          {t("common.anxietyMax")}
        </AppText>
      </View>
    </View>
  );
}
