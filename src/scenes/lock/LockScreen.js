import LifeBuoy from "lucide-react-native/icons/life-buoy";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import ActionButton from "@/components/ActionButton";
import Logo from "@/components/Logo";
import Page from "@/components/Page";
import PinPad from "@/components/PinPad";
import { usePendingRoute } from "@/context/PendingRouteContext";
import { useSession } from "@/context/SessionContext";
import { usePinCheck } from "@/hooks/usePinCheck";
import { SHORT_WINDOW_HEIGHT } from "@/utils/tokens";

export default function LockScreen({ navigation }) {
  const { t } = useTranslation();
  const { unlockSession, hasPinChangeFailed } = useSession();
  const { pendingRoute } = usePendingRoute();
  const pinPadProps = usePinCheck(unlockSession);
  const hasRoomForLogo = useWindowDimensions().height >= SHORT_WINDOW_HEIGHT;

  function getStatusMessage() {
    if (hasPinChangeFailed) return t("lock.pinUnchanged");
    return pendingRoute?.name === "SafetyPlan" ? t("lock.opensSafetyPlan") : null;
  }

  return (
    <Page
      footer={
        <>
          <ActionButton variant="rescue" icon={LifeBuoy} label={t("titles.rescue")} onPress={() => navigation.navigate("Rescue")} />
          <ActionButton variant="mutedLink" label={t("lock.forgotPin")} onPress={() => navigation.navigate("Erase", { reason: "forgottenPin" })} />
        </>
      }
    >
      <View className="grow justify-center gap-3">
        {hasRoomForLogo && (
          <View className="self-center rounded-card bg-banner">
            <Logo size={72} />
          </View>
        )}
        <PinPad title={t("lock.enterPin")} {...pinPadProps} statusMessage={pinPadProps.statusMessage ?? getStatusMessage()} />
      </View>
    </Page>
  );
}
