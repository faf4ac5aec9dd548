import { useTranslation } from "react-i18next";
import { View } from "react-native";
import AppText from "@/components/AppText";
import { EXERCISE_ICONS } from "@/components/exerciseIcons";
import ListPage from "@/components/ListPage";
import ListRow from "@/components/ListRow";
import Section from "@/components/Section";
import SectionHeading from "@/components/SectionHeading";
import Spinner from "@/components/Spinner";
import TitleBanner from "@/components/TitleBanner";
import { THOUGHT_RECORD_KINDS } from "@/entities/ThoughtRecord";
import { useOpenEditor } from "@/hooks/useOpenEditor";
import { usePagedRecords } from "@/hooks/usePagedRecords";
import ThoughtRecordRow from "./ThoughtRecordRow";

export default function CbtScreen() {
  const { t } = useTranslation();
  const openEditor = useOpenEditor();
  const { records, loadNextPage } = usePagedRecords("thoughtRecords");
  return (
    <ListPage
      header={<TitleBanner title={t("titles.cbt")} subtitle={t("cbt.subtitle")} />}
      records={records}
      renderRecord={(record) => <ThoughtRecordRow record={record} />}
      onEndReached={loadNextPage}
      listFooter={!records && <Spinner />}
    >
      <Section title={t("cbt.startExercise")}>
        {THOUGHT_RECORD_KINDS.map((kind) => (
          <ListRow
            key={kind}
            icon={EXERCISE_ICONS[kind]}
            title={t(`exercises.${kind}`)}
            subtitle={t(`cbt.descriptions.${kind}`)}
            onPress={() => openEditor("thoughtRecords", { kind })}
          />
        ))}
      </Section>
      <View className="gap-1 pt-2">
        <SectionHeading title={t("cbt.savedRecords")} />
        {records?.length === 0 && <AppText color="muted">{t("cbt.emptyMessage")}</AppText>}
      </View>
    </ListPage>
  );
}
