import { useState } from "react";
import { ErrorBoundary } from "react-error-boundary";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import AppText from "@/components/AppText";
import EmergencyNotice from "@/components/EmergencyNotice";
import Page from "@/components/Page";
import TitleBanner from "@/components/TitleBanner";
import { useSession } from "@/context/SessionContext";
import { DEFAULT_CYCLE_COUNT } from "@/entities/RescueSession";
import AnxietyPicker from "./AnxietyPicker";
import CycleStepper from "./CycleStepper";
import PastResults from "./PastResults";
import SafetyPlanRow from "./SafetyPlanRow";
import StartButton from "./StartButton";
import { useStartExercise } from "./useStartExercise";

export default function RescueScreen() {
  const { t } = useTranslation();
  const isUnlocked = useSession().status === "unlocked";
  const startExercise = useStartExercise();
  const [anxietyBefore, setAnxietyBefore] = useState(null);
  const [cycleCount, setCycleCount] = useState(DEFAULT_CYCLE_COUNT);

  return (
    <Page header={<TitleBanner title={t("titles.rescue")} subtitle={t("rescue.subtitle")} />}>
      <AnxietyPicker label={t("rescue.anxietyNow")} hint={t("common.optional")} value={anxietyBefore} onChange={setAnxietyBefore} />
      <View className="gap-2.5">
        <View className="rounded-card bg-raised">
          <StartButton kind="breathing" onPress={() => startExercise({ kind: "breathing", anxietyBefore, cycleCount })} />
          <CycleStepper value={cycleCount} onChange={setCycleCount} />
        </View>
        <StartButton kind="grounding" onPress={() => startExercise({ kind: "grounding", anxietyBefore, cycleCount })} />
        <SafetyPlanRow />
        <EmergencyNotice />
      </View>
      {isUnlocked && (
        // Its own boundary keeps the start buttons on screen after a failed read.
        <ErrorBoundary fallback={<AppText color="muted">{t("rescue.pastResults.readFailed")}</AppText>}>
          <PastResults />
        </ErrorBoundary>
      )}
    </Page>
  );
}
