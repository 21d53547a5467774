import { addDays, dayOf, HOUR_MS, instantOn } from '@scanstead/core/common/days.js';
import { findUseCase } from '@scanstead/core/useCases/index.js';

export const EARLIEST = '1900-01-01T00:00:00.000Z';
export const LATEST = '9000-01-01T00:00:00.000Z';

/**
 * The time that a report covers.
 *
 * @returns the days `firstDay` and `lastDay`, null where open; the instants `from` and `to`; `cutOff`,
 *   past which no scan is looked at; `asOf`, by which things are late or missed; and the period's
 *   `lastInstant` so far, with its day `asOfDay`
 */
export function periodOf({ service, report, timeZone }, query, now) {
  const dayStartsAt = report.dayStartsAt?.(service) ?? service.limit.dayStartsAt * HOUR_MS;
  const startOf = (day) => instantOn(day, dayStartsAt, timeZone);
  function dayAt(instant) {
    const date = dayOf(instant, timeZone);
    return instant < startOf(date) ? addDays(date, -1) : date;
  }

  const isOneDay = !query.from && !query.runId && findUseCase(service)?.reportsOneDay?.(service);
  const lastDay = isOneDay ? (query.to ?? dayAt(query.at ?? now)) : query.to;
  const firstDay = isOneDay ? lastDay : query.from;
  const cutOff = query.at ? shifted(query.at, 1) : LATEST;
  const to = earlierOf(lastDay ? startOf(addDays(lastDay, 1)) : LATEST, cutOff);
  const lastInstant = earlierOf(shifted(to, -1), now);
  return {
    today: dayAt(now),
    firstDay,
    lastDay,
    from: firstDay ? startOf(firstDay) : EARLIEST,
    to,
    cutOff,
    asOf: earlierOf(cutOff, now),
    lastInstant,
    asOfDay: dayAt(lastInstant),
  };
}

export function shifted(instant, milliseconds) {
  return new Date(Date.parse(instant) + milliseconds).toISOString();
}

function earlierOf(one, other) {
  return one < other ? one : other;
}
