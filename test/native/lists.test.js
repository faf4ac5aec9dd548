import { fireEvent, screen } from "@testing-library/react-native";
import { pressButton, renderUnlockedApp } from "./renderApp";

jest.useFakeTimers();

async function typeNewStrategy(label) {
  const services = await renderUnlockedApp();
  await pressButton("Coping");
  await pressButton("New strategy");
  fireEvent.changeText(await screen.findByLabelText("New strategy"), label);
  return services;
}

test("a failed add keeps the typed label", async () => {
  const { sqlite } = await typeNewStrategy("Knitting");
  sqlite.beforeStatement = (sql) => {
    if (sql.startsWith("INSERT")) throw new Error("database or disk is full");
  };
  await pressButton("Add");
  expect(await screen.findByText("Couldn't save, try again")).toBeOnTheScreen();
  expect(screen.getByLabelText("New strategy")).toHaveDisplayValue("Knitting");
});

test("going back with a typed label asks first", async () => {
  await typeNewStrategy("Knitting");
  await pressButton("Back");
  expect(await screen.findByText("Discard your changes?")).toBeOnTheScreen();
});
