import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import SliderField from "@/components/SliderField";
import { SLEEP_HOURS_MAX, SLEEP_HOURS_STEP } from "@/entities/CheckIn";

export default function SleepField({ control }) {
  const { t } = useTranslation();
  const { value, onChange } = useController({ control, name: "sleepHours" }).field;
  const formatHours = (hours) => t("common.hours", { hours });
  return (
    <SliderField
      label={t("sections.sleep")}
      value={value}
      onChange={onChange}
      max={SLEEP_HOURS_MAX}
      step={SLEEP_HOURS_STEP}
      minLabel={formatHours(0)}
      maxLabel={formatHours(SLEEP_HOURS_MAX)}
      formatValue={formatHours}
    />
  );
}
