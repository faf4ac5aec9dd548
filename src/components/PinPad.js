import { useFocusEffect } from "@react-navigation/native";
import ArrowRight from "lucide-react-native/icons/arrow-right";
import Delete from "lucide-react-native/icons/delete";
import { useCallback, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { TextInput, useWindowDimensions, View } from "react-native";
import { PIN_MAX_LENGTH, pinSchema } from "@/entities/Pin";
import { COLORS, SHORT_WINDOW_HEIGHT } from "@/utils/tokens";
import AppText from "./AppText";
import FieldError from "./FieldError";
import PinDots from "./PinDots";
import { AUTOFILL_OFF_PROPS } from "./TextField";
import Touchable from "./Touchable";

const DIGIT_ROWS = ["123", "456", "789"];

// Calls onSubmit with a valid PIN and clears itself. statusMessage is not announced, so it can change every second.
export default function PinPad({ title, statusMessage, errorMessage, isDisabled = false, onSubmit }) {
  const { t } = useTranslation();
  const isCompact = useWindowDimensions().height < SHORT_WINDOW_HEIGHT;
  const inputRef = useRef(null);
  const [pin, setPin] = useState("");
  const [hasInvalidLength, setHasInvalidLength] = useState(false);
  const keyClasses = `w-[76px] items-center justify-center rounded-full ${isCompact ? "min-h-[52px]" : "min-h-[76px]"}`;
  const visibleError = hasInvalidLength ? t("pin.invalidLength") : pin === "" && errorMessage;

  // The input loses focus while it is disabled or another screen is on top.
  useFocusEffect(
    useCallback(() => {
      if (!isDisabled) inputRef.current.focus();
    }, [isDisabled]),
  );

  function changePin(input) {
    const digits = input.replace(/\D/g, "");
    setHasInvalidLength(digits.length > PIN_MAX_LENGTH);
    setPin(digits.slice(0, PIN_MAX_LENGTH));
  }

  function submitPin() {
    if (isDisabled) return;
    const isValid = pinSchema.safeParse(pin).success;
    setHasInvalidLength(!isValid);
    if (!isValid) return;
    setPin("");
    onSubmit(pin);
  }

  function renderDigitKey(digit) {
    return (
      <Touchable
        key={digit}
        label={digit}
        isRepeatable
        isDisabled={isDisabled}
        onPress={() => changePin(pin + digit)}
        className={`${keyClasses} bg-raised`}
      >
        <AppText variant="title">{digit}</AppText>
      </Touchable>
    );
  }

  return (
    <View className="items-center">
      <AppText variant="title" role="heading" aria-level={2} className="text-center">
        {title}
      </AppText>
      <View className="h-11 w-64 justify-center">
        <PinDots digitCount={pin.length} />
        {/* Receives hardware-keyboard input. */}
        <TextInput
          ref={inputRef}
          aria-label={t("pin.field")}
          value={pin}
          onChangeText={changePin}
          onSubmitEditing={submitPin}
          readOnly={isDisabled}
          secureTextEntry
          inputMode="none"
          blurOnSubmit={false}
          className="absolute h-full w-full opacity-0"
          {...AUTOFILL_OFF_PROPS}
        />
      </View>
      <View className="min-h-7 max-w-full pb-2">
        <FieldError message={visibleError} className="text-center" />
        {!visibleError && Boolean(statusMessage) && (
          <AppText variant="caption" color="muted" className="text-center">
            {statusMessage}
          </AppText>
        )}
      </View>
      <View className={`${isCompact ? "gap-2" : "gap-4"} ${isDisabled ? "opacity-50" : ""}`}>
        {DIGIT_ROWS.map((digits) => (
          <View key={digits} className="flex-row gap-6">
            {[...digits].map(renderDigitKey)}
          </View>
        ))}
        <View className="flex-row gap-6">
          <Touchable
            label={t("pin.deleteDigit")}
            isRepeatable
            isDisabled={isDisabled}
            onPress={() => changePin(pin.slice(0, -1))}
            className={keyClasses}
          >
            <Delete size={28} color={COLORS.ink} />
          </Touchable>
          {renderDigitKey("0")}
          <Touchable label={t("pin.confirm")} isDisabled={isDisabled} onPress={submitPin} className={`${keyClasses} bg-tide`}>
            <ArrowRight size={28} color={COLORS.night} />
          </Touchable>
        </View>
      </View>
    </View>
  );
}
