import { screen } from "@testing-library/react-native";
import { createCheckIn } from "@/entities/CheckIn";
import { failStatementAt } from "../fakes/inMemoryDatabase";
import { advanceTime, pressButton, pressControl, renderUnlockedApp } from "./renderApp";

jest.useFakeTimers({ now: new Date(2027, 2, 18, 12) });

// The writes that are made outside an editor. buttonNames lead from Home to the screen, and changedRowsSql selects the result.
test.each([
  {
    name: "a quick fill",
    buttonNames: [/^1 missed day/],
    startWrite: () => pressButton("Okay, 6 of 10"),
    changedRowsSql: "SELECT id FROM checkIns WHERE quick",
  },
  {
    name: "a change of setting",
    buttonNames: ["Settings"],
    startWrite: () => pressControl("radio", "Español"),
    changedRowsSql: "SELECT id FROM settings WHERE locale = 'es'",
  },
  {
    name: "archiving a list item",
    buttonNames: ["Coping"],
    async startWrite() {
      await pressButton(/^Music/);
      await pressButton("Archive");
    },
    changedRowsSql: "SELECT id FROM listItems WHERE archived",
  },
])("$name that fails shows the message, and a retry changes one row", async ({ buttonNames, startWrite, changedRowsSql }) => {
  const { sqlite } = await renderUnlockedApp(({ repositories }) =>
    repositories.checkIns.saveRecord(createCheckIn({ id: "id", date: "2027-03-16", mood: 5 })),
  );
  for (const name of buttonNames) await pressButton(name);
  await advanceTime(1_000);
  failStatementAt(sqlite, 0);
  await startWrite();
  expect(screen.getByText("Couldn't save, try again")).toBeOnTheScreen();
  await startWrite();
  expect(sqlite.selectRows(changedRowsSql)).toHaveLength(1);
});
