import AsyncStorage from "@react-native-async-storage/async-storage";
import { isLockDue } from "@/utils/autoLock";
import { createTestServices, createUnlockedServices, TEST_PIN } from "../fakes/testServices";

let services;

jest.useFakeTimers();

beforeEach(async () => {
  services = await createUnlockedServices();
});

function submitWrongPins(attemptCount) {
  return Promise.allSettled(Array.from({ length: attemptCount }, () => services.access.unlockDiary("0000")));
}

test("an attempt is stored before the PIN is compared", async () => {
  const { access } = await createTestServices({ sqlite: services.sqlite, deriveKey: () => Promise.reject(new Error("Process killed")) });
  await expect(access.unlockDiary(TEST_PIN)).rejects.toThrow("Process killed");
  expect(await AsyncStorage.getItem("failedTries")).toBe("1");
});

test("unlocking and verifying share one attempt count", async () => {
  await submitWrongPins(2);
  await expect(services.access.verifyPin("0000")).rejects.toMatchObject({ remainingAttemptCount: 2 });
});

test("the correct PIN is rejected during the lockout", async () => {
  await submitWrongPins(5);
  await expect(services.access.unlockDiary(TEST_PIN)).rejects.toMatchObject({ remainingAttemptCount: 0 });
});

test("a correct fifth attempt starts no lockout", async () => {
  await submitWrongPins(4);
  await services.access.unlockDiary(TEST_PIN);
  expect(await services.access.getRemainingLockoutMs()).toBe(0);
});

test("setting the clock forward does not shorten the lockout", async () => {
  await submitWrongPins(5);
  await services.access.getRemainingLockoutMs();
  jest.setSystemTime(Date.now() + 3_600_000);
  expect(await services.access.getRemainingLockoutMs()).toBe(30_000);
});

test.each([
  ["the phone slept for 60 s", { wallMs: 60_000, monotonicMs: 10 }, true],
  ["60 s passed and the wall clock was set back by 59 s", { wallMs: 1_000, monotonicMs: 60_000 }, true],
  ["the wall clock went back", { wallMs: -1, monotonicMs: 10 }, true],
  ["just under 60 s passed", { wallMs: 59_999, monotonicMs: 59_999 }, false],
])("isLockDue when %s", (_description, clocksAtResume, expectedResult) => {
  expect(isLockDue({ wallMs: 0, monotonicMs: 0 }, clocksAtResume)).toBe(expectedResult);
});
