import { addDays, dayOf, instantOn, sinceMidnight, spanOfDay } from '../../common/days.js';
import { endsBefore, startsAfter, wallClockSpan } from './validity.js';

const ALWAYS = new Date(0).toISOString();

export function isPassOut({ details }) {
  return details.direction === 'out';
}

/** When the venue was last empty. Whoever came in before then is no longer inside. */
export function lastEmptyAt({ settings: { emptyAt } }, now, timeZone) {
  if (!emptyAt) return ALWAYS;
  const date = dayOf(now, timeZone);
  const emptyOn = (day) => instantOn(day, sinceMidnight(emptyAt), timeZone);
  return emptyOn(date) <= now ? emptyOn(date) : emptyOn(addDays(date, -1));
}

/**
 * Today's guests, counted as the report counts them: a ticket that got in has arrived, even if it was
 * refunded afterwards.
 */
export function guestsGoal({ service, now, timeZone }) {
  const { limit, settings } = service;
  const today = wallClockSpan(dayOf(now, timeZone, limit.dayStartsAt), limit.dayStartsAt);
  const emptyAt = lastEmptyAt(service, now, timeZone);
  const countsInside = Boolean(settings.passOuts || settings.capacity);
  return {
    label: countsInside ? 'arrived' : 'in',
    listsLeft: false,
    since: limit.per === 'day' ? spanOfDay(today.day, timeZone, limit.dayStartsAt).from : ALWAYS,
    capacity: countsInside ? settings.capacity : undefined,
    today,
    emptyAt,
    stateOf(cells, scans) {
      if (cells && endsBefore(cells, today)) return null;
      if (scans.every(isPassOut)) return cells && !startsAfter(cells, today) ? 'left' : null;
      const last = scans[scans.length - 1];
      return isPassOut(last) || last.scannedAt < emptyAt ? 'found' : 'inside';
    },
  };
}
