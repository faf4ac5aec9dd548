import { useEffect } from "react";

let activeHookCount = 0;

// A fake of expo-keep-awake's hook.
export function useKeepAwake() {
  useEffect(() => {
    activeHookCount += 1;
    return () => {
      activeHookCount -= 1;
    };
  }, []);
}

export function isScreenKeptAwake() {
  return activeHookCount > 0;
}
