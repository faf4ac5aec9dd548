import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { validateItemLabel } from "@/entities/ListItem";
import ActionButton from "./ActionButton";
import TextField from "./TextField";

// Validates value against items. onSubmit receives the normalised label; onRestore receives the archived item that has this label.
export default function LabelForm({ label, submitLabel, value, onChange, items, onSubmit, onRestore, onCancel }) {
  const { t } = useTranslation();
  const [rejectedValue, setRejectedValue] = useState(null);
  const { errorKey, errorValues, duplicateItem } = value === rejectedValue ? validateItemLabel(value, items) : {};

  function submitValue() {
    const result = validateItemLabel(value, items);
    if (result.errorKey) setRejectedValue(value);
    else onSubmit(result.label);
  }

  return (
    <View className="gap-1">
      <TextField
        label={label}
        value={value}
        onChangeText={onChange}
        onSubmitEditing={submitValue}
        returnKeyType="done"
        autoFocus
        errorMessage={errorKey && t(errorKey, errorValues)}
      />
      <View className="flex-row flex-wrap justify-end gap-x-4">
        <ActionButton variant="mutedLink" label={t("common.cancel")} onPress={onCancel} />
        {duplicateItem?.archived && onRestore ? (
          <ActionButton variant="link" label={t("common.restore")} onPress={() => onRestore(duplicateItem)} />
        ) : (
          <ActionButton variant="link" label={submitLabel} onPress={submitValue} />
        )}
      </View>
    </View>
  );
}
