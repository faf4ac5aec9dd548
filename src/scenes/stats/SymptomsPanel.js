import { useTranslation } from "react-i18next";
import MetricRow from "@/components/MetricRow";
import ExpandableList from "./ExpandableList";
import StatsPanel from "./StatsPanel";

export default function SymptomsPanel({ symptoms, loggedDayCount }) {
  const { t } = useTranslation();
  const title = t("stats.symptoms.title");

  function renderSymptom({ id, label, dayCount }) {
    return <MetricRow key={id} label={label} value={t("common.days", { count: dayCount })} fraction={dayCount / loggedDayCount} color="anxiety" />;
  }

  return (
    <StatsPanel title={title} caption={symptoms.length > 0 ? t("stats.symptoms.caption", { loggedDayCount }) : t("stats.symptoms.empty")}>
      <ExpandableList title={title} items={symptoms} renderItems={(items) => items.map(renderSymptom)} />
    </StatsPanel>
  );
}
