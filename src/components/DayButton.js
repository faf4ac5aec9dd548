import { useTranslation } from "react-i18next";
import { formatDateTitle, formatDecimal } from "@/utils/formats";
import Touchable from "./Touchable";

// A button named after its date and that date's mean mood, which is undefined without a check-in.
export default function DayButton({ date, mood, datePatternName = "full", ...touchableProps }) {
  const { t, i18n } = useTranslation();
  const fullDate = formatDateTitle(date, datePatternName, i18n.language);
  const label = mood
    ? t("dates.withMood", { date: fullDate, mood: formatDecimal(mood, i18n.language) })
    : t("dates.withoutCheckIn", { date: fullDate });
  return <Touchable label={label} {...touchableProps} />;
}
