import dayjs from "dayjs";

import { formatTimestamp } from "./timestamp";

/** Returns the `YYYY-MM` month of `timestamp` in the device's time zone. */
export function getLocalMonth(timestamp: string): string {
  return dayjs(timestamp).format("YYYY-MM");
}

/** Returns the first timestamp of the local `month` and that of the next month. */
export function getMonthBounds(month: string): { start: string; end: string } {
  const start = dayjs(month);
  const end = start.add(1, "month").startOf("month");
  return { start: formatTimestamp(start.valueOf()), end: formatTimestamp(end.valueOf()) };
}
