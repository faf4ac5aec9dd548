import { useNavigation } from "@react-navigation/native";
import Shield from "lucide-react-native/icons/shield";
import { useTranslation } from "react-i18next";
import ListRow from "@/components/ListRow";
import { usePendingRoute } from "@/context/PendingRouteContext";
import { useSession } from "@/context/SessionContext";

export default function SafetyPlanRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { setPendingRoute } = usePendingRoute();
  const isUnlocked = useSession().status === "unlocked";

  function openSafetyPlan() {
    if (isUnlocked) {
      navigation.navigate("SafetyPlan");
    } else {
      setPendingRoute({ name: "SafetyPlan" });
      navigation.popTo("Lock");
    }
  }

  return <ListRow icon={Shield} title={t("titles.safetyPlan")} subtitle={isUnlocked ? null : t("rescue.planRequiresPin")} onPress={openSafetyPlan} />;
}
