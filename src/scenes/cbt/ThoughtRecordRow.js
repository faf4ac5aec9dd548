import { useTranslation } from "react-i18next";
import { EXERCISE_ICONS } from "@/components/exerciseIcons";
import RecordRow from "@/components/RecordRow";
import { useFormatRecordDate } from "@/hooks/useFormatRecordDate";
import { useOpenEditor } from "@/hooks/useOpenEditor";
import { joinDetails } from "@/utils/text";

export default function ThoughtRecordRow({ record }) {
  const { id, date, kind, thought, intensityBefore, intensityAfter } = record;
  const { t } = useTranslation();
  const formatRecordDate = useFormatRecordDate();
  const openEditor = useOpenEditor();
  return (
    <RecordRow
      record={record}
      icon={EXERCISE_ICONS[kind]}
      title={thought}
      subtitle={joinDetails([formatRecordDate(date), t(`exercises.${kind}`)])}
      excerpt={t(intensityAfter === null ? "cbt.intensityValue" : "cbt.intensityChange", { intensityBefore, intensityAfter })}
      onPress={() => openEditor("thoughtRecords", { id })}
    />
  );
}
