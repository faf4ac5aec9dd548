import { Controller } from "react-hook-form";
import { useTranslation } from "react-i18next";
import ActionButton from "@/components/ActionButton";
import DeleteRecordButton from "@/components/DeleteRecordButton";
import EditorStatus from "@/components/EditorStatus";
import MoodField from "@/components/MoodField";
import Page from "@/components/Page";
import TitleBanner from "@/components/TitleBanner";
import { checkInSchema } from "@/entities/CheckIn";
import { useRecordEditor } from "@/hooks/useRecordEditor";
import DateField from "./DateField";
import OptionalSections from "./OptionalSections";
import { useLabelEntry } from "./useLabelEntry";

// typedLabels holds the text of each open "add" field, so the draft keeps it too. null is a closed field.
function toFormValues(checkIn) {
  return { ...checkIn, quick: false, typedLabels: { emotion: null, symptom: null, trigger: null, strategy: null } };
}

export default function CheckInForm({ source, newValues, listItems }) {
  const { t } = useTranslation();
  const editor = useRecordEditor(source, { schema: checkInSchema, newValues, isPrefilled: newValues.mood !== null, toFormValues });
  const { addTypedLabels } = useLabelEntry(editor.form, listItems);
  const { control } = editor.form;

  async function saveCheckIn() {
    if (await addTypedLabels()) await editor.saveRecord();
  }

  return (
    <Page
      header={
        <TitleBanner title={t("titles.checkIn")}>
          <DateField control={control} />
        </TitleBanner>
      }
      footer={<ActionButton label={t("common.save")} onPress={saveCheckIn} />}
    >
      <EditorStatus editor={editor} />
      <Controller
        control={control}
        name="mood"
        render={({ field, fieldState }) => (
          <MoodField value={field.value} onChange={field.onChange} errorMessage={fieldState.error && t(fieldState.error.message)} />
        )}
      />
      <OptionalSections form={editor.form} listItems={listItems} />
      <DeleteRecordButton editor={editor} />
    </Page>
  );
}
