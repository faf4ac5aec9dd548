import Heart from "lucide-react-native/icons/heart";
import NotebookPen from "lucide-react-native/icons/notebook-pen";
import { EXERCISE_ICONS } from "@/components/exerciseIcons";
import MoodBadge from "@/components/MoodBadge";
import { getMoodLevel } from "@/entities/MoodLevel";
import { getAnxietyChange } from "@/entities/RescueSession";
import { getLocalDate } from "@/utils/dates";
import { formatSignedInteger, formatTime } from "@/utils/formats";
import { formatSessionProgress } from "@/utils/sessionProgress";
import { createExcerpt, isBlank, joinDetails } from "@/utils/text";

function formatCheckInRow(checkIn, t, language) {
  // The creation time of a backfilled check-in says nothing about its date.
  const isSameDay = getLocalDate(checkIn.createdAt) === checkIn.date;
  const emotions = [...checkIn.emotions.map((key) => t(`emotions.${key}`)), ...checkIn.customEmotions];
  return {
    badge: <MoodBadge mood={checkIn.mood} />,
    title: joinDetails([t(getMoodLevel(checkIn.mood).labelKey), checkIn.anxiety !== null && t("calendar.anxiety", { value: checkIn.anxiety })]),
    subtitle: joinDetails([isSameDay && formatTime(checkIn.createdAt, language), emotions.join(", ")]) || t("titles.checkIn"),
    excerpt: createExcerpt(checkIn.note),
  };
}

function formatJournalRow(entry, t) {
  return { icon: NotebookPen, title: isBlank(entry.title) ? t("common.untitled") : entry.title, subtitle: t("titles.journal") };
}

function formatGratitudeRow(entry, t) {
  return { icon: Heart, title: joinDetails(entry.items), subtitle: t("titles.gratitude") };
}

function formatThoughtRecordRow(record, t) {
  return { icon: EXERCISE_ICONS[record.kind], title: record.thought, subtitle: t(`exercises.${record.kind}`) };
}

function formatRescueSessionRow(session, t, language) {
  const anxietyChange = getAnxietyChange(session);
  return {
    icon: EXERCISE_ICONS[session.kind],
    title: joinDetails([
      t(`exercises.${session.kind}`),
      anxietyChange !== null && t("calendar.anxiety", { value: formatSignedInteger(anxietyChange) }),
    ]),
    subtitle: joinDetails([formatTime(session.startedAt, language), formatSessionProgress(session, t)]),
  };
}

// Maps each repository shown in the calendar to the function that returns a record's RecordRow props.
export const ROW_FORMATTERS = {
  checkIns: formatCheckInRow,
  journalEntries: formatJournalRow,
  gratitudeEntries: formatGratitudeRow,
  thoughtRecords: formatThoughtRecordRow,
  rescueSessions: formatRescueSessionRow,
};
