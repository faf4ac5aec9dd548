import { act, fireEvent, screen } from "@testing-library/react-native";
import * as pageModule from "@/components/Page";
import { BODY_MAX_LENGTH } from "@/entities/JournalEntry";
import * as keyDerivationModule from "../fakes/reversibleKeyDerivation";
import { advanceTime, pressButton, renderUnlockedApp } from "./renderApp";

jest.useFakeTimers();

const KEYSTROKE_COUNT = 50;
const DRAFT_DELAY_MS = 2_000;
const renderPage = jest.spyOn(pageModule, "default");
const deriveKey = jest.spyOn(keyDerivationModule, "deriveReversibleKey");
const observeStatement = jest.fn();
let encryptText;

async function setBodyLength(length) {
  await act(async () => fireEvent.changeText(screen.getByLabelText("Your entry"), "a".repeat(length)));
}

async function typeUpToLimit() {
  for (let length = BODY_MAX_LENGTH - KEYSTROKE_COUNT + 1; length <= BODY_MAX_LENGTH; length++) await setBodyLength(length);
  expect(screen.getByText("100,000 / 100,000")).toBeOnTheScreen();
}

beforeEach(async () => {
  const { sqlite } = await renderUnlockedApp();
  const { cipher } = await deriveKey.mock.results.at(-1).value;
  encryptText = jest.spyOn(cipher, "encryptText");
  sqlite.beforeStatement = observeStatement;
  await pressButton("Journal");
  await pressButton("New entry");
  await screen.findByLabelText("Your entry");
  await setBodyLength(BODY_MAX_LENGTH - KEYSTROKE_COUNT);
  observeStatement.mockClear();
});

test("keystrokes in a 100,000-character entry do not re-render the screen", async () => {
  expect(renderPage).toHaveBeenCalled();
  renderPage.mockClear();
  await typeUpToLimit();
  expect(renderPage).toHaveBeenCalledTimes(0);
});

test("keystrokes in a 100,000-character entry share one encryption and one write", async () => {
  await typeUpToLimit();
  await advanceTime(DRAFT_DELAY_MS);
  const transactionCount = observeStatement.mock.calls.filter(([sql]) => sql === "COMMIT").length;
  expect({ encryptionCount: encryptText.mock.calls.length, transactionCount }).toEqual({ encryptionCount: 1, transactionCount: 1 });
});
