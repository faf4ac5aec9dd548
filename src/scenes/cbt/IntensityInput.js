import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import FieldError from "@/components/FieldError";
import SliderField from "@/components/SliderField";
import { INTENSITY_MAX } from "@/entities/ThoughtRecord";
import StepExample from "./StepExample";

const INTENSITY_INCREMENT = 5;

export default function IntensityInput({ control, step, example }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: step.name });
  return (
    <>
      <View className="gap-1.5">
        <SliderField
          label={t(`cbt.labels.${step.name}`)}
          value={field.value}
          onChange={field.onChange}
          max={INTENSITY_MAX}
          step={INTENSITY_INCREMENT}
          minLabel={t("cbt.intensityMin")}
          maxLabel={t("cbt.intensityMax")}
        />
        <FieldError message={fieldState.error && t(fieldState.error.message)} />
      </View>
      <StepExample text={example} />
    </>
  );
}
