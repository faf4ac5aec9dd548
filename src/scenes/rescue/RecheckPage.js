import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, View } from "react-native";
import ActionButton from "@/components/ActionButton";
import MoodField from "@/components/MoodField";
import Page from "@/components/Page";
import TitleBanner from "@/components/TitleBanner";
import { HIGH_ANXIETY_THRESHOLD } from "@/entities/fields";
import { closeScreen } from "@/utils/closeScreen";
import AnxietyPicker from "./AnxietyPicker";
import { getRecheckOutcome } from "./recheckOutcome";
import RecheckResult from "./RecheckResult";
import SafetyPlanRow from "./SafetyPlanRow";
import { useStartExercise } from "./useStartExercise";

// onSave receives the changed fields of session, or nothing to retry a failed write.
export default function RecheckPage({ session, cycleCount, isSaved, hasSaveFailed, onSave }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const startExercise = useStartExercise();
  const otherKind = session.kind === "breathing" ? "grounding" : "breathing";
  const needsMoreSupport = getRecheckOutcome(session) === "notDecreased" || session.anxietyAfter >= HIGH_ANXIETY_THRESHOLD;
  const question = t("recheck.question");

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(question);
  }, [question]);

  // Leaving retries a failed write, but never waits for it.
  useEffect(() => {
    if (!hasSaveFailed) return undefined;
    return navigation.addListener("beforeRemove", () => onSave());
  }, [navigation, hasSaveFailed, onSave]);

  const otherExerciseButton = (
    <ActionButton
      variant="secondary"
      label={t(`recheck.tryOther.${otherKind}`)}
      onPress={() => startExercise({ kind: otherKind, anxietyBefore: session.anxietyAfter, cycleCount })}
    />
  );

  return (
    <Page
      header={<TitleBanner title={t("recheck.title")} subtitle={question} />}
      footer={<ActionButton label={t("common.done")} onPress={() => closeScreen(navigation)} />}
    >
      <AnxietyPicker label={t("sections.anxiety")} value={session.anxietyAfter} onChange={(anxietyAfter) => onSave({ anxietyAfter })} />
      <RecheckResult session={session} isSaved={isSaved} hasSaveFailed={hasSaveFailed} onRetry={onSave} />
      {needsMoreSupport && (
        <View className="gap-2.5">
          {otherExerciseButton}
          <SafetyPlanRow />
        </View>
      )}
      <MoodField hint={t("common.optional")} value={session.moodAfter} onChange={(moodAfter) => onSave({ moodAfter })} />
      {!needsMoreSupport && <View className="grow justify-end">{otherExerciseButton}</View>}
    </Page>
  );
}
