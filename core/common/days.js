import { DateTime } from 'luxon';

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export const WEEKDAY_NAMES = [
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
  'Sunday',
];
export const MONTH_NAMES = [
  'January',
  'February',
  'March',
  'April',
  'May',
  'June',
  'July',
  'August',
  'September',
  'October',
  'November',
  'December',
];

/** An ISO 8601 instant on the organisation's wall clock. */
export function localTime(instant, timeZone) {
  return DateTime.fromMillis(Date.parse(instant), { zone: timeZone, locale: 'en-US' });
}

/** The day (YYYY-MM-DD) that an instant belongs to. With `startHour` 5, 00:30 is the day before. */
export function dayOf(instant, timeZone, startHour = 0) {
  const time = localTime(instant, timeZone);
  return addDays(time.toISODate(), time.hour < startHour ? -1 : 0);
}

export function minutesAfter(date, minutes) {
  return new Date(date.getTime() + minutes * MINUTE_MS);
}

export function addDays(day, count) {
  return new Date(Date.parse(day) + count * DAY_MS).toISOString().slice(0, day.length);
}

export function daysBetween(day, laterDay) {
  return (Date.parse(laterDay) - Date.parse(day)) / DAY_MS;
}

/** The instant at which the wall clock shows `sinceMidnightMs` past the start of this day. */
export function instantOn(day, sinceMidnightMs, timeZone) {
  return DateTime.fromMillis(Date.parse(day) + sinceMidnightMs, { zone: 'utc', locale: 'en-US' })
    .setZone(timeZone, { keepLocalTime: true })
    .toJSDate()
    .toISOString();
}

/** The instants at which a day starts and the next one does. */
export function spanOfDay(day, timeZone, startHour = 0) {
  return {
    from: instantOn(day, startHour * HOUR_MS, timeZone),
    to: instantOn(day, startHour * HOUR_MS + DAY_MS, timeZone),
  };
}

/** "1 March", with its year when that is not the year of `today`. */
export function describeDay(day, today) {
  const [year, month, date] = day.split('-');
  const words = `${Number(date)} ${MONTH_NAMES[month - 1]}`;
  return today.startsWith(year) ? words : `${words} ${year}`;
}

export function weekdayOf(day) {
  return WEEKDAY_NAMES[localTime(day, 'utc').weekday - 1];
}

/** "08:00" */
export function clockTime(instant, timeZone) {
  return localTime(instant, timeZone).toISOTime().slice(0, 'HH:MM'.length);
}

/** "08:00" on the same date as `now`, otherwise "08:00 on 1 March". */
export function describeMoment(instant, now, timeZone) {
  const day = dayOf(instant, timeZone);
  const today = dayOf(now, timeZone);
  const time = clockTime(instant, timeZone);
  return day === today ? time : `${time} on ${describeDay(day, today)}`;
}

/** "22:30" in milliseconds. An empty time is midnight. */
export function sinceMidnight(time) {
  const [hours, minutes = 0] = time.split(':');
  return hours * HOUR_MS + minutes * MINUTE_MS;
}
