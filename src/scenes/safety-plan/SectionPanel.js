import { useTranslation } from "react-i18next";
import { View } from "react-native";
import AppText from "@/components/AppText";
import EditButton from "@/components/EditButton";
import IconBadge from "@/components/IconBadge";
import Panel from "@/components/Panel";
import ContactRow from "./ContactRow";

function SectionContent({ plan, section }) {
  const { t } = useTranslation();
  if (plan.unreadableFields.includes(section.name)) {
    return (
      <View>
        <AppText variant="bodyStrong" color="danger">
          {t("editor.unreadable")}
        </AppText>
        <AppText color="muted">{t("safetyPlan.unreadableSection")}</AppText>
      </View>
    );
  }
  if (section.hasContacts) return plan[section.name].map((contact, index) => <ContactRow key={index} contact={contact} />);
  return <AppText>{plan[section.name]}</AppText>;
}

export default function SectionPanel({ plan, section, onEdit }) {
  const { t } = useTranslation();
  const title = t(`safetyPlan.sections.${section.name}.title`);
  return (
    <Panel role="group" aria-label={title}>
      <View className="-mt-1 flex-row items-center">
        <IconBadge icon={section.icon} />
        <AppText variant="heading" role="heading" aria-level={2} className="ml-2.5 flex-1">
          {title}
        </AppText>
        <EditButton fieldLabel={title} onPress={onEdit} />
      </View>
      <SectionContent plan={plan} section={section} />
    </Panel>
  );
}
