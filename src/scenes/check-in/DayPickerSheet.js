import { useState } from "react";
import { useTranslation } from "react-i18next";
import AppText from "@/components/AppText";
import Chip from "@/components/Chip";
import ChipGroup from "@/components/ChipGroup";
import FieldError from "@/components/FieldError";
import MonthGrid from "@/components/MonthGrid";
import PeriodPager from "@/components/PeriodPager";
import Sheet from "@/components/Sheet";
import Touchable from "@/components/Touchable";
import { useSession } from "@/context/SessionContext";
import { useToday } from "@/context/TodayContext";
import { getWeekStartsOn } from "@/entities/Settings";
import { addDays, getDayOfMonth, getMonthStart } from "@/utils/dates";
import { formatDateTitle } from "@/utils/formats";

export default function DayPickerSheet({ selectedDate, onSelect, onClose }) {
  const { t, i18n } = useTranslation();
  const today = useToday();
  const { settings } = useSession();
  const [monthStart, setMonthStart] = useState(getMonthStart(selectedDate));
  const [isFutureRejected, setIsFutureRejected] = useState(false);

  function renderDay(date) {
    const isSelected = date === selectedDate;
    const unselectedColor = date > today ? "muted" : "ink";
    const unselectedClasses = date > today ? "" : "bg-card";
    return (
      <Touchable
        role="radio"
        label={formatDateTitle(date, "full", i18n.language)}
        isChecked={isSelected}
        onPress={() => (date > today ? setIsFutureRejected(true) : onSelect(date))}
        className={`min-h-11 items-center justify-center rounded-cell ${isSelected ? "bg-tide" : unselectedClasses}`}
      >
        <AppText variant={date > today ? "body" : "bodyStrong"} color={isSelected ? "night" : unselectedColor}>
          {getDayOfMonth(date)}
        </AppText>
      </Touchable>
    );
  }

  return (
    <Sheet title={t("checkIn.chooseDay")} onClose={onClose}>
      <ChipGroup>
        <Chip role="button" label={t("dates.today")} onPress={() => onSelect(today)} />
        <Chip role="button" label={t("dates.yesterday")} onPress={() => onSelect(addDays(today, -1))} />
      </ChipGroup>
      <FieldError message={isFutureRejected && t("validation.futureDate")} />
      <PeriodPager unit="month" periodStart={monthStart} maxDate={addDays(today, 1)} onChange={setMonthStart} />
      <MonthGrid monthStart={monthStart} weekStartsOn={getWeekStartsOn(settings)} renderDay={renderDay} />
    </Sheet>
  );
}
