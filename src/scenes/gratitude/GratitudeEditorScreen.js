import { useTranslation } from "react-i18next";
import LoadingPage from "@/components/LoadingPage";
import { useEditorSource } from "@/hooks/useEditorSource";
import GratitudeForm from "./GratitudeForm";

export default function GratitudeEditorScreen({ route }) {
  const { t } = useTranslation();
  const source = useEditorSource("gratitudeEntries", route.params.id);
  return source ? <GratitudeForm source={source} /> : <LoadingPage title={t("gratitude.editorTitle")} />;
}
