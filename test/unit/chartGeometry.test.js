import { createDotPaths, createLinePath, findNearestIndex, getPointX } from "@/scenes/stats/charts/geometry";

const VALUE_TICKS = [0, 5, 10];

function countSubpaths(pathData) {
  return pathData.match(/M/g).length;
}

test("a null value splits the line", () => {
  expect(countSubpaths(createLinePath([4, 5, null, 6, 7], VALUE_TICKS))).toBe(2);
});

test("a value of 0 does not split the line", () => {
  expect(countSubpaths(createLinePath([4, 5, 0, 6, 7], VALUE_TICKS))).toBe(1);
});

test("an isolated value has a dot", () => {
  expect(countSubpaths(createDotPaths([null, 5, null], VALUE_TICKS, () => "teal").teal)).toBe(1);
});

test("the nearest point to a gap is a non-null one", () => {
  expect(findNearestIndex([4, null, null, 6], getPointX(2, 4))).toBe(3);
});
