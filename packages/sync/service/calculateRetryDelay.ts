const INITIAL_DELAY_MS = 2_000;
const MAX_DELAY_MS = 60_000;

/**
 * Exponential backoff after `failureCount` consecutive failures. `jitter`, from 0 to 1, selects a
 * delay in the upper half of the range, so that devices do not retry simultaneously.
 */
export function calculateRetryDelay(failureCount: number, jitter: number): number {
  const maxDelayMs = Math.min(INITIAL_DELAY_MS * 2 ** (failureCount - 1), MAX_DELAY_MS);
  return Math.round((maxDelayMs * (1 + jitter)) / 2);
}
