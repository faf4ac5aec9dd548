import { useTranslation } from "react-i18next";
import EditorStatus from "@/components/EditorStatus";
import StepPage from "@/components/StepPage";
import { createThoughtRecordFormSchema } from "@/entities/ThoughtRecord";
import { useRecordEditor } from "@/hooks/useRecordEditor";
import { STEPS_BY_KIND } from "./exerciseSteps";
import StepContent from "./StepContent";
import SummaryPage from "./SummaryPage";
import { useExerciseFlow } from "./useExerciseFlow";

export default function ThoughtRecordForm({ source, newValues }) {
  const { t } = useTranslation();
  const editor = useRecordEditor(source, {
    schema: createThoughtRecordFormSchema(source.record?.unreadableFields),
    newValues,
    toFormValues: (record) => ({ ...record, stepIndex: source.record ? STEPS_BY_KIND[record.kind].length : 0 }),
  });
  const kind = editor.form.getValues("kind");
  const steps = STEPS_BY_KIND[kind];
  const flow = useExerciseFlow(editor, steps);
  if (flow.isSummary) return <SummaryPage editor={editor} steps={steps} onEditStep={flow.editStep} />;

  return (
    <StepPage
      title={t(`exercises.${kind}`)}
      stepIndex={flow.stepIndex}
      stepCount={steps.length}
      onBack={flow.showPreviousStep}
      onNext={flow.completeStep}
      nextLabel={t(flow.isReviewing ? "common.done" : "common.next")}
    >
      <EditorStatus editor={editor} />
      <StepContent form={editor.form} step={steps[flow.stepIndex]} />
    </StepPage>
  );
}
