import Moon from "lucide-react-native/icons/moon";
import TrendingDown from "lucide-react-native/icons/trending-down";
import TrendingUp from "lucide-react-native/icons/trending-up";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import AppText from "@/components/AppText";
import IconBadge from "@/components/IconBadge";
import { formatDecimal } from "@/utils/formats";
import { SHORT_SLEEP_HOURS } from "@/utils/statistics/patterns";
import StatsPanel from "./StatsPanel";

const ICONS = { trigger: { lower: TrendingDown, higher: TrendingUp }, shortSleep: { lower: Moon, higher: Moon } };

export default function PatternsPanel({ patterns }) {
  const { t, i18n } = useTranslation();

  function renderPattern({ id, kind, label, dayCount, impact }) {
    const direction = impact < 0 ? "lower" : "higher";
    const difference = formatDecimal(Math.abs(impact), i18n.language);
    return (
      <View key={id} className="flex-row items-start gap-2.5">
        <IconBadge icon={ICONS[kind][direction]} />
        <AppText className="flex-1 self-center">
          {t(`stats.patterns.${kind}.${direction}`, { difference, dayCount, hours: SHORT_SLEEP_HOURS, label })}
        </AppText>
      </View>
    );
  }

  return (
    <StatsPanel title={t("stats.patterns.title")} caption={t(patterns.length > 0 ? "stats.patterns.caption" : "stats.patterns.empty")}>
      {patterns.map(renderPattern)}
    </StatsPanel>
  );
}
