import { useTranslation } from "react-i18next";
import { View } from "react-native";
import AppText from "@/components/AppText";
import SectionHeading from "@/components/SectionHeading";
import AnswerQuote from "./AnswerQuote";
import ChallengeRecap from "./ChallengeRecap";
import DistortionInput from "./DistortionInput";
import EvidenceRecap from "./EvidenceRecap";
import IntensityInput from "./IntensityInput";
import TextInputs from "./TextInputs";

const INPUT_COMPONENTS = { text: TextInputs, intensity: IntensityInput, distortions: DistortionInput };

export default function StepContent({ form, step }) {
  const { t } = useTranslation();
  // A step shows only the answers of other steps, so it needs no subscription to the values.
  const record = form.getValues();
  const stringPrefix = `cbt.steps.${record.kind}.${step.name}`;
  const StepInput = INPUT_COMPONENTS[step.inputType];
  return (
    <>
      {step.quotedFieldName && <AnswerQuote text={record[step.quotedFieldName]} />}
      <View className="gap-1">
        <SectionHeading title={t(`${stringPrefix}.question`)} />
        <AppText color="muted">{t(`${stringPrefix}.hint`)}</AppText>
      </View>
      {step.recapType === "challenges" && <ChallengeRecap distortionKeys={record.distortions} />}
      {step.recapType === "evidence" && <EvidenceRecap record={record} />}
      <StepInput control={form.control} step={step} example={t(`${stringPrefix}.example`)} />
    </>
  );
}
