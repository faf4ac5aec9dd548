// Passes the latest scheduled value to writeValue at most once per intervalMs. A failed value stays pending for the next flush.
export function createThrottledWriter({ intervalMs, writeValue, onError }) {
  let latestValue;
  let isWritePending = false;
  let isSuspended = false;
  let timer = null;

  async function flushWrite() {
    clearTimeout(timer);
    timer = null;
    if (!isWritePending || isSuspended) return;
    isWritePending = false;
    try {
      await writeValue(latestValue);
    } catch (error) {
      isWritePending = true;
      onError(error);
    }
  }

  function scheduleWrite(value) {
    latestValue = value;
    isWritePending = true;
    timer ??= setTimeout(flushWrite, intervalMs);
  }

  function suspendWrites() {
    isSuspended = true;
  }

  function resumeWrites() {
    isSuspended = false;
    if (isWritePending) scheduleWrite(latestValue);
  }

  return { scheduleWrite, flushWrite, suspendWrites, resumeWrites };
}
