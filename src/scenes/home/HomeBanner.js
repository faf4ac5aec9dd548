import LockKeyhole from "lucide-react-native/icons/lock-keyhole";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import AppText from "@/components/AppText";
import IconButton from "@/components/IconButton";
import Logo from "@/components/Logo";
import WaveBanner from "@/components/WaveBanner";
import { useSession } from "@/context/SessionContext";
import { formatDateTitle } from "@/utils/formats";
import WeekStrip from "./WeekStrip";

const EVENING_START_HOURS = { en: 18, fr: 18, es: 20 };

function getGreetingKey(language) {
  const hour = new Date().getHours();
  if (hour < 5 || hour >= EVENING_START_HOURS[language]) return "home.greeting.evening";
  return hour < 12 ? "home.greeting.morning" : "home.greeting.afternoon";
}

export default function HomeBanner({ today, moodByDate }) {
  const { t, i18n } = useTranslation();
  const { lockSession } = useSession();
  return (
    <WaveBanner>
      <View className="flex-row flex-wrap items-center justify-between pl-1 pt-1">
        <View className="max-w-full">
          <AppText variant="caption" color="muted">
            {formatDateTitle(today, "weekdayAndDay", i18n.language)}
          </AppText>
          <AppText variant="title" role="heading" aria-level={1}>
            {t(getGreetingKey(i18n.language))}
          </AppText>
        </View>
        <View className="flex-row items-center">
          <IconButton icon={LockKeyhole} label={t("home.lockNow")} onPress={lockSession} />
          <Logo size={48} />
        </View>
      </View>
      <WeekStrip today={today} moodByDate={moodByDate} />
    </WaveBanner>
  );
}
