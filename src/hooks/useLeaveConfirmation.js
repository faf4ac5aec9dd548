import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useEffect } from "react";

// While isRequired, going back calls requestConfirmation instead of leaving the screen.
export function useLeaveConfirmation(isRequired, requestConfirmation) {
  const navigation = useNavigation();
  usePreventRemove(isRequired, requestConfirmation);

  // After a prevented iOS swipe the stack refocuses the input, and its keyboard would cover the confirmation.
  useEffect(() => {
    if (!isRequired) return undefined;
    navigation.setOptions({ keyboardHandlingEnabled: false });
    return () => navigation.setOptions({ keyboardHandlingEnabled: true });
  }, [navigation, isRequired]);
}
