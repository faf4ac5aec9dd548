import { screen } from "@testing-library/react-native";
import { createCheckIn } from "@/entities/CheckIn";
import { pressButton, renderUnlockedApp } from "./renderApp";

jest.useFakeTimers({ now: new Date(2027, 2, 18, 12) });

const OFFER_TITLE = "Today sounds hard";

function renderWithCheckIn(values) {
  return renderUnlockedApp(({ repositories }) => repositories.checkIns.saveRecord(createCheckIn({ id: "id", date: "2027-03-18", ...values })));
}

test.each([{ mood: 2 }, { mood: 7, anxiety: 8 }])("support is offered after %j", async (values) => {
  await renderWithCheckIn(values);
  expect(screen.getByText(OFFER_TITLE)).toBeOnTheScreen();
});

test.each([
  { mood: 3, anxiety: 7 },
  { mood: 1, date: "2027-03-17" },
])("support is not offered after %j", async (values) => {
  await renderWithCheckIn(values);
  expect(screen.queryByText(OFFER_TITLE)).toBeNull();
});

test("Not now dismisses the offer", async () => {
  await renderWithCheckIn({ mood: 1 });
  await pressButton("Not now");
  expect(screen.queryByText(OFFER_TITLE)).toBeNull();
});

test("another low check-in renews a dismissed offer", async () => {
  await renderWithCheckIn({ mood: 1 });
  for (const name of ["Not now", "Terrible, 1 of 10", "Save"]) await pressButton(name);
  expect(await screen.findByText(OFFER_TITLE)).toBeOnTheScreen();
});
