import Lightbulb from "lucide-react-native/icons/lightbulb";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import AppText from "@/components/AppText";
import IconBadge from "@/components/IconBadge";

export default function StepExample({ text }) {
  const { t } = useTranslation();
  return (
    <View className="flex-row gap-2.5">
      <IconBadge icon={Lightbulb} />
      <View className="flex-1">
        <AppText variant="captionStrong">{t("cbt.example")}</AppText>
        <AppText variant="caption" color="muted">
          {text}
        </AppText>
      </View>
    </View>
  );
}
