import { memo } from "react";
import { useTranslation } from "react-i18next";
import { EXERCISE_ICONS } from "@/components/exerciseIcons";
import ListRow from "@/components/ListRow";
import Section from "@/components/Section";
import { THOUGHT_RECORD_KINDS } from "@/entities/ThoughtRecord";
import { useOpenEditor } from "@/hooks/useOpenEditor";

function ExerciseChoices() {
  const { t } = useTranslation();
  const openEditor = useOpenEditor();
  return (
    <Section title={t("cbt.startExercise")}>
      {THOUGHT_RECORD_KINDS.map((kind) => (
        <ListRow
          key={kind}
          icon={EXERCISE_ICONS[kind]}
          title={t(`exercises.${kind}`)}
          subtitle={t(`cbt.descriptions.${kind}`)}
          onPress={() => openEditor("thoughtRecords", { kind })}
        />
      ))}
    </Section>
  );
}

// The screen re-renders with each page of records.
export default memo(ExerciseChoices);
