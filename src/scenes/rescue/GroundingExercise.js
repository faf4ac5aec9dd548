import Coffee from "lucide-react-native/icons/coffee";
import Ear from "lucide-react-native/icons/ear";
import Eye from "lucide-react-native/icons/eye";
import Flower from "lucide-react-native/icons/flower-2";
import Hand from "lucide-react-native/icons/hand";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import AppText from "@/components/AppText";
import StepPage from "@/components/StepPage";
import { COLORS } from "@/utils/tokens";
import GroundingFields from "./GroundingFields";

const STEPS = [
  { sense: "sight", itemCount: 5, icon: Eye },
  { sense: "touch", itemCount: 4, icon: Hand },
  { sense: "hearing", itemCount: 3, icon: Ear },
  { sense: "smell", itemCount: 2, icon: Flower },
  { sense: "taste", itemCount: 1, icon: Coffee },
];

// The answers exist only in this component's state. After the last step, onProgress receives the session field { completed }.
export default function GroundingExercise({ onProgress }) {
  const { t } = useTranslation();
  const [stepIndex, setStepIndex] = useState(0);
  const [answersBySense, setAnswersBySense] = useState({});
  const { sense, itemCount, icon: Icon } = STEPS[stepIndex];
  const isLastStep = stepIndex === STEPS.length - 1;

  return (
    <StepPage
      title={t("exercises.grounding")}
      stepIndex={stepIndex}
      stepCount={STEPS.length}
      onBack={() => setStepIndex(stepIndex - 1)}
      onNext={() => (isLastStep ? onProgress({ completed: true }) : setStepIndex(stepIndex + 1))}
    >
      <View className="items-center gap-2 pt-2">
        <View className="h-16 w-16 items-center justify-center rounded-full bg-raised">
          <Icon size={32} color={COLORS.tide} strokeWidth={1.5} />
        </View>
        <AppText variant="title" role="heading" aria-level={2} className="text-center">
          {t(`grounding.senses.${sense}.title`)}
        </AppText>
        <AppText color="muted" className="text-center">
          {t(`grounding.senses.${sense}.hint`)}
        </AppText>
      </View>
      <AppText variant="caption" color="muted" className="text-center">
        {t("grounding.notStored")}
      </AppText>
      <GroundingFields
        label={t(`grounding.senses.${sense}.field`)}
        answers={answersBySense[sense] ?? Array(itemCount).fill("")}
        onChange={(answers) => setAnswersBySense({ ...answersBySense, [sense]: answers })}
      />
    </StepPage>
  );
}
