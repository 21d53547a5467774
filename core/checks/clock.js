import { clockTime, dayOf, MINUTE_MS, weekdayOf } from '../common/days.js';

let latest = { key: '' };

/**
 * The organisation's `today`, `weekday` and `timeOfDay` at an instant. Looking up a time zone is the slowest
 * part of running checks, so the scans of one minute share the result.
 */
export function clockAt(instant, timeZone, dayStartsAt = 0) {
  const key = `${Math.floor(Date.parse(instant) / MINUTE_MS)} ${timeZone} ${dayStartsAt}`;
  if (latest.key !== key) {
    const today = dayOf(instant, timeZone, dayStartsAt);
    const timeOfDay = clockTime(instant, timeZone);
    latest = { key, clock: { timeZone, today, weekday: weekdayOf(today), timeOfDay } };
  }
  return latest.clock;
}
