import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { LANGUAGES } from "@/entities/Settings";
import ChoiceCard from "./ChoiceCard";

export default function LanguagePicker({ value, onChange }) {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t("common.language")} className="gap-2.5">
      {Object.entries(LANGUAGES).map(([locale, { name }]) => (
        <ChoiceCard key={locale} role="radio" label={name} isChecked={locale === value} onPress={() => onChange(locale)} />
      ))}
    </View>
  );
}
