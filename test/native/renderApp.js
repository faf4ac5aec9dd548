import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { DeviceEventEmitter } from "react-native";
import App from "../../App";
import { emitAppState } from "../fakes/appState";
import { createUnlockedServices, TEST_PIN } from "../fakes/testServices";

// The tests in this directory render the app with React Native's Android modules, under fake timers.

export async function advanceTime(durationMs) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

// Presses the last match, which is in the topmost screen or sheet, and lets the write that it starts settle.
export async function pressControl(role, name) {
  fireEvent.press((await screen.findAllByRole(role, { name, disabled: false })).at(-1));
  await advanceTime(0);
}

export function pressButton(name) {
  return pressControl("button", name);
}

export async function pressHardwareBack() {
  act(() => DeviceEventEmitter.emit("hardwareBackPress"));
  await advanceTime(0);
}

export async function setAppState(appState) {
  act(() => emitAppState(appState));
  await advanceTime(0);
}

export async function unlockApp() {
  fireEvent.changeText(await screen.findByLabelText("PIN"), TEST_PIN);
  await pressButton("Confirm");
  await screen.findByRole("button", { name: "Lock now" });
}

export async function runInBackground(durationMs) {
  await setAppState("background");
  await advanceTime(durationMs);
  await setAppState("active");
}

// prepareDiary(services) runs before the first render. Returns the services.
export async function renderUnlockedApp(prepareDiary) {
  const services = await createUnlockedServices();
  await prepareDiary?.(services);
  render(<App services={services} />);
  await unlockApp();
  return services;
}
