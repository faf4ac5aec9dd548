import Activity from "lucide-react-native/icons/activity";
import KeyRound from "lucide-react-native/icons/key-round";
import ListChecks from "lucide-react-native/icons/list-checks";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import Sprout from "lucide-react-native/icons/sprout";
import Trash from "lucide-react-native/icons/trash";
import Zap from "lucide-react-native/icons/zap";
import { useTranslation } from "react-i18next";
import IconBadge from "@/components/IconBadge";
import LanguagePicker from "@/components/LanguagePicker";
import ListRow from "@/components/ListRow";
import Page from "@/components/Page";
import Section from "@/components/Section";
import TitleBanner from "@/components/TitleBanner";
import { useSession } from "@/context/SessionContext";
import { useSettingsMutation } from "@/hooks/useSettingsMutation";
import AboutApp from "./AboutApp";
import WeekStartSetting from "./WeekStartSetting";

export default function SettingsScreen({ navigation }) {
  const { t } = useTranslation();
  const { settings } = useSession();
  const settingsMutation = useSettingsMutation();

  return (
    <Page header={<TitleBanner title={t("titles.settings")} />}>
      <Section title={t("settings.languageAndDates")}>
        <LanguagePicker value={settings.locale} onChange={(locale) => settingsMutation.mutate(() => ({ locale }))} />
        <WeekStartSetting />
      </Section>
      <Section title={t("titles.checkIn")}>
        <ListRow icon={ListChecks} title={t("settings.sections.title")} onPress={() => navigation.navigate("CheckInSections")} />
        <ListRow icon={Activity} title={t("sections.symptoms")} onPress={() => navigation.navigate("ItemList", { kind: "symptom" })} />
        <ListRow icon={Zap} title={t("sections.triggers")} onPress={() => navigation.navigate("ItemList", { kind: "trigger" })} />
        <ListRow icon={Sprout} title={t("sections.coping")} onPress={() => navigation.navigate("ItemList", { kind: "strategy" })} />
      </Section>
      <Section title={t("settings.yourData")}>
        <ListRow icon={KeyRound} title={t("pinChange.title")} onPress={() => navigation.navigate("ChangePin")} />
        <ListRow icon={ShieldCheck} title={t("settings.privacy")} onPress={() => navigation.navigate("Privacy")} />
        <ListRow
          badge={<IconBadge icon={Trash} color="danger" />}
          title={t("titles.erase")}
          onPress={() => navigation.navigate("Erase", { reason: "userRequest" })}
        />
      </Section>
      <AboutApp />
    </Page>
  );
}
