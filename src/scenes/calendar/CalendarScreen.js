import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Page from "@/components/Page";
import PeriodPager from "@/components/PeriodPager";
import SegmentedControl from "@/components/SegmentedControl";
import TitleBanner from "@/components/TitleBanner";
import { useToday } from "@/context/TodayContext";
import { getMonthStart, getYearStart } from "@/utils/dates";
import CalendarDetails from "./CalendarDetails";
import MonthView from "./MonthView";
import YearView from "./YearView";

const UNITS = ["month", "year"];

export default function CalendarScreen({ route }) {
  const { t } = useTranslation();
  const today = useToday();
  const [selectedDate, setSelectedDate] = useState(route.params?.date ?? today);
  const [monthStart, setMonthStart] = useState(getMonthStart(selectedDate));
  const [unit, setUnit] = useState("month");
  const isMonthView = unit === "month";
  const isSelectionVisible = isMonthView && getMonthStart(selectedDate) === monthStart;

  function openMonth(selectedMonthStart) {
    setMonthStart(selectedMonthStart);
    setUnit("month");
  }

  return (
    <Page header={<TitleBanner title={t("titles.calendar")} />}>
      <View className="gap-1">
        <SegmentedControl
          label={t("calendar.view")}
          options={UNITS.map((value) => ({ value, label: t(`calendar.units.${value}`) }))}
          value={unit}
          onChange={setUnit}
        />
        <PeriodPager unit={unit} periodStart={isMonthView ? monthStart : getYearStart(monthStart)} maxDate={today} onChange={setMonthStart} />
        {isMonthView ? (
          <MonthView monthStart={monthStart} selectedDate={selectedDate} onSelectDate={setSelectedDate} />
        ) : (
          <YearView yearStart={getYearStart(monthStart)} onSelectMonth={openMonth} />
        )}
      </View>
      <CalendarDetails unit={unit} selectedDate={isSelectionVisible ? selectedDate : null} />
    </Page>
  );
}
