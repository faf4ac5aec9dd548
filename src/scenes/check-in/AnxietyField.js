import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import SliderField from "@/components/SliderField";
import { ANXIETY_MAX } from "@/entities/fields";

export default function AnxietyField({ control }) {
  const { t } = useTranslation();
  const { value, onChange } = useController({ control, name: "anxiety" }).field;
  return (
    <SliderField
      label={t("sections.anxiety")}
      value={value}
      onChange={onChange}
      max={ANXIETY_MAX}
      color="anxiety"
      minLabel={t("common.anxietyMin")}
      maxLabel={t("common.anxietyMax")}
    />
  );
}
