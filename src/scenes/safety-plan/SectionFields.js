import { useTranslation } from "react-i18next";
import { View } from "react-native";
import AppText from "@/components/AppText";
import FormTextField from "@/components/FormTextField";
import IconBadge from "@/components/IconBadge";
import ContactFields from "./ContactFields";

export default function SectionFields({ control, section: { name, icon, hasContacts } }) {
  const { t } = useTranslation();
  const title = t(`safetyPlan.sections.${name}.title`);
  const example = t(`safetyPlan.sections.${name}.example`);
  return (
    <>
      <View className="gap-2">
        <View className="flex-row items-center gap-2.5">
          <IconBadge icon={icon} />
          <AppText variant="heading" role="heading" aria-level={2} className="flex-1">
            {title}
          </AppText>
        </View>
        <AppText color="muted">{t(`safetyPlan.sections.${name}.hint`)}</AppText>
      </View>
      {hasContacts ? (
        <ContactFields control={control} name={name} namePlaceholder={example} />
      ) : (
        <FormTextField control={control} name={name} label={title} isLabelHidden size="paragraph" placeholder={example} />
      )}
    </>
  );
}
