import {
  addDays,
  clockTime,
  dayOf,
  daysBetween,
  describeDay,
  weekdayOf,
  WEEKDAY_NAMES,
} from '../../common/days.js';
import { dayOfScan } from './verdicts.js';

/*
 * A row's `validFrom` and `validUntil` are days of the service, such as 2027-07-10, or moments on the
 * organisation's wall clock, such as 2027-07-10 18:00. Both sort as text.
 */

const hasTime = (bound) => bound.includes(':');

/** Why a row's `validFrom` and `validUntil` rule out this scan, or undefined. */
export function outsideValidity({ validFrom, validUntil }, facts) {
  if (!validFrom && !validUntil) return undefined;
  const { scan, timeZone } = facts;
  const today = dayOfScan(facts);
  const date = dayOf(scan.scannedAt, timeZone);
  const moment = `${date} ${clockTime(scan.scannedAt, timeZone)}`;
  const nowFor = (bound) => (hasTime(bound) ? moment : today);

  function describe(bound, nameDay) {
    const [day, time] = bound.split(' ');
    if (!time) return nameDay(day, today);
    return day === date ? time : `${nameDay(day, today)}, ${time}`;
  }

  if (validUntil && validUntil < nowFor(validUntil)) {
    return `Expired ${describe(validUntil, describeDay)}`;
  }
  if (validFrom && validFrom > nowFor(validFrom)) {
    return `Not valid until ${describe(validFrom, describeComingDay)}`;
  }
  return undefined;
}

function describeComingDay(day, today) {
  const isThisWeek = daysBetween(today, day) < WEEKDAY_NAMES.length;
  return isThisWeek ? weekdayOf(day) : describeDay(day, today);
}

/** The moments on the wall clock at which a service's day starts and the next one does. */
export function wallClockSpan(day, startHour) {
  const time = `${String(startHour).padStart(2, '0')}:00`;
  return { day, from: `${day} ${time}`, to: `${addDays(day, 1)} ${time}` };
}

/** Whether the row's validity was over before this `wallClockSpan`. */
export function endsBefore({ validUntil }, { day, from }) {
  return Boolean(validUntil) && validUntil < (hasTime(validUntil) ? from : day);
}

/** Whether the row's validity begins only after this `wallClockSpan`. */
export function startsAfter({ validFrom = '' }, { day, to }) {
  return hasTime(validFrom) ? validFrom >= to : validFrom > day;
}
