import { keepPreviousData } from "@tanstack/react-query";
import Plus from "lucide-react-native/icons/plus";
import { useTranslation } from "react-i18next";
import ActionButton from "@/components/ActionButton";
import AppText from "@/components/AppText";
import RecordRow from "@/components/RecordRow";
import Section from "@/components/Section";
import Spinner from "@/components/Spinner";
import { useToday } from "@/context/TodayContext";
import { useDiaryQuery } from "@/hooks/useDiaryQuery";
import { useOpenEditor } from "@/hooks/useOpenEditor";
import { formatDateTitle, formatDecimal } from "@/utils/formats";
import { ROW_FORMATTERS } from "./rowFormatters";

async function readDay(repositories, date) {
  const rows = [];
  for (const repositoryName of Object.keys(ROW_FORMATTERS)) {
    const records = await repositories[repositoryName].listByDate(date);
    rows.push(...records.map((record) => ({ repositoryName, record })));
  }
  const moodByDate = await repositories.checkIns.getMoodByDate(date, date);
  return { date, rows, mood: moodByDate[date] };
}

export default function DayRecords({ date }) {
  const { t, i18n } = useTranslation();
  const today = useToday();
  const openEditor = useOpenEditor();
  const day = useDiaryQuery(["day", date], (repositories) => readDay(repositories, date), { placeholderData: keepPreviousData });
  if (!day) return <Spinner />;

  return (
    <Section
      title={formatDateTitle(day.date, "weekdayAndDay", i18n.language)}
      detail={day.mood && t("calendar.dayMood", { mood: formatDecimal(day.mood, i18n.language) })}
    >
      {day.rows.length === 0 && <AppText color="muted">{t("calendar.emptyDay")}</AppText>}
      {day.rows.map(({ repositoryName, record }) => (
        <RecordRow
          key={record.id}
          record={record}
          {...ROW_FORMATTERS[repositoryName](record, t, i18n.language)}
          onPress={() => openEditor(repositoryName, { id: record.id })}
        />
      ))}
      {day.date <= today && (
        <ActionButton
          variant="secondary"
          icon={Plus}
          label={t("calendar.addCheckIn")}
          onPress={() => openEditor("checkIns", { backfillDate: day.date })}
        />
      )}
    </Section>
  );
}
