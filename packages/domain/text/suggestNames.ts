import { normalizeSearchText, splitSearchWords } from "./searchText";

const MAX_SUGGESTION_COUNT = 8;

/** Returns the first `names` that contain every word of `text`, or none once `text` is one of them. */
export function suggestNames(names: string[], text: string): string[] {
  if (names.includes(text.trim())) return [];
  const words = splitSearchWords(text);
  return names
    .filter((name) => words.every((word) => normalizeSearchText(name).includes(word)))
    .slice(0, MAX_SUGGESTION_COUNT);
}
