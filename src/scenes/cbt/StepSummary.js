import { useTranslation } from "react-i18next";
import { View } from "react-native";
import AppText from "@/components/AppText";
import EditButton from "@/components/EditButton";
import Panel from "@/components/Panel";
import { joinDetails } from "@/utils/text";
import CaptionedText from "./CaptionedText";

function StepAnswers({ record, step }) {
  const { t } = useTranslation();
  if (step.inputType === "distortions") {
    const selectedKeys = step.distortionKeys.filter((key) => record.distortions.includes(key));
    return <CaptionedText text={joinDetails(selectedKeys.map((key) => t(`distortions.${key}.name`)))} />;
  }
  const hasCaptions = step.fieldNames.length > 1;
  return step.fieldNames.map((name) => <CaptionedText key={name} caption={hasCaptions && t(`cbt.labels.${name}`)} text={record[name]} />);
}

export default function StepSummary({ record, step, onEditStep }) {
  const { t } = useTranslation();
  const label = t(`cbt.labels.${step.name}`);
  return (
    <Panel role="group" aria-label={label}>
      <View className="-mb-2.5 -mt-2 flex-row items-center gap-3">
        <AppText variant="heading" role="heading" aria-level={2} className="flex-1">
          {label}
        </AppText>
        <EditButton fieldLabel={label} onPress={() => onEditStep(step)} />
      </View>
      <StepAnswers record={record} step={step} />
    </Panel>
  );
}
