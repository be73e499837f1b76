const COMBINING_MARKS = /[\u0300-\u036f]/g;
/** Zero-width characters and direction marks, which often surround pasted right-to-left text. */
const FORMAT_CHARACTERS = /[\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g;
const APOSTROPHES = /[‘’ʼ`´]/g;

/** Removes the differences that search ignores: case, accents, ligatures and the kind of apostrophe. */
export function normalizeSearchText(text: string): string {
  // expo-sqlite truncates a bound string at its first NUL.
  return text
    .replaceAll("\0", " ")
    .replace(FORMAT_CHARACTERS, "")
    .replace(APOSTROPHES, "'")
    .normalize("NFKD")
    .replace(COMBINING_MARKS, "")
    .toLowerCase()
    .replaceAll("œ", "oe")
    .replaceAll("æ", "ae")
    .replaceAll("ø", "o")
    .replaceAll("ß", "ss");
}

/** Returns the distinct normalized words of `query`. */
export function splitSearchWords(query: string): string[] {
  return [...new Set(normalizeSearchText(query).split(/\s+/))].filter(Boolean);
}
