import { ReadTimeoutError } from "./errors";

const READ_TIMEOUT_MS = 10_000;

export function applyReadTimeout(readPromise) {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new ReadTimeoutError(`Read did not finish within ${READ_TIMEOUT_MS} ms`)), READ_TIMEOUT_MS);
    readPromise.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
