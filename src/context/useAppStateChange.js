import { useEffect, useEffectEvent } from "react";
import { AppState } from "react-native";

// onChange receives isActive. iOS reports "inactive" and then "background", so it can receive false twice in a row.
export function useAppStateChange(onChange) {
  const handleChange = useEffectEvent(onChange);

  useEffect(() => {
    const subscription = AppState.addEventListener("change", (appState) => handleChange(appState === "active"));
    return () => subscription.remove();
  }, []);
}
