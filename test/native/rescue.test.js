import { screen } from "@testing-library/react-native";
import { AndroidHaptics, performAndroidHapticsAsync } from "expo-haptics";
import { AccessibilityInfo } from "react-native";
import { isScreenKeptAwake } from "../fakes/keepAwake";
import { advanceTime, pressButton, pressControl, pressHardwareBack, renderUnlockedApp } from "./renderApp";

jest.mock("expo-haptics", () => ({ ...jest.requireActual("expo-haptics"), performAndroidHapticsAsync: jest.fn(async () => {}) }));
jest.mock("expo-keep-awake", () => require("../fakes/keepAwake"));
jest.useFakeTimers();

async function startExercise(buttonName) {
  await renderUnlockedApp();
  await pressButton(/^Rescue/);
  jest.clearAllMocks();
  await pressButton(buttonName);
}

test("each phase plays the haptic that needs no permission", async () => {
  await startExercise(/^Start breathing/);
  await advanceTime(4_000);
  await advanceTime(7_000);
  expect(performAndroidHapticsAsync.mock.calls.flat()).toEqual(Array(3).fill(AndroidHaptics.Virtual_Key));
});

test("each phase is announced to the screen reader", async () => {
  await startExercise(/^Start breathing/);
  for (const durationMs of [4_000, 7_000, 8_000]) await advanceTime(durationMs);
  expect(AccessibilityInfo.announceForAccessibility.mock.calls.flat()).toEqual(["Breathe in", "Hold", "Breathe out", "Breathe in"]);
});

test.each(["Pause", "Stop"])("the screen is kept awake until %s", async (buttonName) => {
  await startExercise(/^Start breathing/);
  expect(isScreenKeptAwake()).toBe(true);
  await pressButton(buttonName);
  expect(isScreenKeptAwake()).toBe(false);
});

test.each([/^Start breathing/, /^Start grounding/])("Android's Back opens the recheck after %s", async (buttonName) => {
  await startExercise(buttonName);
  await pressHardwareBack();
  expect(await screen.findByRole("heading", { name: "Recheck" })).toBeOnTheScreen();
});

test("Android's Back on the recheck returns to Home", async () => {
  await startExercise(/^Start breathing/);
  await pressButton("Stop");
  await pressHardwareBack();
  expect(await screen.findByRole("button", { name: "Lock now" })).toBeOnTheScreen();
});

test("a write that never settles does not delay the exercise", async () => {
  const { sqlite } = await renderUnlockedApp();
  await pressButton(/^Rescue/);
  sqlite.beforeStatement = () => new Promise(() => {});
  await pressButton(/^Start breathing/);
  await advanceTime(76_000);
  expect(screen.getByRole("heading", { name: "Recheck" })).toBeOnTheScreen();
});

test("a high anxiety at the recheck offers the safety plan, even without a rating before", async () => {
  await startExercise(/^Start breathing/);
  await pressButton("Stop");
  await pressControl("radio", "Anxiety, 9 of 10");
  expect(screen.getByRole("button", { name: "Safety plan" })).toBeOnTheScreen();
});

test("the exercise uses the selected cycle count", async () => {
  await renderUnlockedApp();
  await pressButton(/^Rescue/);
  await pressButton("More cycles");
  await pressButton(/^Start breathing/);
  expect(await screen.findByText("Cycle 1 of 5")).toBeOnTheScreen();
});
