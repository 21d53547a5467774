import { HOUR_MS } from '@scanstead/core/days.js';
import { allBefore, shifted } from '../period.js';
import { SCAN_FIELDS, scansIn } from '../sources.js';

/**
 * In/out pairs: one line for each In of the period, with the Out that followed before it lapsed, and
 * one for each Out that had no such In.
 *
 * Option: `longestHours` spares looking further outside the period for the other half of a pair.
 * Own fields: `inAt`, `outAt`, `minutes`.
 */
export const pairs = {
  statuses: {
    paired: ['Complete', 'good'],
    open: ['In', null],
    noOut: ['No Out', 'bad'],
    noIn: ['No In', 'bad'],
  },
  order: () => 'time desc, scan_id',

  sql({ longestHours }, scope) {
    const { period, bind } = scope;
    const scans = scansIn(
      longestHours ? widened(period, longestHours) : allBefore(period.cutOff),
      scope,
    );
    const hasLapsedBy = (instant) =>
      `(extract(epoch from ${instant} - time) > lapse_hours * 3600) is true`;
    return `
      with moves as (
        select code_key, code, name, run_id, details, correction, received_at, ${SCAN_FIELDS},
               details ->> 'direction' = 'in' as is_in,
               as_number(details ->> 'lapseHours') as lapse_hours,
               lead(case when details ->> 'direction' = 'out' then time end) over in_turn as next_out,
               lead(correction) over in_turn as next_correction,
               lead(scan_id) over in_turn is not null as is_followed
        from ${scans} where counts_as_use and details ->> 'direction' in ('in', 'out')
        window in_turn as (partition by code_key order by time, received_at)
      ),
      matched as (
        select *, is_in and next_out is not null and not ${hasLapsedBy('next_out')} as is_paired from moves
      ),
      marked as (
        select *, lag(is_paired) over (partition by code_key order by time, received_at) as ends_a_pair from matched
      ),
      voids as (
        select code_key as voided_key, time::date as voided_day, max(correction) as void
        from ${scans} where voided is not null group by 1, 2
      )
      select code_key, code, name, run_id, details, ${SCAN_FIELDS},
             greatest(correction, void, case when is_paired then next_correction end) as correction,
             case when is_in then time end as in_at,
             case when is_paired then next_out when not is_in then time end as out_at,
             case when is_paired then round(extract(epoch from next_out - time) / 60) end as minutes,
             case when is_paired then 'paired'
                  when not is_in then 'noIn'
                  when is_followed or ${hasLapsedBy(bind(period.asOf, 'timestamptz'))} then 'noOut'
                  else 'open' end as status
      from marked left join voids on voided_key = code_key and voided_day = time::date
      where ends_a_pair is not true
        and time >= ${bind(period.from, 'timestamptz')} and time < ${bind(period.to, 'timestamptz')}`;
  },
};

function widened({ from, to, cutOff }, hours) {
  const later = shifted(to, hours * HOUR_MS);
  return { from: shifted(from, -hours * HOUR_MS), to: later < cutOff ? later : cutOff };
}
