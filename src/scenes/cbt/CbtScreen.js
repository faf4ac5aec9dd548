import { useTranslation } from "react-i18next";
import { View } from "react-native";
import AppText from "@/components/AppText";
import ListPage from "@/components/ListPage";
import SectionHeading from "@/components/SectionHeading";
import Spinner from "@/components/Spinner";
import TitleBanner from "@/components/TitleBanner";
import { usePagedRecords } from "@/hooks/usePagedRecords";
import ExerciseChoices from "./ExerciseChoices";
import ThoughtRecordRow from "./ThoughtRecordRow";

export default function CbtScreen() {
  const { t } = useTranslation();
  const { records, loadNextPage } = usePagedRecords("thoughtRecords");
  return (
    <ListPage
      header={<TitleBanner title={t("titles.cbt")} subtitle={t("cbt.subtitle")} />}
      records={records}
      initialRecordCount={4}
      renderRecord={(record) => <ThoughtRecordRow record={record} />}
      onEndReached={loadNextPage}
      listFooter={!records && <Spinner />}
    >
      <ExerciseChoices />
      <View className="gap-1 pt-2">
        <SectionHeading title={t("cbt.savedRecords")} />
        {records?.length === 0 && <AppText color="muted">{t("cbt.emptyMessage")}</AppText>}
      </View>
    </ListPage>
  );
}
