import { hasWeekday } from '../../cells/weekdays.js';
import {
  addDays,
  clockTime,
  DAY_MS,
  dayOf,
  instantOn,
  MINUTE_MS,
  sinceMidnight,
} from '../../common/days.js';

/* A `schedule` is a patrol service's settings. A round is the instants `{ from, to }`. */

/** Rounds follow the wall clock, so those of an hour that the clocks skip are left out. */
export function roundsOn(day, schedule, timeZone) {
  if (!hasRoundsOn(day, schedule)) return [];
  const rounds = [];
  let lastEnd = '';
  for (let index = 0; index < schedule.rounds; index += 1) {
    const round = roundOn(day, index, schedule, timeZone);
    if (round.from < lastEnd || round.to <= round.from) continue;
    rounds.push(round);
    lastEnd = round.to;
  }
  return rounds;
}

/** The round that is due at this instant, or null. */
export function roundAt(instant, schedule, timeZone) {
  const sinceFirst =
    sinceMidnight(clockTime(instant, timeZone)) - sinceMidnight(schedule.firstRoundAt);
  const daysAgo = sinceFirst < 0 ? 1 : 0;
  const day = addDays(dayOf(instant, timeZone), -daysAgo);
  const index = Math.floor((sinceFirst + daysAgo * DAY_MS) / (schedule.roundMinutes * MINUTE_MS));
  if (index >= schedule.rounds || !hasRoundsOn(day, schedule)) return null;
  return roundOn(day, index, schedule, timeZone);
}

function hasRoundsOn(day, { days }) {
  return !days || hasWeekday(days, day);
}

function roundOn(day, index, { firstRoundAt, roundMinutes }, timeZone) {
  const startOf = (round) =>
    instantOn(day, sinceMidnight(firstRoundAt) + round * roundMinutes * MINUTE_MS, timeZone);
  return { from: startOf(index), to: startOf(index + 1) };
}
