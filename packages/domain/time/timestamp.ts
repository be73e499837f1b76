import dayjs from "dayjs";

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;

/** A later time has a six-digit year, which no record reader accepts. */
const MAX_TIME = Date.parse("9999-12-31T23:59:59.999Z");

/** Formats `time` (epoch milliseconds) as a record timestamp. Timestamps sort as plain strings. */
export function formatTimestamp(time: number): string {
  return new Date(Math.min(time, MAX_TIME)).toISOString();
}

/** Returns the `YYYY-MM-DD` date of `instant` in the device's time zone. */
export function getLocalDate(instant: string | number): string {
  return dayjs(instant).format("YYYY-MM-DD");
}
