import { useTranslation } from "react-i18next";
import { View } from "react-native";
import AppText from "@/components/AppText";
import { formatCalendarDate } from "@/utils/formats";
import { getValueY, PLOT_HEIGHT } from "./geometry";

// The labels are Text, not SVG, so they follow the system text size. The axes have room for twice the default size.
const LABEL_PROPS = { variant: "caption", color: "muted", maxFontSizeMultiplier: 2 };
const VERTICAL_CENTERING = [{ translateY: "-50%" }];

export function ValueAxis({ valueTicks, formatTick }) {
  return (
    <View aria-hidden className="-ml-3 w-9">
      {valueTicks.map((value) => (
        <AppText
          key={value}
          {...LABEL_PROPS}
          className="absolute right-0"
          style={{ top: `${(getValueY(value, valueTicks) / PLOT_HEIGHT) * 100}%`, transform: VERTICAL_CENTERING }}
        >
          {formatTick(value)}
        </AppText>
      ))}
    </View>
  );
}

function getAlignmentClass(index, pointCount) {
  if (index === 0) return "text-left";
  return index === pointCount - 1 ? "text-right" : "text-center";
}

export function TimeAxis({ range, tickIndexes }) {
  const { i18n } = useTranslation();
  const { unit, periodStarts } = range;
  return (
    <View aria-hidden className="ml-7 flex-row gap-1">
      {tickIndexes.map((index) => (
        <AppText key={index} {...LABEL_PROPS} className={`flex-1 ${getAlignmentClass(index, periodStarts.length)}`}>
          {formatCalendarDate(periodStarts[index], unit === "month" ? "shortMonth" : "shortDay", i18n.language)}
        </AppText>
      ))}
    </View>
  );
}
