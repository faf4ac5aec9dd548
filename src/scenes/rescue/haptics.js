import { AndroidHaptics, impactAsync, ImpactFeedbackStyle, performAndroidHapticsAsync } from "expo-haptics";
import { Platform } from "react-native";

// On Android, impactAsync requires the VIBRATE permission. Virtual_Key requires none and exists at every API level.
export function playLightHaptic() {
  const playback = Platform.OS === "android" ? performAndroidHapticsAsync(AndroidHaptics.Virtual_Key) : impactAsync(ImpactFeedbackStyle.Light);
  // The exercise continues on a device without haptics.
  playback.catch(() => {});
}
