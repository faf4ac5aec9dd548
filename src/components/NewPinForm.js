import { useState } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo } from "react-native";
import PinPad from "./PinPad";

// Asks for a PIN twice and calls onSubmit when both entries match.
export default function NewPinForm({ title, onSubmit }) {
  const { t } = useTranslation();
  const [firstPin, setFirstPin] = useState(null);
  const [hasMismatch, setHasMismatch] = useState(false);

  function handleFirstPin(pin) {
    setFirstPin(pin);
    AccessibilityInfo.announceForAccessibility(t("pin.repeat"));
  }

  function handleRepeatedPin(pin) {
    setFirstPin(null);
    setHasMismatch(pin !== firstPin);
    if (pin === firstPin) onSubmit(pin);
  }

  if (firstPin !== null) return <PinPad title={t("pin.repeat")} onSubmit={handleRepeatedPin} />;
  return <PinPad title={title} statusMessage={t("pin.lengthHint")} errorMessage={hasMismatch && t("pin.mismatch")} onSubmit={handleFirstPin} />;
}
