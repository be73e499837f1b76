import { previewRestore, restoreRecords } from "../repositories/backup/restoreRepository";
import { createPickedFile } from "./createPickedFile";

export async function restoreBackup(store, backup, onProgress) {
  const { records } = await previewRestore(store, createPickedFile(backup));
  await restoreRecords(store, records, onProgress);
}
