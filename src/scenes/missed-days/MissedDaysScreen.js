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
import { DOUBLE_TAP_TIMEOUT_MS, waitForDelay } from "@/utils/timers";
import MissedDayPanel from "./MissedDayPanel";

export default function MissedDaysScreen() {
  const { t } = useTranslation();
  const missedDays = useRecentMoods()?.missedDays;
  const quickFill = useDiaryMutation(async ({ checkIns }, values) => {
    await checkIns.saveRecord(createCheckIn({ ...values, quick: true }));
    // The filled day stays in the list meanwhile, so the second press of a double tap cannot land on the next day.
    await waitForDelay(DOUBLE_TAP_TIMEOUT_MS);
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
