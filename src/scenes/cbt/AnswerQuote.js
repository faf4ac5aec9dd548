import { useTranslation } from "react-i18next";
import { View } from "react-native";
import AppText from "@/components/AppText";
import { createExcerpt, isBlank } from "@/utils/text";

export default function AnswerQuote({ text }) {
  const { t } = useTranslation();
  if (isBlank(text)) return null;
  return (
    <View className="border-l-[3px] border-tide pl-3">
      <AppText color="muted">{t("cbt.quote", { text: createExcerpt(text) })}</AppText>
    </View>
  );
}
