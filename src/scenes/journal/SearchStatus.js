import Search from "lucide-react-native/icons/search";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, View } from "react-native";
import AppText from "@/components/AppText";
import EmptyState from "@/components/EmptyState";
import Notice from "@/components/Notice";
import ProgressBar from "@/components/ProgressBar";

export default function SearchStatus({ searchState }) {
  const { results, unreadableCount, searchedFraction, isComplete } = searchState;
  const { t } = useTranslation();
  const hasResults = results.length > 0;
  const outcomeText = hasResults ? t("journal.search.resultCount", { count: results.length }) : t("journal.search.emptyTitle");

  useEffect(() => {
    if (isComplete) AccessibilityInfo.announceForAccessibility(outcomeText);
  }, [isComplete, outcomeText]);

  return (
    <>
      {unreadableCount > 0 && <Notice icon={TriangleAlert} color="danger" title={t("journal.search.unreadableCount", { count: unreadableCount })} />}
      {isComplete && !hasResults ? (
        <EmptyState icon={Search} title={outcomeText} message={t("journal.search.emptyMessage")} />
      ) : (
        <View className="flex-row items-center gap-3">
          <AppText variant="caption" color="muted" className="shrink">
            {isComplete ? outcomeText : t("journal.search.inProgress")}
          </AppText>
          {!isComplete && (
            <View className="min-w-16 flex-1">
              <ProgressBar label={t("journal.search.inProgress")} fraction={searchedFraction} />
            </View>
          )}
        </View>
      )}
    </>
  );
}
