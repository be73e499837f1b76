import { type AppDataFolder, type FileChange, formatFileResource } from "./appDataFolder";
import { DriveApiError } from "./driveApiError";

const DEFAULT_PAGE_SIZE = 100;

/** Drive may return partial or empty pages before the end of a list. */
export interface PagingOptions {
  maxPageSize: number;
  hasEmptyPages: boolean;
}

interface ChangePage {
  changes: FileChange[];
  nextPageToken: string | undefined;
}

function createInvalidValueError(parameter: string): DriveApiError {
  return new DriveApiError(400, "invalid", `Invalid Value for ${parameter}`);
}

/** A token is `<list>-<first change number>`, with a suffix once its empty page has been sent. */
function selectPage(
  list: "files" | "changes",
  changes: FileChange[],
  query: URLSearchParams,
  paging: PagingOptions,
): ChangePage {
  const isDescending = query.get("orderBy") === "modifiedTime desc";
  const pageToken = query.get("pageToken") ?? `files-${isDescending ? Number.MAX_SAFE_INTEGER : 0}`;
  const [, tokenList, firstNumber, suffix] = /^(\w+)-(\d+)(-resumed)?$/.exec(pageToken) ?? [];
  if (tokenList !== list) throw createInvalidValueError("pageToken");
  const pageSize = Math.min(Number(query.get("pageSize") ?? DEFAULT_PAGE_SIZE), paging.maxPageSize);
  if (!(pageSize >= 1)) throw createInvalidValueError("pageSize");
  if (query.get("spaces") !== "appDataFolder") {
    throw new DriveApiError(403, "insufficientScopes", "The scope does not cover these spaces.");
  }

  const remaining = isDescending
    ? changes.filter((change) => change.changeNumber <= Number(firstNumber)).reverse()
    : changes.filter((change) => change.changeNumber >= Number(firstNumber));
  if (paging.hasEmptyPages && !suffix && remaining.length > 0) {
    return { changes: [], nextPageToken: `${pageToken}-resumed` };
  }
  const nextChange = remaining[pageSize];
  return {
    changes: remaining.slice(0, pageSize),
    nextPageToken: nextChange && `${list}-${nextChange.changeNumber}`,
  };
}

/** Supports one form of the query language: `name = 'a' or name = 'b'`. */
function parseNameQuery(searchQuery: string): string[] {
  return searchQuery.split(" or ").map((term) => {
    const name = /^name\s*=\s*'((?:[^'\\]|\\.)*)'$/.exec(term)?.[1];
    if (name === undefined) throw createInvalidValueError("q");
    return name.replace(/\\(.)/g, "$1");
  });
}

export function getStartPageToken(folder: AppDataFolder): string {
  return `changes-${folder.getNextChangeNumber()}`;
}

export function listFiles(
  folder: AppDataFolder,
  query: URLSearchParams,
  paging: PagingOptions,
): object {
  const searchQuery = query.get("q");
  const names = searchQuery === null ? null : parseNameQuery(searchQuery);
  const matches = folder
    .getChanges()
    .filter(({ file }) => file && (names === null || names.includes(file.name)));
  const { changes, nextPageToken } = selectPage("files", matches, query, paging);
  return {
    kind: "drive#fileList",
    incompleteSearch: false,
    nextPageToken,
    files: changes.map(({ file }) => file && formatFileResource(file)),
  };
}

export function listChanges(
  folder: AppDataFolder,
  query: URLSearchParams,
  paging: PagingOptions,
): object {
  const includesRemoved = query.get("includeRemoved") !== "false";
  const matches = folder.getChanges().filter(({ file }) => file || includesRemoved);
  const { changes, nextPageToken } = selectPage("changes", matches, query, paging);
  return {
    kind: "drive#changeList",
    nextPageToken,
    newStartPageToken: nextPageToken ? undefined : getStartPageToken(folder),
    changes: changes.map(({ fileId, file }) => ({
      kind: "drive#change",
      changeType: "file",
      fileId,
      removed: !file,
      file: file && formatFileResource(file),
    })),
  };
}
