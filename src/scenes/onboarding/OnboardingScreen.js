import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import AppText from "@/components/AppText";
import LanguagePicker from "@/components/LanguagePicker";
import Logo from "@/components/Logo";
import NewPinForm from "@/components/NewPinForm";
import PrivacyNote from "@/components/PrivacyNote";
import SectionHeading from "@/components/SectionHeading";
import StepPage from "@/components/StepPage";
import { useSession } from "@/context/SessionContext";
import { useDiaryMutation } from "@/hooks/useDiaryMutation";

const STEP_NAMES = ["language", "pin", "privacy"];

// Nothing is stored until the last step, so an interrupted onboarding starts again.
export default function OnboardingScreen() {
  const { t, i18n } = useTranslation();
  const { createDiary } = useSession();
  const [stepIndex, setStepIndex] = useState(0);
  const [pin, setPin] = useState(null);
  const creation = useDiaryMutation(() => createDiary({ pin, locale: i18n.language }));
  const stepName = STEP_NAMES[stepIndex];
  const pageProps = {
    title: t(`onboarding.titles.${stepName}`),
    stepIndex,
    stepCount: STEP_NAMES.length,
    canLeave: false,
    onBack: () => setStepIndex(stepIndex - 1),
  };

  function handlePinChosen(chosenPin) {
    setPin(chosenPin);
    setStepIndex(stepIndex + 1);
  }

  function finishOnboarding() {
    if (!creation.isPending) creation.mutate();
  }

  if (stepName === "language") {
    return (
      <StepPage {...pageProps} onNext={() => setStepIndex(stepIndex + 1)}>
        <View className="items-center gap-2 py-2">
          <Logo size={112} />
          <AppText color="muted" className="text-center">
            {t("onboarding.introduction")}
          </AppText>
        </View>
        <SectionHeading title={t("onboarding.chooseLanguage")} />
        <LanguagePicker value={i18n.language} onChange={i18n.changeLanguage} />
      </StepPage>
    );
  }
  if (stepName === "pin") {
    return (
      <StepPage {...pageProps}>
        <View className="grow justify-center">
          <NewPinForm title={t("onboarding.choosePin")} onSubmit={handlePinChosen} />
        </View>
      </StepPage>
    );
  }
  return (
    <StepPage {...pageProps} nextLabel={t("onboarding.finish")} onNext={finishOnboarding}>
      <PrivacyNote />
    </StepPage>
  );
}
