import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, View } from "react-native";
import ActionButton from "@/components/ActionButton";
import DeleteRecordButton from "@/components/DeleteRecordButton";
import EditorStatus from "@/components/EditorStatus";
import Page from "@/components/Page";
import TitleBanner from "@/components/TitleBanner";
import { useFormatRecordDate } from "@/hooks/useFormatRecordDate";
import { joinDetails } from "@/utils/text";
import IntensitySummary from "./IntensitySummary";
import StepSummary from "./StepSummary";

export default function SummaryPage({ editor, steps, onEditStep }) {
  const { t } = useTranslation();
  const formatRecordDate = useFormatRecordDate();
  const record = editor.form.getValues();
  const intensitySteps = steps.filter((step) => step.inputType === "intensity");
  const otherSteps = steps.filter((step) => step.inputType !== "intensity");
  const summaryLabel = t("cbt.summary");

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(summaryLabel);
  }, [summaryLabel]);

  return (
    <Page
      header={<TitleBanner title={t(`exercises.${record.kind}`)} subtitle={joinDetails([summaryLabel, formatRecordDate(record.date)])} />}
      footer={<ActionButton label={t("common.save")} onPress={editor.saveRecord} />}
    >
      <EditorStatus editor={editor} />
      <View className="gap-2.5">
        <IntensitySummary record={record} steps={intensitySteps} onEditStep={onEditStep} />
        {otherSteps.map((step) => (
          <StepSummary key={step.name} record={record} step={step} onEditStep={onEditStep} />
        ))}
      </View>
      <DeleteRecordButton editor={editor} />
    </Page>
  );
}
