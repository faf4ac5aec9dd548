import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import ActionButton from "@/components/ActionButton";
import AppText from "@/components/AppText";
import DeleteRecordButton from "@/components/DeleteRecordButton";
import EditorStatus from "@/components/EditorStatus";
import StepPage from "@/components/StepPage";
import { PLAN_SECTIONS } from "./planSections";
import SectionFields from "./SectionFields";

// editor is the result of useRecordEditor.
export default function PlanSteps({ editor, initialStepIndex }) {
  const { t } = useTranslation();
  const [stepIndex, setStepIndex] = useState(initialStepIndex);
  const section = PLAN_SECTIONS[stepIndex];
  const isLastStep = stepIndex === PLAN_SECTIONS.length - 1;

  async function savePlan() {
    await editor.saveRecord();
    const invalidIndex = PLAN_SECTIONS.findIndex(({ name }) => editor.form.getFieldState(name).invalid);
    if (invalidIndex !== -1) setStepIndex(invalidIndex);
  }

  return (
    <StepPage
      title={t("titles.safetyPlan")}
      stepIndex={stepIndex}
      stepCount={PLAN_SECTIONS.length}
      nextLabel={t(isLastStep ? "common.save" : "common.next")}
      onBack={() => setStepIndex(stepIndex - 1)}
      onNext={isLastStep ? savePlan : () => setStepIndex(stepIndex + 1)}
    >
      <EditorStatus editor={editor} deleteLabel={t("safetyPlan.delete")} />
      <SectionFields key={section.name} control={editor.form.control} section={section} />
      {!isLastStep && (
        <View>
          <AppText variant="caption" color="muted" className="text-center">
            {t("safetyPlan.skipHint")}
          </AppText>
          <ActionButton variant="link" label={t("safetyPlan.saveAndClose")} onPress={savePlan} />
        </View>
      )}
      <View className="grow justify-end">
        <DeleteRecordButton editor={editor} label={t("safetyPlan.delete")} />
      </View>
    </StepPage>
  );
}
