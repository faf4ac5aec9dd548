import { useEffect, useState } from "react";
import { useAppStateChange } from "@/context/useAppStateChange";
import { MS_PER_SECOND } from "@/utils/timers";

// Whole milliseconds keep the differences between readings exact.
function readClockMs() {
  return Math.floor(performance.now());
}

// Measures running time on the monotonic clock, so a late tick causes no drift. Leaving the foreground pauses it until resumeTimer.
export function useExerciseTimer() {
  // The clock reading that corresponds to an elapsedMs of 0; null while paused.
  const [originMs, setOriginMs] = useState(() => readClockMs());
  const [elapsedMs, setElapsedMs] = useState(0);
  const isRunning = originMs !== null;

  useEffect(() => {
    if (originMs === null) return undefined;
    let timer;
    function updateElapsedTime() {
      const currentElapsedMs = readClockMs() - originMs;
      setElapsedMs(currentElapsedMs);
      timer = setTimeout(updateElapsedTime, Math.ceil(MS_PER_SECOND - (currentElapsedMs % MS_PER_SECOND)));
    }
    updateElapsedTime();
    return () => clearTimeout(timer);
  }, [originMs]);

  function pauseTimer() {
    if (!isRunning) return;
    setElapsedMs(readClockMs() - originMs);
    setOriginMs(null);
  }

  function resumeTimer() {
    setOriginMs(readClockMs() - elapsedMs);
  }

  useAppStateChange((isActive) => {
    if (!isActive) pauseTimer();
  });

  return { elapsedMs, isRunning, pauseTimer, resumeTimer };
}
