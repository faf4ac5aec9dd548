import { View } from "react-native";
import LoadingPage from "@/components/LoadingPage";
import Page from "@/components/Page";
import { useToday } from "@/context/TodayContext";
import { useDiaryQuery } from "@/hooks/useDiaryQuery";
import { useDrafts } from "@/hooks/useDrafts";
import { useRecentMoods } from "@/hooks/useRecentMoods";
import DraftOffers from "./DraftOffers";
import FeatureTiles from "./FeatureTiles";
import HomeBanner from "./HomeBanner";
import MissedDaysBanner from "./MissedDaysBanner";
import RescueButton from "./RescueButton";
import SupportOffer from "./SupportOffer";
import TodayPanel from "./TodayPanel";

export default function HomeScreen() {
  const today = useToday();
  const recentMoods = useRecentMoods();
  const todayCheckIns = useDiaryQuery(["checkIns", "today", today], ({ checkIns }) => checkIns.listInRange(today, today));
  const drafts = useDrafts();
  if (!recentMoods || !todayCheckIns || !drafts) return <LoadingPage />;

  const { firstCheckInDate, moodByDate, missedDays } = recentMoods;
  return (
    <Page header={<HomeBanner today={today} moodByDate={moodByDate} />}>
      <View className="gap-2.5">
        <SupportOffer todayCheckIns={todayCheckIns} />
        <DraftOffers drafts={drafts} />
        <TodayPanel isDiaryEmpty={firstCheckInDate === null} todayCheckIns={todayCheckIns} />
        {missedDays.length > 0 && <MissedDaysBanner dayCount={missedDays.length} />}
        <RescueButton />
        <FeatureTiles />
      </View>
    </Page>
  );
}
