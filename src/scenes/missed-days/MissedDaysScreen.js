import CalendarCheck from "lucide-react-native/icons/calendar-check";
import { useTranslation } from "react-i18next";
import AppText from "@/components/AppText";
import EmptyState from "@/components/EmptyState";
import ListPage from "@/components/ListPage";
import LoadingPage from "@/components/LoadingPage";
import TitleBanner from "@/components/TitleBanner";
import { createCheckIn } from "@/entities/CheckIn";
import { useDiaryMutation } from "@/hooks/useDiaryMutation";
import { useRecentMoods } from "@/hooks/useRecentMoods";
import { waitForDelay } from "@/utils/timers";
import MissedDayPanel from "./MissedDayPanel";

// A filled day shows its mood this long before it leaves the list.
const CONFIRMATION_DURATION_MS = 400;

export default function MissedDaysScreen() {
  const { t } = useTranslation();
  const missedDays = useRecentMoods()?.missedDays;
  const quickFill = useDiaryMutation(async ({ checkIns }, values) => {
    await checkIns.saveRecord(createCheckIn({ ...values, quick: true }));
    await waitForDelay(CONFIRMATION_DURATION_MS);
  });
  if (!missedDays) return <LoadingPage title={t("titles.missedDays")} />;

  const hasMissedDays = missedDays.length > 0;
  return (
    <ListPage
      header={<TitleBanner title={t("titles.missedDays")} subtitle={hasMissedDays && t("missedDays.count", { count: missedDays.length })} />}
      records={missedDays.map((date) => ({ id: date }))}
      initialRecordCount={4}
      renderRecord={({ id: date }) => <MissedDayPanel date={date} quickFill={quickFill} />}
    >
      {hasMissedDays ? (
        <AppText color="muted">{t("missedDays.introduction")}</AppText>
      ) : (
        <EmptyState icon={CalendarCheck} title={t("missedDays.emptyTitle")} message={t("missedDays.emptyMessage")} />
      )}
    </ListPage>
  );
}
