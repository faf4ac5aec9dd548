import Plus from "lucide-react-native/icons/plus";
import { useFieldArray } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import ActionButton from "@/components/ActionButton";
import FormTextField from "@/components/FormTextField";
import Panel from "@/components/Panel";
import { EMPTY_CONTACT } from "@/entities/SafetyPlan";

export default function ContactFields({ control, name, namePlaceholder }) {
  const { t } = useTranslation();
  const { fields, append, remove } = useFieldArray({ control, name });
  const getAccessibleLabel = (labelKey, index) => t("safetyPlan.contact.controlLabel", { label: t(labelKey), contactNumber: index + 1 });

  return (
    <View className="gap-2.5">
      {fields.map((field, index) => (
        <Panel key={field.id}>
          <FormTextField
            control={control}
            name={`${name}.${index}.name`}
            label={t("safetyPlan.contact.name")}
            aria-label={getAccessibleLabel("safetyPlan.contact.name", index)}
            placeholder={namePlaceholder}
          />
          <FormTextField
            control={control}
            name={`${name}.${index}.phone`}
            label={t("safetyPlan.contact.phone")}
            aria-label={getAccessibleLabel("safetyPlan.contact.phone", index)}
            placeholder={t("common.optional")}
            inputMode="tel"
          />
          <ActionButton
            variant="mutedLink"
            label={t("safetyPlan.contact.remove")}
            accessibleLabel={getAccessibleLabel("safetyPlan.contact.remove", index)}
            onPress={() => remove(index)}
            className="-my-2 self-end"
          />
        </Panel>
      ))}
      <ActionButton variant="secondary" icon={Plus} label={t("safetyPlan.contact.add")} onPress={() => append(EMPTY_CONTACT)} />
    </View>
  );
}
