import { useNavigation } from "@react-navigation/native";
import CalendarPlus from "lucide-react-native/icons/calendar-plus";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import AppText from "@/components/AppText";
import { PANEL_CLASSES } from "@/components/Panel";
import Touchable from "@/components/Touchable";
import { COLORS } from "@/utils/tokens";

export default function MissedDaysBanner({ dayCount }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const countText = t("missedDays.count", { count: dayCount });
  return (
    <Touchable
      label={`${countText}, ${t("home.fillIn")}`}
      onPress={() => navigation.navigate("MissedDays")}
      className={`${PANEL_CLASSES} min-h-[46px] flex-row items-center gap-2.5 px-4 py-2`}
    >
      <CalendarPlus size={20} color={COLORS.tide} />
      <View className="flex-1 flex-row flex-wrap justify-between gap-x-3">
        <AppText>{countText}</AppText>
        <AppText variant="bodyStrong" color="tide">
          {t("home.fillIn")}
        </AppText>
      </View>
    </Touchable>
  );
}
