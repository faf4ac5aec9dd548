import { useEffect, useEffectEvent } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, View } from "react-native";
import ActionButton from "@/components/ActionButton";
import AppText from "@/components/AppText";
import BreathingCircle from "./BreathingCircle";
import { getBreathingState } from "./breathingPhases";
import GradientPage from "./GradientPage";
import { playLightHaptic } from "./haptics";
import KeepAwake from "./KeepAwake";
import { useExerciseTimer } from "./useExerciseTimer";

// At the end of each cycle, onProgress receives the session fields { cycles, completed }.
export default function BreathingExercise({ cycleCount, onProgress, onStop }) {
  const { t } = useTranslation();
  const { elapsedMs, isRunning, pauseTimer, resumeTimer } = useExerciseTimer();
  const { phase, remainingMs, remainingSeconds, cycleNumber, completedCycleCount, isFinished } = getBreathingState(elapsedMs, cycleCount);
  const instructionKey = isRunning ? `breathing.phases.${phase.name}` : "breathing.paused";
  const title = t(`${instructionKey}.title`);

  useEffect(() => {
    playLightHaptic();
  }, [phase, isFinished]);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  const reportProgress = useEffectEvent(onProgress);
  useEffect(() => {
    if (completedCycleCount > 0) reportProgress({ cycles: completedCycleCount, completed: isFinished });
  }, [completedCycleCount, isFinished]);

  return (
    <GradientPage
      footer={
        <>
          <View className="min-w-32 max-w-full grow">
            <ActionButton
              variant="secondary"
              label={t(isRunning ? "breathing.pause" : "breathing.resume")}
              onPress={isRunning ? pauseTimer : resumeTimer}
            />
          </View>
          <View className="min-w-32 max-w-full grow">
            <ActionButton variant="secondary" label={t("breathing.stop")} onPress={onStop} />
          </View>
        </>
      }
    >
      {isRunning && <KeepAwake />}
      <AppText color="muted">{t("breathing.cycle", { cycleNumber, cycleCount })}</AppText>
      <View className="w-full items-center gap-8">
        <BreathingCircle targetExpansion={phase.targetExpansion} remainingMs={remainingMs} isRunning={isRunning}>
          <AppText variant="figure" color="night" role="timer" maxFontSizeMultiplier={2}>
            {remainingSeconds}
          </AppText>
        </BreathingCircle>
        <View className="w-full">
          <AppText variant="display" role="heading" aria-level={1} className="text-center">
            {title}
          </AppText>
          <AppText color="muted" className="text-center">
            {t(`${instructionKey}.hint`)}
          </AppText>
        </View>
      </View>
      <AppText variant="caption" color="muted" className="text-center">
        {t("breathing.dizzinessWarning")}
      </AppText>
    </GradientPage>
  );
}
