import type { TFunction } from "i18next";
import { DateTime, Duration } from "luxon";

/** An ISO 8601 date or timestamp, or epoch milliseconds. */
type Time = string | number;

// Hermes has incomplete Intl data, so the zone is a fixed offset and month names are translations.
const DATE_TIME_OPTIONS = { locale: "en-US", zone: "UTC+7" };

export function toCambodiaTime(time: Time): DateTime {
  return typeof time === "number"
    ? DateTime.fromMillis(time, DATE_TIME_OPTIONS)
    : DateTime.fromISO(time, DATE_TIME_OPTIONS);
}

function countDaysBefore(time: Time, now: number): number {
  return toCambodiaTime(now).startOf("day").diff(toCambodiaTime(time).startOf("day"), "days").days;
}

/** "14:05" */
export function formatTime(time: Time): string {
  return toCambodiaTime(time).toFormat("HH:mm");
}

/** "8 Jan", or "8 Jan 2026" in another year. */
export function formatDate(t: TFunction, time: Time, now = Date.now()): string {
  const { day, month, year } = toCambodiaTime(time);
  const values = { day, month: t("time.months", { returnObjects: true })[month - 1], year };
  return year === toCambodiaTime(now).year
    ? t("time.date", values)
    : t("time.dateWithYear", values);
}

/** "Today", "Yesterday" or the date. */
export function formatDay(t: TFunction, time: Time, now = Date.now()): string {
  switch (countDaysBefore(time, now)) {
    case 0:
      return t("time.today");
    case 1:
      return t("time.yesterday");
    default:
      return formatDate(t, time, now);
  }
}

/** "Yesterday, 14:05" */
export function formatDateTime(t: TFunction, time: Time, now = Date.now()): string {
  return t("time.dateTime", { day: formatDay(t, time, now), time: formatTime(time) });
}

/** The time for today, and the day otherwise. */
export function formatListTime(t: TFunction, time: Time, now = Date.now()): string {
  return countDaysBefore(time, now) === 0 ? formatTime(time) : formatDay(t, time, now);
}

/** "2 h 5 min" or "5 min", rounded up to the minute. */
export function formatDuration(t: TFunction, durationMs: number): string {
  const { hours, minutes } = Duration.fromObject({
    minutes: Math.ceil(durationMs / 60_000),
  }).shiftTo("hours", "minutes");
  if (hours === 0) {
    return t("time.minutes", { minutes });
  }
  return minutes === 0 ? t("time.hours", { hours }) : t("time.hoursAndMinutes", { hours, minutes });
}
