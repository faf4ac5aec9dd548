import { useTranslation } from "react-i18next";
import { View } from "react-native";
import AppText from "@/components/AppText";
import MetricRow from "@/components/MetricRow";
import { countDates } from "@/utils/dates";
import { formatRangeDates } from "./formatters";
import StatsPanel from "./StatsPanel";

function LoggedDaysRow({ label, range, days }) {
  const { t, i18n } = useTranslation();
  const dayCounts = { loggedDayCount: days.length, dayCount: countDates(range.startDate, range.endDate) };
  return (
    <View>
      <MetricRow label={label} value={t("summary.loggedDayCount", dayCounts)} />
      <AppText variant="caption" color="muted">
        {formatRangeDates(range, t, i18n.language)}
      </AppText>
    </View>
  );
}

export default function LoggedDaysPanel({ current, previous }) {
  const { t } = useTranslation();
  return (
    <StatsPanel title={t("summary.loggedDays")}>
      <LoggedDaysRow label={t("summary.current")} {...current} />
      <LoggedDaysRow label={t("summary.previous")} {...previous} />
    </StatsPanel>
  );
}
