import { DriveApiError } from "./driveApiError";

/** Splits at the commas that are outside parentheses. */
function splitSelector(selector: string): string[] {
  const terms: string[] = [];
  let term = "";
  let depth = 0;
  for (const character of `${selector},`) {
    if (character === "(") depth += 1;
    if (character === ")") depth -= 1;
    if (character === "," && depth === 0) {
      terms.push(term.trim());
      term = "";
    } else {
      term += character;
    }
  }
  if (depth !== 0) throw createSelectionError(selector);
  return terms;
}

function createSelectionError(selector: string): DriveApiError {
  return new DriveApiError(400, "invalidParameter", `Invalid field selection ${selector}`);
}

/**
 * Applies a `fields` parameter such as `nextPageToken,files(id,name)` or `user/permissionId`.
 * A resource lists its unset fields as `undefined`, so that an unknown name is an error.
 */
export function selectFields(resource: unknown, selector: string): unknown {
  if (selector === "*" || typeof resource !== "object" || resource === null) return resource;
  if (Array.isArray(resource)) return resource.map((item) => selectFields(item, selector));

  const subselectorsByName = new Map<string, string[]>();
  for (const term of splitSelector(selector)) {
    const [, name, group, path] = /^(\w+)(?:\((.+)\)|\/(.+))?$/.exec(term) ?? [];
    if (name === undefined || !(name in resource)) throw createSelectionError(term);
    subselectorsByName.set(name, [...(subselectorsByName.get(name) ?? []), group ?? path ?? "*"]);
  }
  return Object.fromEntries(
    Object.entries(resource).flatMap(([name, value]) => {
      const subselectors = subselectorsByName.get(name);
      return subselectors ? [[name, selectFields(value, subselectors.join(","))]] : [];
    }),
  );
}
