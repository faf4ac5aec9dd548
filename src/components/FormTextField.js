import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { TEXT_MAX_LENGTH } from "@/entities/fields";
import { showErrorMessage } from "@/utils/messages";
import { countCharacters, isWithinLength } from "@/utils/text";
import AppText from "./AppText";
import TextField from "./TextField";

const COUNTER_THRESHOLD_FRACTION = 0.9;

// A keystroke re-renders this field only. maxLength is never passed to the input, which would truncate a paste.
export default function FormTextField({ control, name, rules, maxLength = TEXT_MAX_LENGTH, ...fieldProps }) {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name, rules });
  const isCounterVisible = value.length >= maxLength * COUNTER_THRESHOLD_FRACTION;
  const characterCount = isCounterVisible ? countCharacters(value) : 0;
  const isTooLong = characterCount > maxLength;
  const errorKey = isTooLong ? "validation.tooLong" : fieldState.error?.message;

  // After a long paste, the counter is below the visible area.
  function handleChangeText(text) {
    onChange(text);
    if (!isTooLong && !isWithinLength(text, maxLength))
      showErrorMessage(t("validation.overLimit", { characterCount: countCharacters(text), maxLength }));
  }

  return (
    <View className="gap-1">
      <TextField ref={ref} value={value} onChangeText={handleChangeText} errorMessage={errorKey && t(errorKey)} {...fieldProps} />
      {isCounterVisible && (
        <AppText variant="caption" color={isTooLong ? "danger" : "muted"} className="text-right">
          {t("common.characterCount", { characterCount, maxLength })}
        </AppText>
      )}
    </View>
  );
}
