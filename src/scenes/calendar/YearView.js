import { View } from "react-native";
import { getMonthStart } from "@/utils/dates";
import { listIntegers } from "@/utils/numbers";
import MonthPixels from "./MonthPixels";

const LAST_MONTH_INDEX = 11;

export default function YearView({ period, onSelectMonth }) {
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
