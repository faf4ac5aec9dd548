import { useTranslation } from "react-i18next";
import { View } from "react-native";
import AppText from "@/components/AppText";
import ExerciseChanges from "@/components/ExerciseChanges";
import StrategyRanking from "@/components/StrategyRanking";
import ExpandableList from "./ExpandableList";
import StatsPanel from "./StatsPanel";

function ExerciseGroup({ caption, changes }) {
  if (changes.length === 0) return null;
  return (
    <View className="gap-2 border-t border-line pt-3">
      <AppText variant="caption" color="muted">
        {caption}
      </AppText>
      <ExerciseChanges changes={changes} />
    </View>
  );
}

export default function EffectivenessPanel({ strategies, rescueChanges, thoughtRecordChanges }) {
  const { t } = useTranslation();
  const title = t("stats.effectiveness.title");
  return (
    <StatsPanel title={title} caption={t(strategies.length > 0 ? "stats.effectiveness.strategies" : "stats.effectiveness.empty")}>
      <ExpandableList title={title} items={strategies} renderItems={(items) => <StrategyRanking strategies={items} />} />
      <ExerciseGroup caption={t("stats.effectiveness.rescue")} changes={rescueChanges} />
      <ExerciseGroup caption={t("stats.effectiveness.thoughtRecords")} changes={thoughtRecordChanges} />
    </StatsPanel>
  );
}
