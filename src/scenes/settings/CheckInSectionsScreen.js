import { useTranslation } from "react-i18next";
import { View } from "react-native";
import AppText from "@/components/AppText";
import ChoiceCard from "@/components/ChoiceCard";
import Page from "@/components/Page";
import TitleBanner from "@/components/TitleBanner";
import { useSession } from "@/context/SessionContext";
import { OPTIONAL_SECTIONS } from "@/entities/CheckIn";
import { useSettingsMutation } from "@/hooks/useSettingsMutation";
import { toggleValue } from "@/utils/arrays";

export default function CheckInSectionsScreen() {
  const { t } = useTranslation();
  const { settings } = useSession();
  const settingsMutation = useSettingsMutation();

  function toggleSection(name) {
    settingsMutation.mutate(({ hiddenSections }) => ({ hiddenSections: toggleValue(hiddenSections, name) }));
  }

  return (
    <Page header={<TitleBanner title={t("settings.sections.title")} />}>
      <AppText color="muted">{t("settings.sections.introduction")}</AppText>
      <View className="gap-2.5">
        {OPTIONAL_SECTIONS.map((name) => (
          <ChoiceCard
            key={name}
            label={t(`sections.${name}`)}
            isChecked={!settings.hiddenSections.includes(name)}
            onPress={() => toggleSection(name)}
          />
        ))}
      </View>
    </Page>
  );
}
