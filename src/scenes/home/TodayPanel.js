import { useTranslation } from "react-i18next";
import { View } from "react-native";
import AppText from "@/components/AppText";
import MoodPicker from "@/components/MoodPicker";
import Panel from "@/components/Panel";
import SectionHeading from "@/components/SectionHeading";
import { useListItems } from "@/hooks/useListItems";
import { useOpenEditor } from "@/hooks/useOpenEditor";
import { formatTime } from "@/utils/formats";

export default function TodayPanel({ isDiaryEmpty, todayCheckIns }) {
  const { t, i18n } = useTranslation();
  const openEditor = useOpenEditor();
  // Fills the cache, so the check-in editor opens without a read.
  useListItems();

  function getStatusText() {
    if (isDiaryEmpty) return t("home.firstCheckInHint");
    if (todayCheckIns.length === 0) return t("home.noCheckInToday");
    return t("home.checkInsToday", { count: todayCheckIns.length, time: formatTime(todayCheckIns.at(-1).createdAt, i18n.language) });
  }

  return (
    <Panel>
      <View className="-mt-1">
        <SectionHeading title={t(isDiaryEmpty ? "home.firstCheckIn" : "home.question")} />
        <AppText variant="caption" color="muted">
          {getStatusText()}
        </AppText>
      </View>
      <MoodPicker onChange={(mood) => openEditor("checkIns", { mood })} />
    </Panel>
  );
}
