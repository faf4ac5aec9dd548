import Shuffle from "lucide-react-native/icons/shuffle";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, View } from "react-native";
import ActionButton from "@/components/ActionButton";
import AppText from "@/components/AppText";
import Panel from "@/components/Panel";
import { useToday } from "@/context/TodayContext";
import { selectOtherPromptKey } from "./prompts";

export default function PromptPanel({ form, canShuffle }) {
  const { t } = useTranslation();
  const isToday = useToday() === form.getValues("date");
  const promptKey = useController({ control: form.control, name: "promptKey" }).field.value;
  const label = t(isToday ? "gratitude.todaysPrompt" : "gratitude.prompt");

  function shufflePrompt() {
    const otherKey = selectOtherPromptKey(promptKey);
    // Replacing the default value does not make the form dirty, so shuffling alone leaves no draft.
    form.resetField("promptKey", { defaultValue: otherKey });
    AccessibilityInfo.announceForAccessibility(t(`gratitude.prompts.${otherKey}`));
  }

  return (
    <Panel role="group" aria-label={label}>
      <View className="flex-row flex-wrap items-center justify-between gap-3">
        <AppText variant="captionStrong" color="muted">
          {label}
        </AppText>
        {canShuffle && (
          <ActionButton variant="link" isRepeatable icon={Shuffle} label={t("gratitude.shuffle")} onPress={shufflePrompt} className="-my-3" />
        )}
      </View>
      <AppText variant="heading" role="heading" aria-level={2}>
        {t(`gratitude.prompts.${promptKey}`)}
      </AppText>
    </Panel>
  );
}
