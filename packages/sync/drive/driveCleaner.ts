import { isNewerVersion, parseRecord, type SyncRecord } from "@shotstone/domain";

import { CloudError } from "../cloud/cloudError";
import type { DriveClient } from "./driveClient";
import { deleteFile, readPayload } from "./driveFiles";
import { type DriveFile, type FilePage, findFilesByName } from "./driveListing";

// Bounds the URL of the search, and the time that a clean-up adds to one pull.
const NAMES_PER_BATCH = 30;

export interface DriveCleaner {
  /** Notes the names in `page` that may have more than one file. */
  collectCandidates(page: FilePage): void;
  /** Leaves one file for each of the next candidate names. Without one it sends no request. */
  deleteSupersededFiles(): Promise<void>;
}

interface FileVersion {
  file: DriveFile;
  record: SyncRecord;
}

export function createDriveCleaner(client: DriveClient): DriveCleaner {
  const candidateNames = new Set<string>();
  const listedNames = new Set<string>();

  /** An unreadable file may come from a newer app, so it neither supersedes nor is superseded. */
  async function readVersions(files: DriveFile[]): Promise<FileVersion[]> {
    const versions: FileVersion[] = [];
    for (const file of files) {
      const result = parseRecord((await readPayload(client, file)) ?? "");
      if (result.isValid) versions.push({ file, record: result.record });
    }
    return versions;
  }

  async function findSupersededFiles(names: string[]): Promise<DriveFile[]> {
    const files = await findFilesByName(client, names);
    const versions = await readVersions(
      files.filter((file) => files.some((other) => other !== file && other.name === file.name)),
    );
    return versions
      .filter((version) => versions.some((other) => isSupersededBy(version, other)))
      .map((version) => version.file);
  }

  return {
    collectCandidates({ source, files, hasMore }) {
      for (const { name } of files) {
        // A full listing shows every file of a name; the change feed shows only the new one.
        if (source === "changeFeed" || listedNames.has(name)) candidateNames.add(name);
        listedNames.add(name);
      }
      if (!hasMore) listedNames.clear();
    },

    async deleteSupersededFiles() {
      const names = [...candidateNames].slice(0, NAMES_PER_BATCH);
      if (names.length === 0) return;
      for (const name of names) candidateNames.delete(name);
      try {
        const files = await findSupersededFiles(names);
        await Promise.all(files.map((file) => deleteFile(client, file)));
      } catch (error) {
        // A superseded file is harmless, and the next full listing finds it again.
        if (!(error instanceof CloudError)) throw error;
      }
    },
  };
}

/**
 * A retried upload leaves two files of one version. Their ids break the tie, so that two devices
 * cleaning up at once keep the same file.
 */
function isSupersededBy(version: FileVersion, other: FileVersion): boolean {
  if (version.record.id !== other.record.id) return false;
  if (isNewerVersion(version.record, other.record)) return false;
  return isNewerVersion(other.record, version.record) || other.file.id > version.file.id;
}
