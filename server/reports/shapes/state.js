import { allBefore } from '../period.js';
import { listedRows, SCAN_FIELDS, scansIn } from '../sources.js';

/**
 * Current state: one line for each row and each accepted code, as it stood at the period's end. Its
 * `details` hold the latest value of each detail and answer of its scans.
 *
 * Options: `withinPeriod` leaves out scans before the period; `balanceOf` names a cell and a detail
 * that add up to the field `balance`, and keeps only the rows with that cell.
 * Own fields: `scans`, `daysOverdue`.
 */
export const state = {
  statuses: {
    in: ['In', 'good'],
    out: ['Out', null],
    overdue: ['Overdue', 'bad'],
    seen: ['Seen', null],
    neverSeen: ['Never seen', 'warning'],
  },
  order: () => 'code_key',

  sql({ withinPeriod, balanceOf = null }, scope) {
    const { period, bind } = scope;
    const scans = scansIn(withinPeriod ? period : allBefore(period.to), scope);
    const isOverdue = `nullif(details ->> 'due', '') < ${bind(period.asOfDay)}`;
    return `
      with running as (
        select code_key, code, name, run_id, ${SCAN_FIELDS},
               merge_objects(case when answers = '[]' then details else details || answers_by_id(answers) end)
                 over so_far as details,
               count(*) over so_far as scans,
               sum(as_number(details ->> ${bind(balanceOf)})) over so_far as change,
               lead(scan_id) over so_far is null as is_latest
        from ${scans} where counts_as_use
        window so_far as (partition by code_key order by time, received_at rows unbounded preceding)
      ),
      corrected as (
        select code_key, max(correction) as correction, max(time) as corrected_time
        from ${scans} where correction is not null group by code_key
      )
      select code_key, cells, run_id, details, scans, ${SCAN_FIELDS},
             coalesce(listed.code, latest.code) as code,
             coalesce(listed.name, latest.name) as name,
             case when (corrected_time < time) is not true then correction end as correction,
             as_number(cells ->> ${bind(balanceOf)}) + coalesce(change, 0) as balance,
             case when ${isOverdue} then ${bind(period.asOfDay, 'date')} - as_day(details ->> 'due') end as days_overdue,
             case when scan_id is null then 'neverSeen'
                  when ${isOverdue} then 'overdue'
                  when details ->> 'direction' in ('in', 'out') then details ->> 'direction'
                  else 'seen' end as status
      from ${listedRows(scope)}
      full join (select * from running where is_latest) as latest using (code_key)
      left join corrected using (code_key)
      ${balanceOf ? `where cells ->> ${bind(balanceOf)} <> ''` : ''}`;
  },
};
