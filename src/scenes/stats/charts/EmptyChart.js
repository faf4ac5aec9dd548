import { useTranslation } from "react-i18next";
import AppText from "@/components/AppText";

export default function EmptyChart() {
  const { t } = useTranslation();
  return (
    <AppText color="muted" className="py-4 text-center">
      {t("stats.notEnoughData")}
    </AppText>
  );
}
