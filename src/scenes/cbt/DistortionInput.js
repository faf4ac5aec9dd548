import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import ChoiceCard from "@/components/ChoiceCard";
import { toggleValue } from "@/utils/arrays";
import StepExample from "./StepExample";

export default function DistortionInput({ control, step, example }) {
  const { t } = useTranslation();
  const { field } = useController({ control, name: "distortions" });
  return (
    <>
      <StepExample text={example} />
      <View role="group" aria-label={t(`cbt.labels.${step.name}`)} className="gap-2.5">
        {step.distortionKeys.map((key) => (
          <ChoiceCard
            key={key}
            label={t(`distortions.${key}.name`)}
            description={t(`distortions.${key}.description`)}
            isChecked={field.value.includes(key)}
            onPress={() => field.onChange(toggleValue(field.value, key))}
          />
        ))}
      </View>
    </>
  );
}
