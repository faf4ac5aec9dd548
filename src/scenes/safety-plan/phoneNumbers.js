// A number copied from a contacts app can contain invisible direction marks.
const INVISIBLE_CHARACTERS = /[\s\u200B-\u200F\u202A-\u202E\u2060-\u2069]/g;
const SEPARATORS = /[.()[\]\u2010-\u2015\u2212-]/g;
// The 0 in "+33 (0)1 99 00 12 34" is not dialled after a country code.
const TRUNK_PREFIX = /^(\(?(?:\+|00)\d{1,3}\)?)[.-]?\(0\)/;
// A slash is a separator after an area code, as in "02/123 45 67". Elsewhere it separates two numbers.
const AREA_CODE_SLASH = /^(0\d{1,4})\/(?=\d{5})/;
const EXTENSION_LABEL = /,?(?:x|ext|extensi[oó]n|poste)(?=\d+$)/i;
// 2 digits for a short number to 15 for E.164. After a comma or a semicolon, the dialler pauses and then sends the remaining digits.
const DIALABLE_NUMBER = /^[+*#]?\d{2,15}(?:[,;]+\d+)*#?$/;

// Returns the tel: URL for phoneText, or null if phoneText is not exactly one phone number.
export function createTelUrl(phoneText) {
  const phoneNumber = phoneText
    .normalize("NFKC")
    .replace(INVISIBLE_CHARACTERS, "")
    .replace(TRUNK_PREFIX, "$1")
    .replace(SEPARATORS, "")
    .replace(AREA_CODE_SLASH, "$1")
    .replace(EXTENSION_LABEL, ",");
  return DIALABLE_NUMBER.test(phoneNumber) ? `tel:${phoneNumber.replaceAll("#", "%23")}` : null;
}
