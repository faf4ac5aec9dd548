import { useNavigation } from "@react-navigation/native";
import HeartHandshake from "lucide-react-native/icons/heart-handshake";
import { useTranslation } from "react-i18next";
import ActionButton from "@/components/ActionButton";
import Notice from "@/components/Notice";
import { useSession } from "@/context/SessionContext";
import { indicatesDistress } from "@/entities/CheckIn";
import { useSettingsMutation } from "@/hooks/useSettingsMutation";

export default function SupportOffer({ todayCheckIns }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { settings } = useSession();
  const settingsMutation = useSettingsMutation();
  const distressIds = todayCheckIns.filter(indicatesDistress).map((checkIn) => checkIn.id);
  if (distressIds.every((id) => settings.dismissedCheckInIds.includes(id))) return null;

  return (
    <Notice icon={HeartHandshake} title={t("home.support.title")} message={t("home.support.message")}>
      <ActionButton variant="link" label={t("home.support.openRescue")} onPress={() => navigation.navigate("Rescue")} />
      <ActionButton variant="link" label={t("home.support.openPlan")} onPress={() => navigation.navigate("SafetyPlan")} />
      <ActionButton
        variant="mutedLink"
        label={t("home.support.dismiss")}
        onPress={() => settingsMutation.mutate(() => ({ dismissedCheckInIds: distressIds }))}
      />
    </Notice>
  );
}
