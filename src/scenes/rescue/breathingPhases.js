import { MS_PER_SECOND } from "@/utils/timers";

// targetExpansion is the size of the circle at the end of the phase, from 0 (smallest) to 1 (largest).
const PHASES = [
  { name: "inhale", durationMs: 4_000, targetExpansion: 1 },
  { name: "hold", durationMs: 7_000, targetExpansion: 1 },
  { name: "exhale", durationMs: 8_000, targetExpansion: 0 },
];
const CYCLE_DURATION_MS = PHASES.reduce((sum, phase) => sum + phase.durationMs, 0);

function findPhase(cycleElapsedMs) {
  let phaseEndMs = 0;
  for (const phase of PHASES) {
    phaseEndMs += phase.durationMs;
    if (cycleElapsedMs < phaseEndMs) return { phase, remainingMs: phaseEndMs - cycleElapsedMs };
  }
  return { phase: PHASES.at(-1), remainingMs: 0 };
}

// remainingMs and remainingSeconds refer to the current phase. A finished exercise stays at the end of its last phase.
export function getBreathingState(elapsedMs, cycleCount) {
  const completedCycleCount = Math.min(Math.floor(elapsedMs / CYCLE_DURATION_MS), cycleCount);
  const cycleIndex = Math.min(completedCycleCount, cycleCount - 1);
  const { phase, remainingMs } = findPhase(elapsedMs - cycleIndex * CYCLE_DURATION_MS);
  return {
    phase,
    remainingMs,
    remainingSeconds: Math.ceil(remainingMs / MS_PER_SECOND),
    cycleNumber: cycleIndex + 1,
    completedCycleCount,
    isFinished: completedCycleCount === cycleCount,
  };
}
