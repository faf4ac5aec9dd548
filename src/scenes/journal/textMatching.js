// Characters that Unicode normalisation does not decompose.
const REPLACEMENTS = { "‘": "'", "’": "'", ʼ: "'", "`": "'", "´": "'", œ: "oe", æ: "ae", ß: "ss", ø: "o", ł: "l", đ: "d", ς: "σ", ﬁ: "fi", ﬂ: "fl" };
// Also matches combining accents and emoji variation selectors, which are removed.
const FOLDED_CHARACTER_PATTERN = new RegExp(`[\\u0300-\\u036f\\ufe0e\\ufe0f${Object.keys(REPLACEMENTS).join("")}]`, "g");
const WHITESPACE_PATTERN = /\s+/g;

const PREFIX_MAX_LENGTH = 30;
const SUFFIX_MAX_LENGTH = 55;

function foldCharacters(text) {
  return text
    .normalize("NFD")
    .toLowerCase()
    .replace(FOLDED_CHARACTER_PATTERN, (character) => REPLACEMENTS[character] ?? "");
}

// Removes the differences that a search ignores: case, accents, ligatures, apostrophe style and repeated whitespace.
function foldText(text) {
  return foldCharacters(text).replace(WHITESPACE_PATTERN, " ");
}

export function foldQuery(query) {
  return foldText(query).trim();
}

// The words may be in any order.
export function includesEveryWord(texts, foldedQuery) {
  const foldedTexts = texts.map(foldCharacters);
  return foldedQuery.split(" ").every((word) => foldedTexts.some((text) => text.includes(word)));
}

// Moves an index that is inside a surrogate pair to the start of that pair.
function alignToCodePoint(text, index) {
  return text.codePointAt(index - 1) > 0xffff ? index - 1 : index;
}

// Folding changes lengths, so a binary search finds the longest prefix of text that folds to at most foldedIndex characters.
function findSourceIndex(text, foldedIndex) {
  let lowIndex = 0;
  let highIndex = text.length;
  while (lowIndex < highIndex) {
    const middleIndex = Math.ceil((lowIndex + highIndex) / 2);
    if (foldText(text.slice(0, middleIndex)).length <= foldedIndex) lowIndex = middleIndex;
    else highIndex = middleIndex - 1;
  }
  return lowIndex;
}

// Returns a copy with collapsed whitespace: a slice can keep all of text in memory.
function copyRange(text, startIndex, endIndex) {
  const range = text.slice(alignToCodePoint(text, startIndex), alignToCodePoint(text, endIndex));
  return Array.from(range.replace(WHITESPACE_PATTERN, " ")).join("");
}

function createPrefix(text, endIndex) {
  if (endIndex <= PREFIX_MAX_LENGTH) return copyRange(text, 0, endIndex).trimStart();
  return `…${copyRange(text, endIndex - PREFIX_MAX_LENGTH, endIndex).replace(/^\S* /, "")}`;
}

function createSuffix(text, startIndex) {
  if (text.length - startIndex <= SUFFIX_MAX_LENGTH) return copyRange(text, startIndex, text.length).trimEnd();
  return `${copyRange(text, startIndex, startIndex + SUFFIX_MAX_LENGTH).replace(/[.,]? \S*$/, "")}…`;
}

// Returns the first match of foldedQuery as it is written in text, with the words around it, or null without a match.
export function findExcerpt(text, foldedQuery) {
  const foldedIndex = foldText(text).indexOf(foldedQuery);
  if (foldedIndex === -1) return null;
  const startIndex = findSourceIndex(text, foldedIndex);
  const endIndex = findSourceIndex(text, foldedIndex + foldedQuery.length);
  return { prefix: createPrefix(text, startIndex), match: copyRange(text, startIndex, endIndex), suffix: createSuffix(text, endIndex) };
}
