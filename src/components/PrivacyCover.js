import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { AppState, View } from "react-native";
import Logo from "./Logo";

// Hides its parent from the app switcher. On resume React batches this update with the lock decision, so no frame shows an unlocked diary first.
export default function PrivacyCover() {
  const { t } = useTranslation();
  const [appState, setAppState] = useState(AppState.currentState);

  useEffect(() => {
    const subscription = AppState.addEventListener("change", setAppState);
    return () => subscription.remove();
  }, []);

  if (appState !== "inactive" && appState !== "background") return null;
  return (
    <View role="img" aria-label={t("privacy.cover")} className="absolute z-[100] h-full w-full items-center justify-center bg-night">
      <Logo size={120} />
    </View>
  );
}
