import { useDeferredValue } from "react";
import { useTranslation } from "react-i18next";
import AppText from "@/components/AppText";
import DayRecords from "./DayRecords";
import MoodLegend from "./MoodLegend";

// The content below the grid. selectedDate is null when the grid shows no selected day.
export default function CalendarDetails({ unit, selectedDate }) {
  const { t } = useTranslation();
  // Deferred, so that the grid is painted first.
  const isRendered = useDeferredValue(true, false);
  if (!isRendered) return null;

  return (
    <>
      <MoodLegend />
      {selectedDate ? (
        <DayRecords date={selectedDate} />
      ) : (
        <AppText color="muted" className="text-center">
          {t(`calendar.hints.${unit}`)}
        </AppText>
      )}
    </>
  );
}
