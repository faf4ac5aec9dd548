import { useTranslation } from "react-i18next";
import LoadingPage from "@/components/LoadingPage";
import { useEditorSource } from "@/hooks/useEditorSource";
import RescueSessionForm from "./RescueSessionForm";

export default function RescueSessionEditorScreen({ route }) {
  const { t } = useTranslation();
  const source = useEditorSource("rescueSessions", route.params.id);
  return source ? <RescueSessionForm source={source} /> : <LoadingPage title={t("rescue.editor.title")} />;
}
