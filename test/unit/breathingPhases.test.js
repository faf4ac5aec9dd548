import { getBreathingState } from "@/scenes/rescue/breathingPhases";

test.each([
  [0, "inhale", 4],
  [3_999, "inhale", 1],
  [4_000, "hold", 7],
  [10_999, "hold", 1],
  [11_000, "exhale", 8],
  [18_999, "exhale", 1],
  [19_000, "inhale", 4],
])("at %i ms the phase is %s with %i s remaining", (elapsedMs, name, remainingSeconds) => {
  expect(getBreathingState(elapsedMs, 4)).toMatchObject({ phase: { name }, remainingSeconds });
});

test("a partial cycle is not counted as completed", () => {
  expect(getBreathingState(37_999, 4)).toMatchObject({ cycleNumber: 2, completedCycleCount: 1 });
});

test.each([
  [1, 19_000],
  [4, 76_000],
  [8, 152_000],
])("a cycleCount of %i finishes at %i ms", (cycleCount, durationMs) => {
  expect(getBreathingState(durationMs - 1, cycleCount).isFinished).toBe(false);
  expect(getBreathingState(durationMs, cycleCount).isFinished).toBe(true);
});

test("an elapsedMs past the end gives the final state", () => {
  expect(getBreathingState(500_000, 4)).toEqual(getBreathingState(76_000, 4));
});
