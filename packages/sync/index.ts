export { CloudError, type CloudErrorCode } from "./cloud/cloudError";
export type { CloudStatus, CloudStore, Cursor, PayloadPage } from "./cloud/cloudStore";
export { isOversizedPayload } from "./cloud/payloadSize";
export { createSyncService } from "./service/createSyncService";
export { parsePayloads } from "./service/parsePayloads";
export type { PulledPage, QueueEntry, SyncCounts, SyncRepository } from "./service/syncRepository";
export type { SyncService } from "./service/syncService";
export type { SavedSyncState, SyncCause, SyncState, SyncStatus } from "./state/syncState";
export { createSyncStateStorage, type SyncStateStorage } from "./state/syncStateStorage";
