import NotebookPen from "lucide-react-native/icons/notebook-pen";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import AppText from "@/components/AppText";
import RecordRow from "@/components/RecordRow";
import { useFormatRecordDate } from "@/hooks/useFormatRecordDate";
import { useOpenEditor } from "@/hooks/useOpenEditor";
import { isBlank } from "@/utils/text";

function HighlightedExcerpt({ prefix, match, suffix }) {
  return (
    <>
      {prefix}
      <AppText variant="captionStrong" color="tide">
        {match}
      </AppText>
      {suffix}
    </>
  );
}

// entry is a preview or a search result.
function JournalRow({ entry }) {
  const { id, date, title, excerpt } = entry;
  const { t } = useTranslation();
  const formatRecordDate = useFormatRecordDate();
  const openEditor = useOpenEditor();
  return (
    <RecordRow
      record={entry}
      icon={NotebookPen}
      title={isBlank(title) ? t("common.untitled") : title}
      subtitle={formatRecordDate(date)}
      excerpt={excerpt && excerpt.prefix + excerpt.match + excerpt.suffix}
      styledExcerpt={excerpt && <HighlightedExcerpt {...excerpt} />}
      onPress={() => openEditor("journalEntries", { id })}
    />
  );
}

// The list re-renders after each search batch.
export default memo(JournalRow);
