/** An error that the fake server sends in Drive's JSON error format. */
export class DriveApiError extends Error {
  readonly status: number;
  readonly reason: string;

  constructor(status: number, reason: string, message: string) {
    super(message);
    this.status = status;
    this.reason = reason;
  }

  toJSON(): object {
    const { status, reason, message } = this;
    return { error: { code: status, message, errors: [{ domain: "global", reason, message }] } };
  }
}
