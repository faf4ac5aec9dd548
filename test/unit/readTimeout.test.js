import { ReadTimeoutError } from "@/services/database/errors";
import { applyReadTimeout } from "@/services/database/readTimeout";

jest.useFakeTimers();

test("a read that takes 10 s is rejected", async () => {
  const read = applyReadTimeout(new Promise(() => {}));
  jest.advanceTimersByTime(10_000);
  await expect(read).rejects.toThrow(ReadTimeoutError);
});

test("a read that finishes right after a suspension of the app succeeds", async () => {
  const read = applyReadTimeout(Promise.resolve("rows"));
  jest.runOnlyPendingTimers();
  await expect(read).resolves.toBe("rows");
});
