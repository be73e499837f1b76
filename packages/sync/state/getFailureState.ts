import { CloudError } from "../cloud/cloudError";
import type { SavedSyncState } from "./syncState";

/** Returns the state changes that a round failing with `error` causes. */
export function getFailureState(error: unknown): Partial<SavedSyncState> {
  if (!(error instanceof CloudError)) return { cause: "internalError" };

  switch (error.code) {
    case "authorizationCancelled":
      return { enabled: false, cause: null };
    case "accountChanged":
    case "zoneDeleted":
      return { enabled: false, cause: error.code };
    case "cursorExpired":
    case "recordRefused":
      return { cause: "refused" };
    default:
      return { cause: error.code };
  }
}
