import { assert, property, string } from "fast-check";
import { findExcerpt, foldQuery, includesEveryWord } from "@/scenes/journal/textMatching";
import { PROPERTY_OPTIONS } from "../fixtures/propertyOptions";

function findMatch(text, query) {
  return findExcerpt(text, foldQuery(query))?.match ?? null;
}

test.each([
  ["case and accents", "Un Été calme", "ete", "Été"],
  ["accents in the query", "manana", "MAÑANA", "manana"],
  ["decomposed accents", "un cafe\u0301 noir", "café", "cafe\u0301"],
  ["a ligature in the text", "Mon CŒUR bat", "coeur", "CŒUR"],
  ["a ligature in the query", "ma soeur", "sœur", "soeur"],
  ["a curly apostrophe in the text", "I didn’t go", "didn't", "didn’t"],
  ["a curly apostrophe in the query", "I didn't go", "didn’t", "didn't"],
  ["extra spaces in the query", "a long day", "  long   day ", "long day"],
  ["line breaks and no-break spaces", "a long\n\nday\u00a0!", "long day !", "long day !"],
])("matching ignores %s", (_difference, text, query, expectedMatch) => {
  expect(findMatch(text, query)).toBe(expectedMatch);
});

test.each([".*", "%", "_", "[a-z]", "\\", "(", "$&", "{{x}}"])("the query %s is literal text", (query) => {
  expect([findMatch("plain words", query), findMatch(`plain ${query} words`, query)]).toEqual([null, query]);
});

test("an excerpt has whole words on both sides of the match", () => {
  const text = `${"Œuvre  née\n".repeat(500)}the lighthouse stood ${"far away ".repeat(500)}`;
  expect(findExcerpt(text, "lighthouse")).toEqual({
    prefix: "…Œuvre née Œuvre née the ",
    match: "lighthouse",
    suffix: " stood far away far away far away far away far away…",
  });
});

test("an excerpt of a short text has no ellipsis", () => {
  expect(findExcerpt(" A quiet day.\n", "quiet")).toEqual({ prefix: "A ", match: "quiet", suffix: " day." });
});

test("an excerpt never splits a surrogate pair", () => {
  const { prefix, suffix } = findExcerpt(`${"🌊".repeat(50)}-tide${"🌊".repeat(50)}`, "tide");
  expect(prefix + suffix).not.toMatch(/\p{Surrogate}/u);
});

test("the match is located after any Unicode text", () => {
  const locatesMatch = property(string({ unit: "grapheme", maxLength: 200 }), (text) => {
    expect(findMatch(`${text} Lighthouse ${text}`, "lighthouse")).toBe("Lighthouse");
  });
  assert(locatesMatch, PROPERTY_OPTIONS);
});

test.each([
  ["ecole ete", true],
  ["souvenir ecole", true],
  ["ete hiver", false],
])("whether an entry has every word of %s is %s", (query, expectedResult) => {
  expect(includesEveryWord(["Souvenir", "L'été à l'école"], foldQuery(query))).toBe(expectedResult);
});
