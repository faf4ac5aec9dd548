import { screen } from "@testing-library/react-native";
import { failStatementAt } from "../fakes/inMemoryDatabase";
import { TEST_PIN } from "../fakes/testServices";
import { pressButton, pressHardwareBack, renderUnlockedApp, runInBackground } from "./renderApp";

jest.useFakeTimers();

async function enterPin(title, pin) {
  await screen.findByText(title);
  for (const name of [...pin, "Confirm"]) await pressButton(name);
}

async function openPinChange() {
  const services = await renderUnlockedApp();
  await pressButton("Settings");
  await pressButton("Change PIN");
  return services;
}

test("Android's Back leaves a PIN change that has not started", async () => {
  await openPinChange();
  await pressHardwareBack();
  expect(screen.getByRole("heading", { name: "Settings" })).toBeOnTheScreen();
});

test("Android's Back does not leave a running PIN change", async () => {
  const { sqlite } = await openPinChange();
  sqlite.beforeStatement = (sql) => (sql === "COMMIT" ? new Promise(() => {}) : undefined);
  await enterPin("Enter your current PIN", TEST_PIN);
  await enterPin("Choose a new PIN", "1357");
  await enterPin("Enter it once more", "1357");
  await screen.findByRole("progressbar", { name: "Changing your PIN" });
  await pressHardwareBack();
  expect(screen.getByRole("progressbar", { name: "Changing your PIN" })).toBeOnTheScreen();
});

test("Lock says that the PIN is unchanged after a failed change", async () => {
  const { sqlite } = await openPinChange();
  await enterPin("Enter your current PIN", TEST_PIN);
  await enterPin("Choose a new PIN", "9999");
  failStatementAt(sqlite, 0);
  await enterPin("Enter it once more", "9999");
  await runInBackground(60_000);
  expect(screen.getByText("Your PIN was not changed. Use your old one.")).toBeOnTheScreen();
});
