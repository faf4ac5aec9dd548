import { fireEvent, render, screen } from "@testing-library/react-native";
import App from "../../App";
import { createUnlockedServices, TEST_PIN } from "../fakes/testServices";

export async function pressButton(name) {
  fireEvent.press(await screen.findByRole("button", { name, disabled: false }));
}

// Renders the app with React Native's Android modules and unlocks it. Returns its services.
export async function renderUnlockedApp() {
  const services = await createUnlockedServices();
  render(<App services={services} />);
  for (const digit of TEST_PIN) await pressButton(digit);
  await pressButton("Confirm");
  await screen.findByRole("button", { name: "Lock now" });
  return services;
}
