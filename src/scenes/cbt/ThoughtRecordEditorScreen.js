import { useTranslation } from "react-i18next";
import LoadingPage from "@/components/LoadingPage";
import { useToday } from "@/context/TodayContext";
import { createThoughtRecord } from "@/entities/ThoughtRecord";
import { useEditorSource } from "@/hooks/useEditorSource";
import ThoughtRecordForm from "./ThoughtRecordForm";

export default function ThoughtRecordEditorScreen({ route }) {
  const { id, kind = "thoughtRecord" } = route.params;
  const { t } = useTranslation();
  const today = useToday();
  const source = useEditorSource("thoughtRecords", id);
  if (!source) return <LoadingPage title={t("titles.cbt")} />;

  return <ThoughtRecordForm source={source} newValues={createThoughtRecord({ date: today, kind })} />;
}
