import { getRecheckOutcome } from "@/scenes/rescue/recheckOutcome";

test.each([
  [8, null, "unanswered"],
  [null, 5, "neutral"],
  [0, 0, "neutral"],
  [8, 5, "decreased"],
  [1, 0, "decreased"],
  [8, 8, "notDecreased"],
  [0, 2, "notDecreased"],
])("anxiety %s before and %s after is %s", (anxietyBefore, anxietyAfter, expectedOutcome) => {
  expect(getRecheckOutcome({ anxietyBefore, anxietyAfter })).toBe(expectedOutcome);
});
