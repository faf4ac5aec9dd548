import { Platform, TextInput, View } from "react-native";
import { applyOpacity } from "@/utils/colors";
import { COLORS } from "@/utils/tokens";
import AppText from "./AppText";
import FieldError from "./FieldError";

export const AUTOFILL_OFF_PROPS = { autoComplete: "off", importantForAutofill: "no", textContentType: "none" };

// iOS makes the highlight translucent itself; Android does not.
const SELECTION_COLOR = Platform.OS === "android" ? applyOpacity(COLORS.tide, 0.35) : COLORS.tide;
const SIZE_CLASSES = { line: "min-h-12", short: "min-h-12", paragraph: "min-h-32", page: "min-h-72" };

// Every size but "line" is multiline and grows with its text. isLabelHidden is for a field whose heading is already visible.
export default function TextField({ label, isLabelHidden = false, size = "line", errorMessage, ...inputProps }) {
  return (
    <View className="gap-1.5">
      {!isLabelHidden && <AppText variant="bodyStrong">{label}</AppText>}
      <TextInput
        aria-label={label}
        multiline={size !== "line"}
        scrollEnabled={size === "line"}
        textAlignVertical={size === "line" ? "center" : "top"}
        placeholderTextColor={COLORS.muted}
        selectionColor={SELECTION_COLOR}
        cursorColor={COLORS.tide}
        selectionHandleColor={COLORS.tide}
        keyboardAppearance="dark"
        className={`rounded-cell border bg-card px-3.5 py-3 font-regular text-body text-ink ${SIZE_CLASSES[size]} ${errorMessage ? "border-danger" : "border-outline"}`}
        {...inputProps}
        {...AUTOFILL_OFF_PROPS}
      />
      <FieldError message={errorMessage} />
    </View>
  );
}
