import dayjs from "dayjs";
import type { i18n } from "i18next";

/** An ISO datetime, a local `YYYY-MM-DD` or `YYYY-MM` date, epoch milliseconds or a Date. */
type DateInput = string | number | Date;
type DateFormatter = (date: DateInput) => string;

export type Formatters = {
  /** Thu, Jan 7 */
  formatShortDate: DateFormatter;
  /** Jan 7, 2027 */
  formatMediumDate: DateFormatter;
  /** January 7, 2027 */
  formatLongDate: DateFormatter;
  /** Thursday */
  formatWeekday: DateFormatter;
  /** Jan */
  formatShortMonth: DateFormatter;
  /** January 2027 */
  formatMonthAndYear: DateFormatter;
  /** 8:41 PM */
  formatTime: DateFormatter;
  /** 1 h 56 min */
  formatDuration: (durationMs: number) => string;
  /** 1:18:42, or 6:05 below one hour */
  formatClock: (durationMs: number) => string;
  /** 2,000 */
  formatNumber: (value: number) => string;
  /** 77%, or a dash for null */
  formatPercent: (percent: number | null) => string;
  /** 8th. The French form is feminine, to agree with "manche". */
  formatOrdinal: (value: number) => string;
};

function splitDuration(durationMs: number): { hours: number; minutes: number; seconds: number } {
  // durationMs is negative when the scoring device's clock is ahead of this one.
  const totalSeconds = Math.max(0, Math.floor(durationMs / 1000));
  return {
    hours: Math.floor(totalSeconds / 3600),
    minutes: Math.floor(totalSeconds / 60) % 60,
    seconds: totalSeconds % 60,
  };
}

function padTwoDigits(value: number): string {
  return String(value).padStart(2, "0");
}

function formatClock(durationMs: number): string {
  const { hours, minutes, seconds } = splitDuration(durationMs);
  if (hours === 0) return `${minutes}:${padTwoDigits(seconds)}`;
  return `${hours}:${padTwoDigits(minutes)}:${padTwoDigits(seconds)}`;
}

export function createFormatters({ language, t }: i18n): Formatters {
  const numberFormat = new Intl.NumberFormat(language);

  function createDateFormatter(options: Intl.DateTimeFormatOptions): DateFormatter {
    const dateFormat = new Intl.DateTimeFormat(language, options);
    // dayjs parses YYYY-MM-DD as local midnight; the Date constructor parses it as UTC.
    return (date) => dateFormat.format(dayjs(date).toDate());
  }

  function formatDuration(durationMs: number): string {
    const { hours, minutes } = splitDuration(durationMs);
    if (hours === 0) return t("format.minutes", { minutes });
    if (minutes === 0) return t("format.hours", { hours });
    return t("format.hoursAndMinutes", { hours, minutes });
  }

  return {
    formatShortDate: createDateFormatter({ weekday: "short", month: "short", day: "numeric" }),
    formatMediumDate: createDateFormatter({ year: "numeric", month: "short", day: "numeric" }),
    formatLongDate: createDateFormatter({ year: "numeric", month: "long", day: "numeric" }),
    formatWeekday: createDateFormatter({ weekday: "long" }),
    formatShortMonth: createDateFormatter({ month: "short" }),
    formatMonthAndYear: createDateFormatter({ year: "numeric", month: "long" }),
    formatTime: createDateFormatter({ hour: "numeric", minute: "2-digit" }),
    formatDuration,
    formatClock,
    formatNumber: (value) => numberFormat.format(value),
    formatPercent: (percent) => (percent === null ? "–" : t("format.percent", { percent })),
    formatOrdinal: (value) => t("format.rank", { count: value, ordinal: true }),
  };
}
