import { useState } from "react";
import { useTranslation } from "react-i18next";
import Spinner from "@/components/Spinner";
import { MIN_POINT_COUNT } from "@/utils/statistics/metrics";
import AppointmentSummary from "./AppointmentSummary";
import EmptyRange from "./EmptyRange";
import RangePage from "./RangePage";
import { useRangeDays } from "./useRangeDays";

export default function AppointmentSummaryScreen({ route }) {
  const { t } = useTranslation();
  const [rangeName, setRangeName] = useState(route.params.rangeName);
  const rangeDays = useRangeDays(rangeName, { includesPrevious: true });

  function renderContent() {
    if (!rangeDays) return <Spinner />;
    return rangeDays.days.length >= MIN_POINT_COUNT ? <AppointmentSummary {...rangeDays} /> : <EmptyRange />;
  }

  return (
    <RangePage title={t("summary.title")} subtitle={t("summary.subtitle")} rangeName={rangeName} onChangeRange={setRangeName}>
      {renderContent()}
    </RangePage>
  );
}
