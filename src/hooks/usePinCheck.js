import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo } from "react-native";
import { useServices } from "@/context/ServicesContext";
import { PinRejectedError } from "@/services/access/errors";
import { MS_PER_SECOND } from "@/utils/timers";

// checkPin(pin) rejects with PinRejectedError for a wrong PIN. Returns the PinPad props that show failed attempts and the lockout.
export function usePinCheck(checkPin) {
  const { t } = useTranslation();
  const { access } = useServices();
  const [isChecking, setIsChecking] = useState(false);
  const [checkError, setCheckError] = useState(null);
  const [lockoutSeconds, setLockoutSeconds] = useState(0);

  // Reads the lockout on mount and after each check, then at each second boundary until it ends.
  useEffect(() => {
    if (isChecking) return undefined;
    let timer;
    let isCancelled = false;
    function refreshLockout() {
      access.getRemainingLockoutMs().then((remainingMs) => {
        if (isCancelled) return;
        setLockoutSeconds(Math.ceil(remainingMs / MS_PER_SECOND));
        if (remainingMs > 0) timer = setTimeout(refreshLockout, remainingMs % MS_PER_SECOND || MS_PER_SECOND);
      }, setCheckError);
    }
    refreshLockout();
    return () => {
      isCancelled = true;
      clearTimeout(timer);
    };
  }, [access, isChecking]);

  async function submitPin(pin) {
    setIsChecking(true);
    setCheckError(null);
    try {
      await checkPin(pin);
    } catch (error) {
      setCheckError(error);
      if (error.remainingAttemptCount === 0) AccessibilityInfo.announceForAccessibility(t("pin.lockoutStarted"));
    }
    setIsChecking(false);
  }

  function getErrorMessage() {
    if (checkError === null) return null;
    if (!(checkError instanceof PinRejectedError)) return t("pin.checkFailed");
    return checkError.remainingAttemptCount > 0 ? t("pin.wrong", { count: checkError.remainingAttemptCount }) : null;
  }

  return {
    onSubmit: submitPin,
    isDisabled: isChecking || lockoutSeconds > 0,
    statusMessage: lockoutSeconds > 0 ? t("pin.lockout", { count: lockoutSeconds }) : null,
    errorMessage: getErrorMessage(),
  };
}
