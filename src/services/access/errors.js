// remainingAttemptCount is 0 while a lockout is active.
export class PinRejectedError extends Error {
  constructor(remainingAttemptCount) {
    super(`PIN rejected: remainingAttemptCount is ${remainingAttemptCount}`);
    this.remainingAttemptCount = remainingAttemptCount;
  }
}

export class UnreadableValuesError extends Error {
  constructor(unreadableCount) {
    super(`PIN change rolled back: unreadableCount is ${unreadableCount}`);
    this.unreadableCount = unreadableCount;
  }
}
