import { useTranslation } from "react-i18next";
import LoadingPage from "@/components/LoadingPage";
import { useEditorSource } from "@/hooks/useEditorSource";
import JournalForm from "./JournalForm";

export default function JournalEditorScreen({ route }) {
  const { t } = useTranslation();
  const source = useEditorSource("journalEntries", route.params.id);
  return source ? <JournalForm source={source} /> : <LoadingPage title={t("journal.editorTitle")} />;
}
