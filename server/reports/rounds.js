import { addDays, daysBetween } from '@scanstead/core/common/days.js';
import { formatCount } from '@scanstead/core/common/text.js';
import { roundsOn } from '@scanstead/core/useCases/parts/rounds.js';
import sql from 'sql-template-tag';
import { invalidField } from '../errors.js';
import { listFormerServices } from '../scans/formerServices.js';
import { EARLIEST, LATEST } from './period.js';

const MOST_DAYS_OF_ROUNDS = 366;
const MOST_CHECKS = 2_000_000;

/** A patrol's rounds `{ from, to }` that have begun on the days of the period, oldest first. */
export async function listRounds(db, { service, period, timeZone, database }) {
  const days = daysSoFar(period);
  if (days.length === 0) return [];
  const present = { ...service, replacedAt: LATEST };
  const versions = [...(await listFormerServices(db, service, EARLIEST)), present];
  const beginnings = await findBeginnings(db, service);

  // The day before may end with a round that runs into a new schedule's first.
  const rounds = withoutOverlaps(roundsUnder(versions, [addDays(days[0], -1), ...days], timeZone))
    .filter((round) => round.day >= days[0] && round.from <= period.asOf)
    .filter((round) => couldBeWalked(round, beginnings));
  if (rounds.length * (database?.rowCount ?? 0) > MOST_CHECKS) {
    const message = `Choose fewer days. Rounds times checkpoints may be at most ${formatCount(MOST_CHECKS)}.`;
    throw invalidField('from', message);
  }
  return rounds;
}

function daysSoFar({ firstDay, asOfDay }) {
  const start = firstDay ?? asOfDay;
  const length = Math.max(0, daysBetween(start, asOfDay) + 1);
  if (length > MOST_DAYS_OF_ROUNDS) {
    throw invalidField('from', `Choose at most ${MOST_DAYS_OF_ROUNDS} days of rounds.`);
  }
  return Array.from({ length }, (_, index) => addDays(start, index));
}

/** The rounds that were under way while each version of the service held. */
function roundsUnder(versions, days, timeZone) {
  return versions.flatMap(({ settings, archived, replacedAt }, index) => {
    if (archived) return [];
    const heldSince = versions[index - 1]?.replacedAt ?? EARLIEST;
    // In any zone, a day's rounds lie between the day before and the third day after it.
    const isNear = (day) => addDays(day, -1) <= replacedAt && addDays(day, 3) >= heldSince;
    return days
      .filter(isNear)
      .flatMap((day) => roundsOn(day, settings, timeZone).map((round) => ({ ...round, day })))
      .filter(({ from, to }) => from < replacedAt && to > heldSince);
  });
}

/** The round in which a schedule changes is finished as it began, and the next starts after it. */
function withoutOverlaps(rounds) {
  const kept = [];
  for (const round of rounds) {
    const lastEnd = kept.at(-1)?.to ?? EARLIEST;
    if (round.to > lastEnd) kept.push(round.from < lastEnd ? { ...round, from: lastEnd } : round);
  }
  return kept;
}

async function findBeginnings(db, { id }) {
  const { rows } = await db.query(sql`
    select created_at as "createdAt",
           (select min(scanned_at) from scans where service_id = ${id}) as "firstScanAt"
    from services where id = ${id}`);
  return rows[0];
}

/** A round that began before the service was made counts only once scanning has started. */
function couldBeWalked({ from, to }, { createdAt, firstScanAt }) {
  return from >= createdAt || (firstScanAt !== null && to > firstScanAt);
}
