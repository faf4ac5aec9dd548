import Pencil from "lucide-react-native/icons/pencil";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import AppText from "@/components/AppText";
import IconBadge from "@/components/IconBadge";
import Panel from "@/components/Panel";
import Touchable from "@/components/Touchable";
import { COLORS } from "@/utils/tokens";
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
      <View className="-mr-2 -mt-1 flex-row items-center">
        <IconBadge icon={section.icon} />
        <AppText variant="heading" role="heading" aria-level={2} className="ml-2.5 flex-1">
          {title}
        </AppText>
        <Touchable label={t("safetyPlan.editSection", { title })} onPress={onEdit} className="h-11 w-11 items-center justify-center">
          <Pencil size={18} color={COLORS.muted} />
        </Touchable>
      </View>
      <SectionContent plan={plan} section={section} />
    </Panel>
  );
}
