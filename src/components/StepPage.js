import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, BackHandler, Platform, View } from "react-native";
import ActionButton from "./ActionButton";
import Page from "./Page";
import ProgressBar from "./ProgressBar";
import TitleBanner from "./TitleBanner";

// One step of a guided flow. The header button leaves the flow. Without onNext, the step's content must advance it.
export default function StepPage({ title, stepIndex, stepCount, onBack, onNext, nextLabel, canLeave = true, children }) {
  const { t } = useTranslation();
  const hasPreviousStep = stepIndex > 0;
  const stepLabel = t("common.step", { stepNumber: stepIndex + 1, stepCount });

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(stepLabel);
  }, [stepLabel]);

  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== "android" || !hasPreviousStep) return undefined;
      const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
        onBack();
        return true;
      });
      return () => subscription.remove();
    }, [hasPreviousStep, onBack]),
  );

  return (
    <Page
      scrollKey={stepIndex}
      header={
        <TitleBanner title={title} subtitle={stepLabel} hasBackButton={canLeave} backLabel={t("common.leave")}>
          <View className="px-1 pb-2.5">
            <ProgressBar label={stepLabel} fraction={(stepIndex + 1) / stepCount} />
          </View>
        </TitleBanner>
      }
      footer={
        <View className="flex-row flex-wrap gap-2.5">
          {hasPreviousStep && <ActionButton variant="secondary" label={t("common.back")} onPress={onBack} className="grow" />}
          {onNext && <ActionButton label={nextLabel ?? t("common.next")} onPress={onNext} className="grow-[7]" />}
        </View>
      }
    >
      {children}
    </Page>
  );
}
