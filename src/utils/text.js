const SURROGATE_PAIR_PATTERN = /[\uD800-\uDBFF][\uDC00-\uDFFF]/g;

// Counts code points, so a surrogate pair is one character. It runs at each keystroke near a limit, so it does not split text.
export function countCharacters(text) {
  return text.length - (text.match(SURROGATE_PAIR_PATTERN)?.length ?? 0);
}

export function isWithinLength(text, maxLength) {
  // A code point is one or two UTF-16 units, so only the lengths in between need counting.
  if (text.length <= maxLength) return true;
  return text.length <= maxLength * 2 && countCharacters(text) <= maxLength;
}

export function isBlank(text) {
  return text.trim() === "";
}

// Invisible characters of pasted text. The zero-width joiner is kept, as emoji need it.
const ZERO_WIDTH_PATTERN = /[\u200B\u200E\u200F\u2060]/g;

export function normalizeLabel(label) {
  return label.normalize("NFC").replace(ZERO_WIDTH_PATTERN, "").trim().replace(/\s+/g, " ");
}

// Phone keyboards type either apostrophe, so the comparison key has only one.
function getLabelComparisonKey(label) {
  return normalizeLabel(label).toLowerCase().replaceAll("’", "'");
}

export function isSameLabel(firstLabel, secondLabel) {
  return getLabelComparisonKey(firstLabel) === getLabelComparisonKey(secondLabel);
}

export function capitalizeText(text) {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

const EXCERPT_MAX_LENGTH = 90;

// Collapses whitespace and truncates at a word boundary where there is one.
export function createExcerpt(text) {
  const characters = Array.from(text.trim().replace(/\s+/g, " "));
  if (characters.length <= EXCERPT_MAX_LENGTH) return characters.join("");
  const truncatedText = characters.slice(0, EXCERPT_MAX_LENGTH).join("");
  return `${truncatedText.replace(/ \S*$/, "")}…`;
}

// Skips falsy details.
export function joinDetails(details) {
  return details.filter(Boolean).join(" · ");
}

// Skips falsy parts.
export function joinAccessibleName(parts) {
  return parts.filter(Boolean).join(", ");
}
