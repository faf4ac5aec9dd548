import { useController, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import AppText from "@/components/AppText";
import Chip from "@/components/Chip";
import Section from "@/components/Section";
import { countEmotions, MAX_EMOTION_COUNT } from "@/entities/CheckIn";
import { listVisibleEmotionKeys } from "@/entities/MoodLevel";
import { toggleValue } from "@/utils/arrays";
import { showErrorMessage } from "@/utils/messages";
import ExtensibleChipGroup from "./ExtensibleChipGroup";

export default function EmotionSection({ control, labelEntry }) {
  const { t } = useTranslation();
  const mood = useWatch({ control, name: "mood" });
  const { value: emotions, onChange: setEmotions } = useController({ control, name: "emotions" }).field;
  const { value: customEmotions, onChange: setCustomEmotions } = useController({ control, name: "customEmotions" }).field;
  const selectedCount = countEmotions({ emotions, customEmotions });

  function toggleEmotion(key) {
    if (selectedCount >= MAX_EMOTION_COUNT && !emotions.includes(key)) showErrorMessage(t("validation.tooManyEmotions"));
    else setEmotions(toggleValue(emotions, key));
  }

  return (
    <Section title={t("checkIn.nameFeeling")} detail={t("checkIn.emotionCount", { selectedCount, maxCount: MAX_EMOTION_COUNT })}>
      {mood === null && (
        <AppText variant="caption" color="muted">
          {t("checkIn.emotionHint")}
        </AppText>
      )}
      <ExtensibleChipGroup control={control} kind="emotion" labelEntry={labelEntry}>
        {listVisibleEmotionKeys({ mood, emotions }).map((key) => (
          <Chip key={key} label={t(`emotions.${key}`)} isChecked={emotions.includes(key)} onPress={() => toggleEmotion(key)} />
        ))}
        {customEmotions.map((label) => (
          <Chip key={label} label={label} isChecked onPress={() => setCustomEmotions(toggleValue(customEmotions, label))} />
        ))}
      </ExtensibleChipGroup>
    </Section>
  );
}
