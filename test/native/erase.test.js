import { fireEvent, screen } from "@testing-library/react-native";
import { TEST_PIN } from "../fakes/testServices";
import { pressButton, renderUnlockedApp } from "./renderApp";

jest.useFakeTimers();

async function submitConfirmWord(word) {
  await pressButton("Settings");
  await pressButton("Erase all data");
  fireEvent.changeText(await screen.findByLabelText("Type ERASE to confirm"), word);
  await pressButton("Continue");
}

test("a wrong confirm word does not reach the PIN step", async () => {
  await renderUnlockedApp();
  await submitConfirmWord("ERAS");
  expect(await screen.findByText("Type the word ERASE to continue.")).toBeOnTheScreen();
  expect(screen.queryByText("Enter your PIN")).toBeNull();
});

test("a failed erase shows the save message and no PIN message", async () => {
  const { sqlite } = await renderUnlockedApp();
  sqlite.beforeStatement = (sql) => {
    if (sql.startsWith("DELETE")) throw new Error("database or disk is full");
  };
  await submitConfirmWord("ERASE");
  for (const name of [...TEST_PIN, "Confirm"]) await pressButton(name);
  expect(await screen.findByText("Couldn't save, try again")).toBeOnTheScreen();
  expect(screen.queryByText(/Wrong PIN|Couldn't check your PIN/)).toBeNull();
});
