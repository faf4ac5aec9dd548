import { useTranslation } from "react-i18next";
import FormTextField from "@/components/FormTextField";
import StepExample from "./StepExample";

export default function TextInputs({ control, step, example }) {
  const { t } = useTranslation();
  return (
    <>
      {step.fieldNames.map((name) => (
        <FormTextField
          key={name}
          control={control}
          name={name}
          size="paragraph"
          label={t(`cbt.labels.${name}`)}
          placeholder={t(name === "thought" ? "cbt.thoughtPlaceholder" : "common.optional")}
        />
      ))}
      <StepExample text={example} />
    </>
  );
}
