import Check from "lucide-react-native/icons/check";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import ActionButton from "@/components/ActionButton";
import AppText from "@/components/AppText";
import EditorStatus from "@/components/EditorStatus";
import ListPage from "@/components/ListPage";
import SectionHeading from "@/components/SectionHeading";
import Spinner from "@/components/Spinner";
import TitleBanner from "@/components/TitleBanner";
import { createEmptySource } from "@/hooks/useEditorSource";
import { useFormatRecordDate } from "@/hooks/useFormatRecordDate";
import GratitudeFields from "./GratitudeFields";
import GratitudeRow from "./GratitudeRow";
import { useGratitudeEditor } from "./useGratitudeEditor";

// entryId is newly generated, so there is no record or draft to read. pastEntries is the result of usePagedRecords.
export default function NewGratitudePage({ entryId, pastEntries, hasSavedEntry, onClose }) {
  const { records, loadNextPage } = pastEntries;
  const { t } = useTranslation();
  const formatRecordDate = useFormatRecordDate();
  const editor = useGratitudeEditor(createEmptySource("gratitudeEntries", entryId), onClose);
  const showsSavedState = hasSavedEntry && !editor.form.formState.isDirty;

  return (
    <ListPage
      header={<TitleBanner title={t("titles.gratitude")} subtitle={formatRecordDate(editor.form.getValues("date"))} />}
      footer={
        showsSavedState ? (
          <ActionButton variant="secondary" icon={Check} label={t("gratitude.saved")} isDisabled />
        ) : (
          <ActionButton label={t("common.save")} onPress={editor.saveRecord} />
        )
      }
      records={records}
      initialRecordCount={3}
      renderRecord={(entry) => <GratitudeRow entry={entry} />}
      onEndReached={loadNextPage}
      listFooter={!records && <Spinner />}
    >
      <EditorStatus editor={editor} />
      <GratitudeFields form={editor.form} canShuffle />
      <View className="gap-1 pt-2">
        <SectionHeading title={t("gratitude.pastEntries")} />
        {records?.length === 0 && <AppText color="muted">{t("gratitude.emptyMessage")}</AppText>}
      </View>
    </ListPage>
  );
}
