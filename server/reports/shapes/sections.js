import { addDays, daysBetween } from '@scanstead/core/days.js';
import { formatCount } from '@scanstead/core/text.js';
import { invalidField } from '../../errors.js';
import { allBefore } from '../period.js';
import { listedRows, scansIn, sectionFields } from '../sources.js';

const MOST_DAYS_OF_ROUNDS = 366;
const MOST_CHECKS = 2_000_000;

/**
 * Divides a list and its scans into the sections in which they are compared: rounds, named places
 * such as bins and routes, or one for everything.
 *
 * @returns the SQL of `sections` (in one that `is_due`, what was not scanned is missing), and of the
 *   `rows` and `scans`, each with its `section` and `section_key`
 */
export function intoSections(options, scope) {
  if (options.roundsOn) return byRound(options, scope);
  return options.section ? byName(options, scope) : asOne(options, scope);
}

function asOne({ foundBy = {} }, scope) {
  const section = sectionFields('null');
  return {
    sections: `select ${section}, null::uuid as run_id, true as is_due`,
    rows: `select *, ${section} from ${listedRows(scope)}`,
    scans: `select *, ${section} from ${scansIn(scope.period, scope)}
            where details @> ${scope.bindJson(foundBy)}`,
  };
}

/** A section's run is its latest closed one, or else its latest open one. */
function byName({ section, foundBy = {}, countsUnits }, scope) {
  const { service, period, runId, bind, bindJson } = scope;
  const scansOf = (span) => `
    select *, ${sectionFields(`details ->> ${bind(section)}`)} from ${scansIn(span, scope)}
    where details @> ${bindJson(foundBy)}`;

  const sections = `
    select distinct on (section_key) section_key, run_id, started_at, true as is_due
    from (
      select ${sectionFields(`answers_by_id(answers) ->> ${bind(section)}`)},
             id as run_id, started_at, true as is_closed
      from runs
      where service_id = ${bind(service.id, 'uuid')} ${runId ? `and id = ${bind(runId, 'uuid')}` : ''}
        and started_at < ${bind(period.to, 'timestamptz')}
        and closed_at between ${bind(period.from, 'timestamptz')} and ${bind(period.cutOff, 'timestamptz')}
        and answers_by_id(answers) @> ${bindJson(foundBy)}
      union all
      select min(section), section_key, run_id, min(time), false
      from (${scansOf(period)}) as scans where counts_as_use group by section_key, run_id
    ) as begun
    order by section_key, run_id is null, is_closed desc, started_at desc`;

  // A count is taken whole, also past midnight, with any missed scans that were added since.
  const scansOfLatestCount = () => `
    select scans.* from (${scansOf(allBefore(period.cutOff))}) as scans join sections using (section_key)
    where scans.run_id = sections.run_id or (scans.run_id is null and time >= started_at)`;

  return {
    sections,
    rows: `select *, ${sectionFields(`cells ->> ${bind(section)}`)} from ${listedRows(scope)}`,
    scans: countsUnits ? scansOfLatestCount() : scansOf(period),
  };
}

function byRound({ roundsOn }, scope) {
  const { period, bind } = scope;
  const rounds = roundsBegun(roundsOn, scope);
  const starts = bind(
    rounds.map(({ from }) => from),
    'timestamptz[]',
  );
  const ends = bind(
    rounds.map(({ to }) => to),
    'timestamptz[]',
  );
  return {
    sections: `
      select section_key, null::uuid as run_id, ends_at, ends_at <= ${bind(period.asOf, 'timestamptz')} as is_due,
             to_char(starts_at, 'FMDD Mon HH24:MI') || to_char(ends_at, '"–"HH24:MI') collate "C" as section
      from unnest(${starts}, ${ends}) with ordinality as round(starts_at, ends_at, section_key)`,
    rows: `select listed.*, section, section_key from ${listedRows(scope)}, sections`,
    scans: `select scans.*, section, section_key from ${scansIn(period, scope)}
            join sections on section_key = width_bucket(time, ${starts}) and time < ends_at`,
  };
}

function roundsBegun(roundsOn, { service, period, timeZone, rowCount, beginnings }) {
  const rounds = daysSoFar(period)
    .flatMap((day) => roundsOn(day, service.settings, timeZone))
    .filter((round) => round.from <= period.asOf && couldBeWalked(round, beginnings));
  if (rounds.length * rowCount > MOST_CHECKS) {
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

/** A round that began before the service was made counts only once scanning has started. */
function couldBeWalked({ from, to }, { createdAt, firstScanAt }) {
  return from >= createdAt || (firstScanAt !== null && to > firstScanAt);
}
