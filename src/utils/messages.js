import { AccessibilityInfo } from "react-native";
import { showMessage } from "react-native-flash-message";

export function showErrorMessage(message) {
  showMessage({ message });
  AccessibilityInfo.announceForAccessibility(message);
}
