import { splitSearchWords } from "./searchText";

const MAX_SUGGESTION_COUNT = 8;

function hasWordStartingWith(name: string, prefix: string): boolean {
  return splitSearchWords(name).some((word) => word.startsWith(prefix));
}

/** Returns the first `names` that complete every word of `text`, or none once `text` is one of them. */
export function suggestNames(names: string[], text: string): string[] {
  if (names.includes(text.trim())) return [];
  const prefixes = splitSearchWords(text);
  return names
    .filter((name) => prefixes.every((prefix) => hasWordStartingWith(name, prefix)))
    .slice(0, MAX_SUGGESTION_COUNT);
}
