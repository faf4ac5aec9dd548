import { useTranslation } from "react-i18next";
import LoadingPage from "@/components/LoadingPage";
import { COPING_RATING_MAX } from "@/entities/CheckIn";
import { useDiaryQuery } from "@/hooks/useDiaryQuery";
import { useListItems } from "@/hooks/useListItems";
import { addStrategyRatings, MIN_USE_COUNT } from "@/utils/effectiveness";
import { formatDecimal } from "@/utils/formats";
import { joinDetails } from "@/utils/text";
import ItemListPage from "./ItemListPage";

export default function CopingScreen() {
  const { t, i18n } = useTranslation();
  const listItems = useListItems();
  const copingTotals = useDiaryQuery(["checkIns", "copingTotals"], ({ checkIns }) => checkIns.listCopingTotals());
  const title = t("sections.coping");
  if (!listItems || !copingTotals) return <LoadingPage title={title} />;

  function formatMetric({ useCount, averageRating }) {
    if (useCount === 0) return { detail: t("lists.unused") };
    const usesText = t("common.uses", { count: useCount });
    if (averageRating === null) return { detail: joinDetails([usesText, t("common.moreUsesNeeded", { count: MIN_USE_COUNT - useCount })]) };
    const value = formatDecimal(averageRating, i18n.language);
    return { detail: usesText, value, accessibleValue: t("lists.averageRating", { value }), fraction: averageRating / COPING_RATING_MAX };
  }

  const strategies = addStrategyRatings(listItems.strategy, copingTotals).map((strategy) => ({ ...strategy, metric: formatMetric(strategy) }));
  return <ItemListPage kind="strategy" title={title} storedItems={strategies} />;
}
