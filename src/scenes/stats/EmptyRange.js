import ChartLine from "lucide-react-native/icons/chart-line";
import { useTranslation } from "react-i18next";
import EmptyState from "@/components/EmptyState";

export default function EmptyRange() {
  const { t } = useTranslation();
  return <EmptyState icon={ChartLine} title={t("stats.notEnoughData")} message={t("stats.notEnoughDataHint")} />;
}
