import { View } from "react-native";
import Spinner from "@/components/Spinner";
import { getMonthEnd, getMonthStart } from "@/utils/dates";
import { listIntegers } from "@/utils/numbers";
import MonthPixels from "./MonthPixels";
import { usePeriodMoods } from "./usePeriodMoods";

const LAST_MONTH_INDEX = 11;

export default function YearView({ yearStart, onSelectMonth }) {
  const period = usePeriodMoods(yearStart, getMonthEnd(getMonthStart(yearStart, LAST_MONTH_INDEX)));
  if (!period) return <Spinner />;

  return (
    <View className="-m-1 flex-row flex-wrap">
      {listIntegers(0, LAST_MONTH_INDEX).map((monthIndex) => (
        <View key={monthIndex} className="w-[33.33%] p-1">
          <MonthPixels monthStart={getMonthStart(period.startDate, monthIndex)} moodByDate={period.moodByDate} onSelect={onSelectMonth} />
        </View>
      ))}
    </View>
  );
}
