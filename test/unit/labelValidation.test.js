import { validateItemLabel } from "@/entities/ListItem";

const ITEMS = [
  { label: "École", archived: false },
  { label: "Parler à quelqu’un", archived: false },
  { label: "Old job", archived: true },
];

test.each([
  [" \t", "validation.labelRequired"],
  ["\u200B", "validation.labelRequired"],
  ["a".repeat(41), "validation.labelTooLong"],
  ["école", "validation.labelDuplicate"],
  [" E\u0301COLE\u00A0", "validation.labelDuplicate"],
  ["parler  à quelqu'un", "validation.labelDuplicate"],
  ["old JOB", "validation.labelArchived"],
])("%j is rejected with %s", (input, expectedErrorKey) => {
  expect(validateItemLabel(input, ITEMS).errorKey).toBe(expectedErrorKey);
});

test("a label is normalised before its length is checked", () => {
  expect(validateItemLabel(` ${"e\u0301".repeat(40)} `, ITEMS)).toEqual({ label: "é".repeat(40) });
});
