import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Page from "@/components/Page";
import PeriodPager from "@/components/PeriodPager";
import SegmentedControl from "@/components/SegmentedControl";
import TitleBanner from "@/components/TitleBanner";
import { useToday } from "@/context/TodayContext";
import { getMonthStart, getYearStart } from "@/utils/dates";
import CalendarPeriod from "./CalendarPeriod";

const UNITS = ["month", "year"];

export default function CalendarScreen({ route }) {
  const { t } = useTranslation();
  const today = useToday();
  const [selectedDate, setSelectedDate] = useState(route.params?.date ?? today);
  const [monthStart, setMonthStart] = useState(getMonthStart(selectedDate));
  const [unit, setUnit] = useState("month");
  const isMonthView = unit === "month";
  const periodStart = isMonthView ? monthStart : getYearStart(monthStart);
  const isSelectionVisible = isMonthView && getMonthStart(selectedDate) === monthStart;

  function openMonth(selectedMonthStart) {
    setMonthStart(selectedMonthStart);
    setUnit("month");
  }

  return (
    <Page header={<TitleBanner title={t("titles.calendar")} />}>
      <View className="-mb-3 gap-1">
        <SegmentedControl
          label={t("calendar.view")}
          options={UNITS.map((value) => ({ value, label: t(`calendar.units.${value}`) }))}
          value={unit}
          onChange={setUnit}
        />
        <PeriodPager unit={unit} periodStart={periodStart} maxDate={today} onChange={setMonthStart} />
      </View>
      <CalendarPeriod
        key={unit}
        unit={unit}
        periodStart={periodStart}
        selectedDate={isSelectionVisible ? selectedDate : null}
        onSelectDate={setSelectedDate}
        onSelectMonth={openMonth}
      />
    </Page>
  );
}
