import { DateTime } from 'luxon';

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** An ISO 8601 instant on the organisation's wall clock. */
export function localTime(instant, timeZone) {
  return DateTime.fromMillis(Date.parse(instant), { zone: timeZone, locale: 'en-US' });
}

/** The day (YYYY-MM-DD) that an instant belongs to. With `startHour` 5, 00:30 is the day before. */
export function dayOf(instant, timeZone, startHour = 0) {
  const time = localTime(instant, timeZone);
  return (time.hour < startHour ? time.minus({ days: 1 }) : time).toISODate();
}
