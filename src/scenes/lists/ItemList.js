import { useTranslation } from "react-i18next";
import LoadingPage from "@/components/LoadingPage";
import { useCopingTotals } from "@/hooks/useCopingTotals";
import { useListItems } from "@/hooks/useListItems";
import { addStrategyRatings } from "@/utils/effectiveness";
import { formatStrategyMetric } from "@/utils/strategyMetric";
import ItemListPage from "./ItemListPage";

const TITLE_KEYS = { symptom: "sections.symptoms", trigger: "sections.triggers", strategy: "sections.coping" };

export default function ItemList({ kind, initialEditedId = null }) {
  const { t, i18n } = useTranslation();
  const hasRatings = kind === "strategy";
  const items = useListItems()?.[kind];
  const copingTotals = useCopingTotals({ enabled: hasRatings });
  const title = t(TITLE_KEYS[kind]);
  if (!items || (hasRatings && !copingTotals)) return <LoadingPage title={title} />;

  const addMetric = (strategy) => ({ ...strategy, metric: formatStrategyMetric(strategy, t, i18n.language) });
  const storedItems = hasRatings ? addStrategyRatings(items, copingTotals).map(addMetric) : items;
  return <ItemListPage kind={kind} title={title} storedItems={storedItems} initialEditedId={initialEditedId} />;
}
