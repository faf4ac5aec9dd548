import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Svg, { Path } from "react-native-svg";
import AppText from "@/components/AppText";
import Touchable from "@/components/Touchable";
import { useSession } from "@/context/SessionContext";
import { useToday } from "@/context/TodayContext";
import { getMoodLevel } from "@/entities/MoodLevel";
import { getWeekStartsOn } from "@/entities/Settings";
import { DAYS_PER_WEEK, listMonthWeeks } from "@/utils/dates";
import { formatDateTitle } from "@/utils/formats";
import { mergePathsByColor } from "@/utils/svgPaths";
import { COLORS } from "@/utils/tokens";

const MAX_WEEK_COUNT = 6;
const CELL_SIZE = 12;
// A round-joined stroke around each square gives it rounded corners.
const SQUARE_SIZE = 6;
const STROKE_WIDTH = 4;
const SQUARE_OFFSET = (CELL_SIZE - SQUARE_SIZE) / 2;

function createSquarePath(cellIndex) {
  const x = (cellIndex % DAYS_PER_WEEK) * CELL_SIZE + SQUARE_OFFSET;
  const y = Math.floor(cellIndex / DAYS_PER_WEEK) * CELL_SIZE + SQUARE_OFFSET;
  return `M${x} ${y}h${SQUARE_SIZE}v${SQUARE_SIZE}h-${SQUARE_SIZE}z`;
}

export default function MonthPixels({ monthStart, moodByDate, onSelect }) {
  const { t, i18n } = useTranslation();
  const today = useToday();
  const { settings } = useSession();
  const cells = listMonthWeeks(monthStart, getWeekStartsOn(settings)).flat();
  const loggedDayCount = cells.filter((date) => moodByDate[date]).length;
  const isFuture = monthStart > today;

  function getColor(date) {
    if (moodByDate[date]) return getMoodLevel(moodByDate[date]).color;
    return date > today ? COLORS.raised : COLORS.line;
  }

  const squares = cells.flatMap((date, cellIndex) => (date ? [{ color: getColor(date), pathData: createSquarePath(cellIndex) }] : []));
  return (
    <Touchable
      label={t("calendar.monthSummary", { month: formatDateTitle(monthStart, "shortMonthAndYear", i18n.language), count: loggedDayCount })}
      isDisabled={isFuture}
      onPress={() => onSelect(monthStart)}
      className="gap-1 rounded-cell border border-line bg-card p-2"
    >
      <AppText variant="captionStrong" color={isFuture ? "muted" : "ink"}>
        {formatDateTitle(monthStart, "shortMonth", i18n.language)}
      </AppText>
      <View style={{ aspectRatio: DAYS_PER_WEEK / MAX_WEEK_COUNT }}>
        <Svg width="100%" height="100%" viewBox={`0 0 ${DAYS_PER_WEEK * CELL_SIZE} ${MAX_WEEK_COUNT * CELL_SIZE}`}>
          {Object.entries(mergePathsByColor(squares)).map(([color, pathData]) => (
            <Path key={color} d={pathData} fill={color} stroke={color} strokeWidth={STROKE_WIDTH} strokeLinejoin="round" />
          ))}
        </Svg>
      </View>
    </Touchable>
  );
}
