import { Controller } from "react-hook-form";
import { useTranslation } from "react-i18next";
import ActionButton from "@/components/ActionButton";
import ClearButton from "@/components/ClearButton";
import DeleteRecordButton from "@/components/DeleteRecordButton";
import EditorStatus from "@/components/EditorStatus";
import { EXERCISE_ICONS } from "@/components/exerciseIcons";
import MoodField from "@/components/MoodField";
import Notice from "@/components/Notice";
import Page from "@/components/Page";
import TitleBanner from "@/components/TitleBanner";
import { createRescueSession, rescueSessionSchema } from "@/entities/RescueSession";
import { useFormatRecordDate } from "@/hooks/useFormatRecordDate";
import { useRecordEditor } from "@/hooks/useRecordEditor";
import { formatTime } from "@/utils/formats";
import { formatSessionProgress } from "@/utils/sessionProgress";
import { joinDetails } from "@/utils/text";
import AnxietyPicker from "./AnxietyPicker";

const ANXIETY_FIELD_NAMES = ["anxietyBefore", "anxietyAfter"];

export default function RescueSessionForm({ source }) {
  const { t, i18n } = useTranslation();
  const formatRecordDate = useFormatRecordDate();
  const editor = useRecordEditor(source, { schema: rescueSessionSchema, newValues: createRescueSession({ id: source.id, kind: "breathing" }) });
  const { control, getValues } = editor.form;
  const { date, startedAt, kind, cycles, completed } = getValues();

  return (
    <Page
      header={<TitleBanner title={t("rescue.editor.title")} subtitle={joinDetails([formatRecordDate(date), formatTime(startedAt, i18n.language)])} />}
      footer={<ActionButton label={t("common.save")} onPress={editor.saveRecord} />}
    >
      <EditorStatus editor={editor} />
      <Notice icon={EXERCISE_ICONS[kind]} title={joinDetails([t(`exercises.${kind}`), formatSessionProgress({ cycles, completed }, t)])} />
      {ANXIETY_FIELD_NAMES.map((name) => (
        <Controller
          key={name}
          control={control}
          name={name}
          render={({ field }) => (
            <AnxietyPicker label={t(`rescue.editor.${name}`)} hint={t("common.notSet")} value={field.value} onChange={field.onChange} />
          )}
        />
      ))}
      <Controller
        control={control}
        name="moodAfter"
        render={({ field }) => (
          <>
            <MoodField hint={t("common.notSet")} value={field.value} onChange={field.onChange} />
            {field.value !== null && <ClearButton fieldLabel={t("common.mood")} onPress={() => field.onChange(null)} className="-my-3 self-end" />}
          </>
        )}
      />
      <DeleteRecordButton editor={editor} />
    </Page>
  );
}
