import { useTranslation } from "react-i18next";
import ActionButton from "@/components/ActionButton";
import DeleteRecordButton from "@/components/DeleteRecordButton";
import EditorStatus from "@/components/EditorStatus";
import Page from "@/components/Page";
import TitleBanner from "@/components/TitleBanner";
import { useFormatRecordDate } from "@/hooks/useFormatRecordDate";
import GratitudeFields from "./GratitudeFields";
import { useGratitudeEditor } from "./useGratitudeEditor";

export default function GratitudeForm({ source }) {
  const { t } = useTranslation();
  const formatRecordDate = useFormatRecordDate();
  const editor = useGratitudeEditor(source);
  return (
    <Page
      header={<TitleBanner title={t("gratitude.editorTitle")} subtitle={formatRecordDate(editor.form.getValues("date"))} />}
      footer={<ActionButton label={t("common.save")} onPress={editor.saveRecord} />}
    >
      <EditorStatus editor={editor} />
      <GratitudeFields form={editor.form} canShuffle={!editor.isStored} />
      <DeleteRecordButton editor={editor} />
    </Page>
  );
}
