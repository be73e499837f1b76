export type CloudErrorCode =
  /** The request got no response: no network, or a timeout. */
  | "offline"
  /** No account is signed in, or its consent was revoked. */
  | "noAccount"
  /** The user dismissed the consent prompt. */
  | "authorizationCancelled"
  /** The signed-in account is not the one for which sync was turned on. */
  | "accountChanged"
  /** The user deleted the app's data from the cloud. */
  | "zoneDeleted"
  /** The account's storage quota is exhausted. */
  | "cloudFull"
  /** The service is failing or is limiting the request rate. */
  | "unavailable"
  /** The service denies access as a whole. */
  | "refused"
  /** The service does not accept this one record. */
  | "recordRefused"
  /** The listing must restart from a null cursor. */
  | "cursorExpired";

interface CloudErrorOptions extends ErrorOptions {
  /** The minimum delay before the next request, where the service states one. */
  retryAfterMs?: number;
}

export class CloudError extends Error {
  readonly code: CloudErrorCode;
  readonly retryAfterMs: number;

  constructor(code: CloudErrorCode, message: string, options: CloudErrorOptions = {}) {
    super(message, options);
    this.name = "CloudError";
    this.code = code;
    this.retryAfterMs = options.retryAfterMs ?? 0;
  }
}

export function hasCloudErrorCode(error: unknown, code: CloudErrorCode): boolean {
  return error instanceof CloudError && error.code === code;
}
