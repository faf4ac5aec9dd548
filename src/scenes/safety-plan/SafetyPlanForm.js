import { useTranslation } from "react-i18next";
import ActionButton from "@/components/ActionButton";
import EditorStatus from "@/components/EditorStatus";
import Page from "@/components/Page";
import TitleBanner from "@/components/TitleBanner";
import { EMPTY_SAFETY_PLAN, safetyPlanSchema } from "@/entities/SafetyPlan";
import { useRecordEditor } from "@/hooks/useRecordEditor";
import { findLastEditedIndex, PLAN_SECTIONS, toFormValues } from "./planSections";
import PlanSteps from "./PlanSteps";
import SectionFields from "./SectionFields";

// Edits the section named sectionName or, without one, every section step by step.
export default function SafetyPlanForm({ source, sectionName }) {
  const { t } = useTranslation();
  const editor = useRecordEditor(source, { schema: safetyPlanSchema, newValues: EMPTY_SAFETY_PLAN, toFormValues });
  if (!sectionName) {
    return <PlanSteps editor={editor} initialStepIndex={findLastEditedIndex(source.record ?? EMPTY_SAFETY_PLAN, editor.form.getValues())} />;
  }

  const sectionIndex = PLAN_SECTIONS.findIndex(({ name }) => name === sectionName);
  // A draft can have changes in any section, so all of them must be reachable before Save or Discard.
  if (source.draft) return <PlanSteps editor={editor} initialStepIndex={sectionIndex} />;

  return (
    <Page header={<TitleBanner title={t("titles.safetyPlan")} />} footer={<ActionButton label={t("common.save")} onPress={editor.saveRecord} />}>
      <EditorStatus editor={editor} deleteLabel={t("safetyPlan.delete")} />
      <SectionFields control={editor.form.control} section={PLAN_SECTIONS[sectionIndex]} />
    </Page>
  );
}
