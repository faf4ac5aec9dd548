import HeartPulse from "lucide-react-native/icons/heart-pulse";
import { useTranslation } from "react-i18next";
import Notice from "./Notice";

export default function EmergencyNotice() {
  const { t } = useTranslation();
  return <Notice icon={HeartPulse} title={t("privacy.disclaimer.title")} message={t("privacy.disclaimer.message")} />;
}
