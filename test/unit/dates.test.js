import { assert, integer, property, uniqueArray } from "fast-check";
import { addDays, getMonthStart, listDates, listMonthWeeks } from "@/utils/dates";
import { listMissedDays } from "@/utils/missedDays";
import { listIntegers } from "@/utils/numbers";
import { PROPERTY_OPTIONS } from "../fixtures/propertyOptions";

const MS_PER_DAY = 86_400_000;
// Days since 1970, from 1997 to 2106.
const anyEpochDay = integer({ min: 10_000, max: 50_000 });

function formatEpochDay(epochDay) {
  return new Date(epochDay * MS_PER_DAY).toISOString().slice(0, 10);
}

test("listDates returns each date of any range once", () => {
  const datesAreConsecutive = property(anyEpochDay, integer({ min: 0, max: 70 }), (startDay, dayOffset) => {
    const startDate = formatEpochDay(startDay);
    expect(listDates(startDate, addDays(startDate, dayOffset))).toEqual(listIntegers(startDay, startDay + dayOffset).map(formatEpochDay));
  });
  assert(datesAreConsecutive, PROPERTY_OPTIONS);
});

test("every date of any month grid is in the column of its weekday", () => {
  const columnsMatchWeekdays = property(anyEpochDay, integer({ min: 0, max: 6 }), (epochDay, weekStartsOn) => {
    const date = formatEpochDay(epochDay);
    const cellIndex = listMonthWeeks(getMonthStart(date), weekStartsOn).flat().indexOf(date);
    expect((weekStartsOn + cellIndex) % 7).toBe(new Date(date).getUTCDay());
  });
  assert(columnsMatchWeekdays, PROPERTY_OPTIONS);
});

test("the missed days of any date are the unlogged days of the last 30 that follow the first check-in", () => {
  const anyLoggedOffsets = uniqueArray(integer({ min: -1, max: 45 }), { minLength: 1 });
  const missedDaysMatchModel = property(anyEpochDay, anyLoggedOffsets, (todayEpochDay, loggedOffsets) => {
    const getDateAtOffset = (offset) => formatEpochDay(todayEpochDay - offset);
    const firstOffset = Math.max(...loggedOffsets);
    const expectedOffsets = listIntegers(1, 30).filter((offset) => offset < firstOffset && !loggedOffsets.includes(offset));
    const diary = { today: getDateAtOffset(0), firstCheckInDate: getDateAtOffset(firstOffset), loggedDates: loggedOffsets.map(getDateAtOffset) };
    expect(listMissedDays(diary)).toEqual(expectedOffsets.map(getDateAtOffset));
  });
  assert(missedDaysMatchModel, PROPERTY_OPTIONS);
});

test("an empty diary has no missed days", () => {
  expect(listMissedDays({ today: "2027-03-18", firstCheckInDate: null, loggedDates: [] })).toEqual([]);
});

test("paging back from the 31st reaches the previous month", () => {
  expect(getMonthStart("2027-03-31", -1)).toBe("2027-02-01");
});
