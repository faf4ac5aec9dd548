import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { getMonthStart } from "@/utils/dates";
import { formatDateTitle } from "@/utils/formats";
import AppText from "./AppText";
import IconButton from "./IconButton";

const UNITS = { month: { monthCount: 1, patternName: "monthAndYear" }, year: { monthCount: 12, patternName: "year" } };

// unit is "month" or "year". onChange receives the first date of the new period, which never starts after maxDate.
export default function PeriodPager({ unit, periodStart, maxDate, onChange }) {
  const { t, i18n } = useTranslation();
  const { monthCount, patternName } = UNITS[unit];
  const nextStart = getMonthStart(periodStart, monthCount);
  return (
    <View className="-mx-2 flex-row items-center">
      <IconButton
        isRepeatable
        icon={ChevronLeft}
        label={t(`dates.previous.${unit}`)}
        onPress={() => onChange(getMonthStart(periodStart, -monthCount))}
      />
      <AppText variant="heading" role="heading" aria-level={2} aria-live="polite" className="flex-1 text-center">
        {formatDateTitle(periodStart, patternName, i18n.language)}
      </AppText>
      <IconButton
        isRepeatable
        icon={ChevronRight}
        label={t(`dates.next.${unit}`)}
        isDisabled={nextStart > maxDate}
        onPress={() => onChange(nextStart)}
      />
    </View>
  );
}
