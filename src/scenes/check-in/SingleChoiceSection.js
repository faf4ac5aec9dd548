import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import Chip from "@/components/Chip";
import ChipGroup from "@/components/ChipGroup";
import Section from "@/components/Section";

// Pressing the selected option clears the answer.
export default function SingleChoiceSection({ control, name, options }) {
  const { t } = useTranslation();
  const { value: answer, onChange: setAnswer } = useController({ control, name }).field;
  return (
    <Section title={t(`sections.${name}`)}>
      <ChipGroup>
        {options.map(({ value, labelKey }) => (
          <Chip
            key={value}
            role="radio"
            label={t(labelKey)}
            isChecked={value === answer}
            onPress={() => setAnswer(value === answer ? null : value)}
          />
        ))}
      </ChipGroup>
    </Section>
  );
}
