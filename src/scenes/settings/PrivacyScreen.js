import { useTranslation } from "react-i18next";
import ActionButton from "@/components/ActionButton";
import Page from "@/components/Page";
import PrivacyNote from "@/components/PrivacyNote";
import TitleBanner from "@/components/TitleBanner";
import { closeScreen } from "@/utils/closeScreen";

export default function PrivacyScreen({ navigation }) {
  const { t } = useTranslation();
  return (
    <Page header={<TitleBanner title={t("settings.privacy")} />}>
      <PrivacyNote />
      <ActionButton variant="secondary" label={t("common.done")} onPress={() => closeScreen(navigation)} />
    </Page>
  );
}
