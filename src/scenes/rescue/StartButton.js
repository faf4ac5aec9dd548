import Play from "lucide-react-native/icons/play";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import AppText from "@/components/AppText";
import { EXERCISE_ICONS } from "@/components/exerciseIcons";
import Touchable from "@/components/Touchable";
import { COLORS } from "@/utils/tokens";

export default function StartButton({ kind, onPress }) {
  const { t } = useTranslation();
  const Icon = EXERCISE_ICONS[kind];
  const description = t(`rescue.descriptions.${kind}`);
  return (
    <Touchable label={[t(`rescue.start.${kind}`), description].join(", ")} onPress={onPress} className="gap-1 rounded-card bg-rescue px-4 py-3.5">
      <View className="flex-row flex-wrap items-center gap-x-2.5">
        <Icon size={28} color={COLORS.night} />
        <AppText variant="title" color="night" className="grow">
          {t(`exercises.${kind}`)}
        </AppText>
        <Play size={20} color={COLORS.night} fill={COLORS.night} />
      </View>
      <AppText variant="caption" color="night">
        {description}
      </AppText>
    </Touchable>
  );
}
