import { useTranslation } from "react-i18next";
import MetricRow from "@/components/MetricRow";
import { formatDecimal, formatSignedDecimal } from "@/utils/formats";
import { joinDetails } from "@/utils/text";
import ExpandableList from "./ExpandableList";
import StatsPanel from "./StatsPanel";

export default function TriggersPanel({ triggers }) {
  const { t, i18n } = useTranslation();
  const title = t("stats.triggers.title");

  function renderTrigger({ id, label, dayCount, averageMood, impact }) {
    return (
      <MetricRow
        key={id}
        label={label}
        detail={joinDetails([t("common.days", { count: dayCount }), t("stats.triggers.mood", { mood: formatDecimal(averageMood, i18n.language) })])}
        value={formatSignedDecimal(impact, i18n.language)}
        fraction={dayCount / triggers[0].dayCount}
      />
    );
  }

  return (
    <StatsPanel title={title} caption={t(triggers.length > 0 ? "stats.triggers.caption" : "stats.triggers.empty")}>
      <ExpandableList title={title} items={triggers} renderItems={(items) => items.map(renderTrigger)} />
    </StatsPanel>
  );
}
