import { useRef } from "react";
import { isLockDue, readClocks } from "@/utils/autoLock";
import { useAppStateChange } from "./useAppStateChange";

// Timers stop in the background, so the lock is decided on resume.
export function useAutoLock(lockSession) {
  const clocksAtExitRef = useRef(null);

  useAppStateChange((isActive) => {
    if (!isActive) {
      clocksAtExitRef.current ??= readClocks();
      return;
    }
    if (clocksAtExitRef.current && isLockDue(clocksAtExitRef.current, readClocks())) lockSession();
    clocksAtExitRef.current = null;
  });
}
