import { useTranslation } from "react-i18next";
import { View } from "react-native";
import AppText from "@/components/AppText";
import { MOOD_LEVELS } from "@/entities/MoodLevel";

export default function MoodLegend() {
  const { t } = useTranslation();
  return (
    <View accessible role="img" aria-label={t("calendar.legend")} className="flex-row flex-wrap items-center justify-between gap-x-2">
      <AppText variant="caption" color="muted">
        {t(MOOD_LEVELS[0].labelKey)}
      </AppText>
      <View className="min-w-32 grow flex-row gap-0.5 overflow-hidden rounded-full">
        {MOOD_LEVELS.map((level) => (
          <View key={level.value} className="h-2 flex-1" style={{ backgroundColor: level.color }} />
        ))}
      </View>
      <AppText variant="caption" color="muted">
        {t(MOOD_LEVELS.at(-1).labelKey)}
      </AppText>
    </View>
  );
}
