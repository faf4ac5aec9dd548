export const MS_PER_SECOND = 1_000;
// The longest gap between the two presses of a double tap.
export const DOUBLE_TAP_TIMEOUT_MS = 400;

export function waitForDelay(delayMs) {
  return new Promise((resolve) => setTimeout(resolve, delayMs));
}
