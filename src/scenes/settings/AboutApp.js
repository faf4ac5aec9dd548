import { useTranslation } from "react-i18next";
import { View } from "react-native";
import AppText from "@/components/AppText";
import Logo from "@/components/Logo";
import { version } from "../../../package.json";

export default function AboutApp() {
  const { t } = useTranslation();
  return (
    <View className="items-center">
      <Logo size={64} />
      <AppText variant="captionStrong" className="text-center">
        {t("privacy.disclaimer.title")}
      </AppText>
      <AppText variant="caption" color="muted" className="text-center">
        {t("privacy.disclaimer.message")}
      </AppText>
      <AppText variant="caption" color="muted" className="pt-3 text-center">
        {t("settings.version", { version })}
      </AppText>
    </View>
  );
}
