import { useTranslation } from "react-i18next";
import { ANXIETY_MAX } from "@/entities/fields";
import SliderField from "./SliderField";

export default function AnxietyField({ label, value, onChange }) {
  const { t } = useTranslation();
  return (
    <SliderField
      label={label}
      value={value}
      onChange={onChange}
      max={ANXIETY_MAX}
      color="anxiety"
      minLabel={t("common.anxietyMin")}
      maxLabel={t("common.anxietyMax")}
    />
  );
}
