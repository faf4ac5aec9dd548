const AUTO_LOCK_TIMEOUT_MS = 60_000;

export function readClocks() {
  return { wallMs: Date.now(), monotonicMs: performance.now() };
}

// The monotonic clock stops while the phone sleeps and the wall clock can be changed, so both are checked.
export function isLockDue(clocksAtExit, clocksAtResume) {
  const wallElapsedMs = clocksAtResume.wallMs - clocksAtExit.wallMs;
  const monotonicElapsedMs = clocksAtResume.monotonicMs - clocksAtExit.monotonicMs;
  return wallElapsedMs < 0 || Math.max(wallElapsedMs, monotonicElapsedMs) >= AUTO_LOCK_TIMEOUT_MS;
}
