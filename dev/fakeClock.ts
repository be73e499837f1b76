import type { Clock } from "@shotstone/domain";

export interface FakeClock extends Clock {
  setTime(time: number): void;
  advanceTime(durationMs: number): void;
}

/** A clock that moves only when told to. The default is a Thursday evening in Toronto. */
export function createFakeClock(startTimestamp = "2027-01-08T01:00:00.000Z"): FakeClock {
  let currentTime = Date.parse(startTimestamp);
  return {
    getTime: () => currentTime,
    setTime(time) {
      currentTime = time;
    },
    advanceTime(durationMs) {
      currentTime += durationMs;
    },
  };
}
