import AsyncStorage from "@react-native-async-storage/async-storage";
import { PinRejectedError } from "./errors";

const MAX_ATTEMPT_COUNT = 5;
const LOCKOUT_DURATION_MS = 30_000;
const FAILED_TRIES_KEY = "failedTries";
const LOCK_UNTIL_KEY = "lockUntil";

export function createAttemptLimiter() {
  // On the monotonic clock, so changing the date cannot shorten a lockout. A relaunch restarts the full duration.
  let lockoutEndMs = null;

  async function resetAttempts() {
    await AsyncStorage.multiRemove([FAILED_TRIES_KEY, LOCK_UNTIL_KEY]);
    lockoutEndMs = null;
  }

  // Resets the attempt count when the lockout has ended.
  async function getRemainingLockoutMs() {
    if ((await AsyncStorage.getItem(LOCK_UNTIL_KEY)) === null) return 0;
    lockoutEndMs ??= performance.now() + LOCKOUT_DURATION_MS;
    const remainingMs = Math.round(lockoutEndMs - performance.now());
    if (remainingMs > 0) return remainingMs;
    await resetAttempts();
    return 0;
  }

  // Called before the PIN is compared, so killing the app cannot discard a failed attempt. Returns the remaining attempt count.
  async function recordAttempt() {
    if ((await getRemainingLockoutMs()) > 0) throw new PinRejectedError(0);
    const attemptCount = Number(await AsyncStorage.getItem(FAILED_TRIES_KEY)) + 1;
    const entries = [[FAILED_TRIES_KEY, String(attemptCount)]];
    if (attemptCount >= MAX_ATTEMPT_COUNT) entries.push([LOCK_UNTIL_KEY, new Date(Date.now() + LOCKOUT_DURATION_MS).toISOString()]);
    await AsyncStorage.multiSet(entries);
    return MAX_ATTEMPT_COUNT - attemptCount;
  }

  return { resetAttempts, getRemainingLockoutMs, recordAttempt };
}
