import { Fragment, memo, useDeferredValue, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import FormTextField from "@/components/FormTextField";
import Section from "@/components/Section";
import SectionHeading from "@/components/SectionHeading";
import { useSession } from "@/context/SessionContext";
import { ENERGY_LEVELS, MEDICATION_ANSWERS } from "@/entities/CheckIn";
import AnxietyField from "./AnxietyField";
import CopingRatings from "./CopingRatings";
import EmotionSection from "./EmotionSection";
import ListItemPicker from "./ListItemPicker";
import { listVisibleSections } from "./sectionVisibility";
import SingleChoiceSection from "./SingleChoiceSection";
import SleepField from "./SleepField";
import { useLabelEntry } from "./useLabelEntry";

// These fill the first screen, so they are painted before the others render.
const INITIAL_SECTION_COUNT = 2;
const MEDICATION_OPTIONS = MEDICATION_ANSWERS.map((value) => ({ value, labelKey: `medication.${value}` }));

function OptionalSections({ form, listItems }) {
  const { t } = useTranslation();
  const { settings } = useSession();
  const [sectionNames] = useState(() => listVisibleSections(form.getValues(), settings.hiddenSections));
  const renderedCount = useDeferredValue(sectionNames.length, INITIAL_SECTION_COUNT);
  const labelEntry = useLabelEntry(form, listItems);
  const { control } = form;

  function renderPicker(kind) {
    return <ListItemPicker control={control} kind={kind} items={listItems[kind]} labelEntry={labelEntry} />;
  }

  const sections = {
    emotions: <EmotionSection control={control} labelEntry={labelEntry} />,
    anxiety: <AnxietyField control={control} />,
    symptoms: <Section title={t("sections.symptoms")}>{renderPicker("symptom")}</Section>,
    triggers: <Section title={t("sections.triggers")}>{renderPicker("trigger")}</Section>,
    coping: (
      <Section title={t("sections.coping")}>
        {renderPicker("strategy")}
        <CopingRatings control={control} strategies={listItems.strategy} />
      </Section>
    ),
    sleep: <SleepField control={control} />,
    energy: <SingleChoiceSection control={control} name="energy" options={ENERGY_LEVELS} />,
    medication: <SingleChoiceSection control={control} name="medication" options={MEDICATION_OPTIONS} />,
    note: (
      <View className="gap-3">
        <SectionHeading title={t("sections.note")} />
        <FormTextField
          control={control}
          name="note"
          label={t("sections.note")}
          isLabelHidden
          size="paragraph"
          placeholder={t("checkIn.notePlaceholder")}
        />
      </View>
    ),
  };

  return sectionNames.slice(0, renderedCount).map((name) => <Fragment key={name}>{sections[name]}</Fragment>);
}

// The editor re-renders at each stage of a save.
export default memo(OptionalSections);
