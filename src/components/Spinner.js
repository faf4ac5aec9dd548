import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";
import { COLORS } from "@/utils/tokens";
import DelayedContent from "./DelayedContent";

export default function Spinner() {
  const { t } = useTranslation();
  return (
    <DelayedContent>
      <ActivityIndicator aria-label={t("common.loading")} color={COLORS.tide} className="py-8" />
    </DelayedContent>
  );
}
