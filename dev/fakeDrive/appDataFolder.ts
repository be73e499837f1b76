import { randomUUID } from "node:crypto";

import { DriveApiError } from "./driveApiError";

interface FileInput {
  name: string;
  content: string;
  description?: string;
}

export interface StoredFile extends FileInput {
  id: string;
}

/** One account's application data folder. Names are not unique. */
export interface AppDataFolder {
  createFile(input: FileInput): StoredFile;
  getFile(fileId: string): StoredFile;
  deleteFile(fileId: string): void;
  getFiles(): StoredFile[];
  /** The latest change of each file, oldest first. A removed file's change has no `file`. */
  getChanges(): FileChange[];
  getNextChangeNumber(): number;
}

export interface FileChange {
  changeNumber: number;
  fileId: string;
  file: StoredFile | undefined;
}

export function createAppDataFolder(): AppDataFolder {
  const changesByFileId = new Map<string, FileChange>();
  let nextChangeNumber = 1;

  function recordChange(fileId: string, file: StoredFile | undefined): void {
    changesByFileId.delete(fileId);
    changesByFileId.set(fileId, { changeNumber: nextChangeNumber, fileId, file });
    nextChangeNumber += 1;
  }

  function getFile(fileId: string): StoredFile {
    const file = changesByFileId.get(fileId)?.file;
    if (!file) throw new DriveApiError(404, "notFound", `File not found: ${fileId}.`);
    return file;
  }

  return {
    createFile(input) {
      const file = { ...input, id: randomUUID() };
      recordChange(file.id, file);
      return file;
    },
    getFile,
    deleteFile: (fileId) => recordChange(getFile(fileId).id, undefined),
    getFiles: () => [...changesByFileId.values()].flatMap((change) => change.file ?? []),
    getChanges: () => [...changesByFileId.values()],
    getNextChangeNumber: () => nextChangeNumber,
  };
}

export function formatFileResource({ id, name, description, content }: StoredFile): object {
  return {
    kind: "drive#file",
    id,
    name,
    description,
    mimeType: "application/json",
    size: String(Buffer.byteLength(content)),
    spaces: ["appDataFolder"],
    trashed: false,
  };
}
