import { useTranslation } from "react-i18next";
import LoadingPage from "@/components/LoadingPage";
import { useEditorSource } from "@/hooks/useEditorSource";
import SafetyPlanForm from "./SafetyPlanForm";

export default function SafetyPlanEditorScreen({ route }) {
  const { id, sectionName } = route.params;
  const { t } = useTranslation();
  const source = useEditorSource("safetyPlans", id);
  return source ? <SafetyPlanForm source={source} sectionName={sectionName} /> : <LoadingPage title={t("titles.safetyPlan")} />;
}
