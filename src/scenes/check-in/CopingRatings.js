import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import AppText from "@/components/AppText";
import FieldError from "@/components/FieldError";
import NumberPicker from "@/components/NumberPicker";
import Panel from "@/components/Panel";
import { COPING_RATING_MAX } from "@/entities/CheckIn";

export default function CopingRatings({ control, strategies }) {
  const { t } = useTranslation();
  const {
    field: { value: coping, onChange: setCoping },
    fieldState,
  } = useController({ control, name: "coping" });

  function setRating(strategyId, rating) {
    setCoping(coping.map((use) => (use.strategyId === strategyId ? { strategyId, rating } : use)));
  }

  return coping.map(({ strategyId, rating }) => {
    // A strategy is missing only when it was unreadable and the user deleted it.
    const label = strategies.find((strategy) => strategy.id === strategyId)?.label ?? t("editor.unreadable");
    return (
      <Panel key={strategyId}>
        <View>
          <AppText variant="bodyStrong">{label}</AppText>
          <AppText variant="caption" color="muted">
            {t("checkIn.ratingQuestion")}
          </AppText>
        </View>
        <NumberPicker
          label={label}
          min={1}
          max={COPING_RATING_MAX}
          value={rating}
          onChange={(value) => setRating(strategyId, value)}
          getOptionLabel={(value) => t("checkIn.ratingOption", { label, value })}
        />
        <FieldError message={fieldState.invalid && rating === null && t("validation.ratingRequired")} />
      </Panel>
    );
  });
}
