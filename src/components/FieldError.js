import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";
import AppText from "./AppText";

export default function FieldError({ message, className }) {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  if (!message) return null;
  return (
    <AppText role="alert" variant="caption" color="danger" className={className}>
      {message}
    </AppText>
  );
}
