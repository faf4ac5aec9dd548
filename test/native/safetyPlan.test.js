import { fireEvent, screen } from "@testing-library/react-native";
import { Linking } from "react-native";
import { TEXT_MAX_LENGTH } from "@/entities/fields";
import { EMPTY_SAFETY_PLAN, SAFETY_PLAN_ID } from "@/entities/SafetyPlan";
import { pressButton, renderUnlockedApp } from "./renderApp";

jest.useFakeTimers();

async function openPlanWithPhone(phone) {
  const { repositories } = await renderUnlockedApp();
  await repositories.safetyPlans.saveRecord({ ...EMPTY_SAFETY_PLAN, id: SAFETY_PLAN_ID, supportContacts: [{ name: "Sam", phone }] });
  await pressButton("Safety plan");
}

test("Call opens the dialler with the typed number", async () => {
  await openPlanWithPhone("+1 (202) 555-0142");
  await pressButton("Call Sam");
  expect(Linking.openURL).toHaveBeenLastCalledWith("tel:+12025550142");
});

test("a dialler that cannot open gives a message with the number", async () => {
  Linking.openURL.mockRejectedValueOnce(new Error("No activity handles tel:"));
  await openPlanWithPhone("202 555 0142");
  await pressButton("Call Sam");
  expect(await screen.findByText("Couldn't start the call. You can dial 202 555 0142 from any phone.")).toBeOnTheScreen();
});

test("text that is not a number is shown without a Call button", async () => {
  await openPlanWithPhone("ask at reception");
  expect(await screen.findByText("ask at reception")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Call Sam" })).toBeNull();
});

test("saving returns to the step whose text is too long", async () => {
  await openPlanWithPhone("");
  await pressButton("Review all steps");
  fireEvent.changeText(await screen.findByPlaceholderText(/^For example/), "a".repeat(TEXT_MAX_LENGTH + 1));
  await pressButton("Next");
  await pressButton("Save and close");
  expect(await screen.findByText("Step 1 of 7")).toBeOnTheScreen();
});
