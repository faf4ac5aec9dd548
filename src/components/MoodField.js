import { memo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { getMoodLevel } from "@/entities/MoodLevel";
import AppText from "./AppText";
import FieldError from "./FieldError";
import MoodPicker from "./MoodPicker";
import SectionHeading from "./SectionHeading";

// hint is shown beside the heading until a mood is selected.
function MoodField({ value, onChange, hint, errorMessage }) {
  const { t } = useTranslation();
  const level = value === null ? null : getMoodLevel(value);
  return (
    <View role="radiogroup" aria-label={t("common.mood")} className="gap-3">
      <SectionHeading title={t("common.mood")} detail={level ? null : hint}>
        {level && (
          <AppText variant="bodyStrong" style={{ color: level.color }}>
            {t("common.moodSelection", { label: t(level.labelKey), value })}
          </AppText>
        )}
      </SectionHeading>
      <MoodPicker value={value} onChange={onChange} />
      <FieldError message={errorMessage} />
    </View>
  );
}

export default memo(MoodField);
