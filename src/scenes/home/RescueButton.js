import { useNavigation } from "@react-navigation/native";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import LifeBuoy from "lucide-react-native/icons/life-buoy";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import AppText from "@/components/AppText";
import Touchable from "@/components/Touchable";
import { COLORS } from "@/utils/tokens";

export default function RescueButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Touchable
      label={`${t("titles.rescue")}, ${t("home.rescueHint")}`}
      onPress={() => navigation.navigate("Rescue")}
      className="flex-row items-center gap-3.5 rounded-card bg-rescue p-4"
    >
      <LifeBuoy size={38} color={COLORS.night} />
      <View className="flex-1">
        <AppText variant="title" color="night">
          {t("titles.rescue")}
        </AppText>
        <AppText variant="caption" color="night">
          {t("home.rescueHint")}
        </AppText>
      </View>
      <ChevronRight size={22} color={COLORS.night} />
    </Touchable>
  );
}
