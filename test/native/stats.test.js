import { fireEvent, screen } from "@testing-library/react-native";
import { createCheckIn } from "@/entities/CheckIn";
import { pressButton, renderUnlockedApp } from "./renderApp";

jest.useFakeTimers({ now: new Date(2027, 2, 18, 12) });

test("a screen reader steps to the previous point of a chart", async () => {
  const { repositories } = await renderUnlockedApp();
  await repositories.checkIns.saveRecord(createCheckIn({ id: "first", date: "2027-03-15", mood: 3 }));
  await repositories.checkIns.saveRecord(createCheckIn({ id: "second", date: "2027-03-18", mood: 8 }));
  await pressButton("Stats");
  const chart = await screen.findByRole("adjustable", { name: /^Mood chart/ });
  fireEvent(chart, "accessibilityAction", { nativeEvent: { actionName: "decrement" } });
  expect(await screen.findByRole("adjustable", { value: { text: "Monday, March 15, 3.0" } })).toBeOnTheScreen();
});
