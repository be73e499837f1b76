import { CloudError } from "./cloudError";

/** Rejects as `offline`, and aborts the signal, when `request` takes longer than `timeoutMs`. */
export function runWithTimeout<Result>(
  request: (signal: AbortSignal) => Promise<Result>,
  timeoutMs: number,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const controller = new AbortController();
    const timer = setTimeout(() => {
      reject(new CloudError("offline", `The request timed out after ${timeoutMs} ms`));
      controller.abort();
    }, timeoutMs);
    request(controller.signal)
      .finally(() => clearTimeout(timer))
      .then(resolve, reject);
  });
}
