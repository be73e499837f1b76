import { z } from "zod";

import { CloudError, type CloudErrorCode } from "../cloud/cloudError";

const errorBodySchema = z.object({
  error: z.object({ errors: z.array(z.object({ reason: z.string() })) }),
});

const ERROR_CODES_BY_FORBIDDEN_REASON = new Map<string | undefined, CloudErrorCode>([
  ["rateLimitExceeded", "unavailable"],
  ["userRateLimitExceeded", "unavailable"],
  ["dailyLimitExceeded", "unavailable"],
  ["storageQuotaExceeded", "cloudFull"],
  ["activeItemCreationLimitExceeded", "cloudFull"],
  ["numChildrenInNonRootLimitExceeded", "cloudFull"],
  ["insufficientPermissions", "noAccount"],
]);

/** An HTTP error response from Drive. */
export class DriveError extends CloudError {
  readonly httpStatus: number;

  constructor(response: Response, body: string) {
    const reason = parseErrorReason(body);
    const retryAfterSeconds = Number(response.headers.get("Retry-After")) || 0;
    super(
      getErrorCode(response.status, reason),
      `Drive responded with status ${response.status} and reason "${reason}"`,
      { retryAfterMs: retryAfterSeconds * 1_000 },
    );
    this.httpStatus = response.status;
  }
}

export function hasHttpStatus(error: unknown, ...statuses: number[]): boolean {
  return error instanceof DriveError && statuses.includes(error.httpStatus);
}

function parseErrorReason(body: string): string | undefined {
  try {
    return errorBodySchema.parse(JSON.parse(body)).error.errors[0]?.reason;
  } catch {
    // A gateway in front of Drive answers in HTML.
    return undefined;
  }
}

function getErrorCode(httpStatus: number, reason: string | undefined): CloudErrorCode {
  if (httpStatus === 401) return "noAccount";
  if (httpStatus === 403) return ERROR_CODES_BY_FORBIDDEN_REASON.get(reason) ?? "refused";
  return httpStatus === 408 || httpStatus === 429 || httpStatus >= 500 ? "unavailable" : "refused";
}
