import { selectBestStrategies } from "@/scenes/rescue/bestStrategies";

// Each row is { id, archived, useCount, ratingSum }.
function selectBestIds(rows) {
  const strategies = rows.map(({ id, archived = false }) => ({ id, archived }));
  const copingTotals = rows.map(({ id, useCount, ratingSum }) => ({ strategyId: id, useCount, ratingSum }));
  return selectBestStrategies(strategies, copingTotals).map((strategy) => strategy.id);
}

test("the three highest averages are selected in descending order", () => {
  const rows = Object.entries({ walk: 9, music: 15, rest: 10, shower: 12 }).map(([id, ratingSum]) => ({ id, useCount: 3, ratingSum }));
  expect(selectBestIds(rows)).toEqual(["music", "shower", "rest"]);
});

test.each([
  ["is archived", { archived: true, useCount: 3, ratingSum: 15 }],
  ["has fewer than 3 uses", { useCount: 2, ratingSum: 10 }],
  ["has an average below 3", { useCount: 3, ratingSum: 8 }],
])("a strategy that %s is excluded", (_description, row) => {
  expect(selectBestIds([{ id: "walk", ...row }])).toEqual([]);
});
