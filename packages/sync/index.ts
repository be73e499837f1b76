export { CloudError, type CloudErrorCode } from "./cloud/cloudError";
export type { CloudStatus, CloudStore, Cursor, PayloadPage } from "./cloud/cloudStore";
export { isOversizedPayload } from "./cloud/payloadSize";
export type { DriveAuthorization } from "./drive/driveClient";
export { createDriveStore } from "./drive/driveStore";
export { createSyncService } from "./service/createSyncService";
export { parsePayloads } from "./service/parsePayloads";
export type { PulledPage, QueueEntry, SyncCounts, SyncRepository } from "./service/syncRepository";
export type { SyncService } from "./service/syncService";
export type { SavedSyncState, SyncCause, SyncState } from "./state/syncState";
export {
  createSyncStateStorage,
  type KeyValueStorage,
  type SyncStateStorage,
} from "./state/syncStateStorage";
export { createEmitter } from "./util/createEmitter";
export { mapInBatches, type ProgressListener } from "./util/mapInBatches";
