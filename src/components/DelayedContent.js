import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

const DISPLAY_DELAY_MS = 150;

// Wraps a loading indicator. Most reads finish within the delay, and drawing the indicator would only flicker and postpone their result.
export default function DelayedContent({ children }) {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsVisible(true), DISPLAY_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return isVisible ? children : <View role="progressbar" aria-label={t("common.loading")} />;
}
