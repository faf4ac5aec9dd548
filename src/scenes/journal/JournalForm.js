import { useTranslation } from "react-i18next";
import ActionButton from "@/components/ActionButton";
import DeleteRecordButton from "@/components/DeleteRecordButton";
import EditorStatus from "@/components/EditorStatus";
import FormTextField from "@/components/FormTextField";
import Page from "@/components/Page";
import TitleBanner from "@/components/TitleBanner";
import { useToday } from "@/context/TodayContext";
import { BODY_MAX_LENGTH, journalEntrySchema, TITLE_MAX_LENGTH } from "@/entities/JournalEntry";
import { useFormatRecordDate } from "@/hooks/useFormatRecordDate";
import { useRecordEditor } from "@/hooks/useRecordEditor";

export default function JournalForm({ source }) {
  const { t } = useTranslation();
  const today = useToday();
  const formatRecordDate = useFormatRecordDate();
  const editor = useRecordEditor(source, { schema: journalEntrySchema, newValues: { date: today, title: "", body: "" } });
  const { control, getValues, setFocus } = editor.form;

  return (
    <Page
      header={<TitleBanner title={t("journal.editorTitle")} subtitle={formatRecordDate(getValues("date"))} />}
      footer={<ActionButton label={t("common.save")} onPress={editor.saveRecord} />}
    >
      <EditorStatus editor={editor} />
      <FormTextField
        control={control}
        name="title"
        label={t("journal.title")}
        placeholder={t("common.optional")}
        maxLength={TITLE_MAX_LENGTH}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus("body")}
      />
      <FormTextField
        control={control}
        name="body"
        size="page"
        label={t("journal.body")}
        placeholder={t("journal.bodyPlaceholder")}
        maxLength={BODY_MAX_LENGTH}
      />
      <DeleteRecordButton editor={editor} />
    </Page>
  );
}
