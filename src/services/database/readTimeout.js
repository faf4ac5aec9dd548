import { ReadTimeoutError } from "./errors";

const READ_TIMEOUT_MS = 10_000;
// A timer that expired while the app was suspended fires on resume, so this last part of the timeout is a separate timer.
const GRACE_PERIOD_MS = 2_000;

export function applyReadTimeout(readPromise) {
  return new Promise((resolve, reject) => {
    const rejectRead = () => reject(new ReadTimeoutError(`Read did not finish within ${READ_TIMEOUT_MS} ms`));
    let timer = setTimeout(() => {
      timer = setTimeout(rejectRead, GRACE_PERIOD_MS);
    }, READ_TIMEOUT_MS - GRACE_PERIOD_MS);
    readPromise.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
