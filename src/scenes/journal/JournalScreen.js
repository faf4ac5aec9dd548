import NotebookPen from "lucide-react-native/icons/notebook-pen";
import Plus from "lucide-react-native/icons/plus";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import ActionButton from "@/components/ActionButton";
import EmptyState from "@/components/EmptyState";
import ListPage from "@/components/ListPage";
import LoadingPage from "@/components/LoadingPage";
import TitleBanner from "@/components/TitleBanner";
import { useOpenEditor } from "@/hooks/useOpenEditor";
import { usePagedRecords } from "@/hooks/usePagedRecords";
import JournalRow from "./JournalRow";
import SearchField from "./SearchField";
import SearchStatus from "./SearchStatus";
import { useJournalSearch } from "./useJournalSearch";

export default function JournalScreen() {
  const { t } = useTranslation();
  const openEditor = useOpenEditor();
  const { records, loadNextPage } = usePagedRecords("journalEntries");
  const [query, setQuery] = useState("");
  const searchState = useJournalSearch(query);
  if (!records) return <LoadingPage title={t("titles.journal")} />;

  return (
    <ListPage
      header={<TitleBanner title={t("titles.journal")} />}
      footer={<ActionButton icon={Plus} label={t("journal.newEntry")} onPress={() => openEditor("journalEntries")} />}
      records={searchState ? searchState.results : records}
      renderRecord={(entry) => <JournalRow entry={entry} />}
      onEndReached={searchState ? undefined : loadNextPage}
    >
      <SearchField query={query} onChange={setQuery} />
      {searchState && <SearchStatus searchState={searchState} />}
      {!searchState && records.length === 0 && <EmptyState icon={NotebookPen} title={t("journal.emptyTitle")} message={t("journal.emptyMessage")} />}
    </ListPage>
  );
}
