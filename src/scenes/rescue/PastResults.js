import { useTranslation } from "react-i18next";
import AppText from "@/components/AppText";
import ExerciseChanges from "@/components/ExerciseChanges";
import Panel from "@/components/Panel";
import Section from "@/components/Section";
import StrategyRanking from "@/components/StrategyRanking";
import { useCopingTotals } from "@/hooks/useCopingTotals";
import { useDiaryQuery } from "@/hooks/useDiaryQuery";
import { useListItems } from "@/hooks/useListItems";
import { computeAverageChanges } from "@/utils/effectiveness";
import { selectBestStrategies } from "./bestStrategies";

// Renders nothing until an exercise or a strategy has an average.
export default function PastResults() {
  const { t } = useTranslation();
  const listItems = useListItems();
  const changeTotals = useDiaryQuery(["rescueSessions", "changeTotals"], ({ rescueSessions }) => rescueSessions.listChangeTotals());
  const copingTotals = useCopingTotals();
  if (!listItems || !changeTotals || !copingTotals) return null;

  const changes = computeAverageChanges(changeTotals).filter((change) => change.averageChange !== null);
  const strategies = selectBestStrategies(listItems.strategy, copingTotals);
  if (changes.length === 0 && strategies.length === 0) return null;

  return (
    <Section title={t("rescue.pastResults.title")}>
      {changes.length > 0 && (
        <Panel>
          <AppText variant="caption" color="muted">
            {t("rescue.pastResults.changes")}
          </AppText>
          <ExerciseChanges changes={changes} />
        </Panel>
      )}
      {strategies.length > 0 && (
        <Panel>
          <AppText variant="caption" color="muted">
            {t("rescue.pastResults.strategies")}
          </AppText>
          <StrategyRanking strategies={strategies} />
        </Panel>
      )}
    </Section>
  );
}
