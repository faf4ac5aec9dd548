import { screen } from "@testing-library/react-native";
import { pressButton, renderUnlockedApp } from "./renderApp";

jest.useFakeTimers();

test("a check-in is saved in two taps with the native components", async () => {
  await renderUnlockedApp();
  await pressButton("Bad, 3 of 10");
  await pressButton("Save");
  expect(await screen.findByText(/^1 check-in today/)).toBeOnTheScreen();
});
