import Shield from "lucide-react-native/icons/shield";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import ActionButton from "@/components/ActionButton";
import EmergencyNotice from "@/components/EmergencyNotice";
import EmptyState from "@/components/EmptyState";
import ListRow from "@/components/ListRow";
import LoadingPage from "@/components/LoadingPage";
import Page from "@/components/Page";
import Section from "@/components/Section";
import TitleBanner from "@/components/TitleBanner";
import { SAFETY_PLAN_ID } from "@/entities/SafetyPlan";
import { useDiaryQuery } from "@/hooks/useDiaryQuery";
import { useDrafts } from "@/hooks/useDrafts";
import { useOpenEditor } from "@/hooks/useOpenEditor";
import { isSectionEmpty, PLAN_SECTIONS } from "./planSections";
import SectionPanel from "./SectionPanel";

export default function SafetyPlanScreen() {
  const { t } = useTranslation();
  const openEditor = useOpenEditor();
  const plan = useDiaryQuery(["safetyPlans", SAFETY_PLAN_ID], ({ safetyPlans }) => safetyPlans.findRecord(SAFETY_PLAN_ID));
  const drafts = useDrafts();
  if (plan === undefined || !drafts) return <LoadingPage title={t("titles.safetyPlan")} />;

  const header = <TitleBanner title={t("titles.safetyPlan")} />;
  const continueLabel = drafts.some((draft) => draft.id === SAFETY_PLAN_ID) ? t("home.continueDraft.safetyPlans") : null;
  const editAllSections = () => openEditor("safetyPlans", { id: SAFETY_PLAN_ID });
  const editSection = (sectionName) => openEditor("safetyPlans", { id: SAFETY_PLAN_ID, sectionName });

  if (plan === null || PLAN_SECTIONS.every((section) => isSectionEmpty(plan, section))) {
    return (
      <Page header={header}>
        <EmptyState icon={Shield} title={t("safetyPlan.emptyTitle")} message={t("safetyPlan.emptyMessage")} />
        <ActionButton label={continueLabel ?? t("safetyPlan.create")} onPress={editAllSections} />
        <EmergencyNotice />
      </Page>
    );
  }

  const filledSections = PLAN_SECTIONS.filter((section) => !isSectionEmpty(plan, section));
  const emptySections = PLAN_SECTIONS.filter((section) => isSectionEmpty(plan, section));
  return (
    <Page header={header}>
      <View className="gap-2.5">
        {filledSections.map((section) => (
          <SectionPanel key={section.name} plan={plan} section={section} onEdit={() => editSection(section.name)} />
        ))}
        <EmergencyNotice />
      </View>
      {emptySections.length > 0 && (
        <Section title={t("safetyPlan.addSections")} detail={t("common.optional")}>
          {emptySections.map(({ name, icon }) => (
            <ListRow key={name} icon={icon} title={t(`safetyPlan.sections.${name}.title`)} onPress={() => editSection(name)} />
          ))}
        </Section>
      )}
      <ActionButton variant="secondary" label={continueLabel ?? t("safetyPlan.review")} onPress={editAllSections} />
    </Page>
  );
}
