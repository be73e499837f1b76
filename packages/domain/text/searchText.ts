const COMBINING_MARKS = /[\u0300-\u036f]/g;
const APOSTROPHES = /[‘’ʼ`´]/g;

/** Removes the differences that search ignores: case, accents, ligatures and the kind of apostrophe. */
export function normalizeSearchText(text: string): string {
  return text
    .replace(APOSTROPHES, "'")
    .normalize("NFKD")
    .replace(COMBINING_MARKS, "")
    .toLowerCase()
    .replaceAll("œ", "oe")
    .replaceAll("æ", "ae")
    .replaceAll("ø", "o")
    .replaceAll("ß", "ss");
}

export function splitSearchWords(query: string): string[] {
  return normalizeSearchText(query).split(/\s+/).filter(Boolean);
}
