import sql from 'sql-template-tag';
import { column, detailColumn } from '../columns.js';
import { CONFLICTS, logView, scansView } from '../shared/scanLog.js';

const IS_REFUSAL = sql`result = 'invalid' and not is_voided`;

function withVisits({ period }) {
  return sql`
    badges as (
      select distinct on (code_key) code_key, code, name, scan_id, time, station,
             details ->> 'direction' = 'in' as is_inside
      from scans_so_far where is_accepted
      order by code_key, time desc, received_at desc
    ),
    inside as (
      select code_key, code, name, scan_id, time, station,
             case when corrected_at >= time then correction end as correction
      from badges left join corrected_codes using (code_key) where is_inside
    ),
    moves as (
      select code_key, code, name, scan_id, time, day, correction, details ->> 'direction' as direction,
             lag(details ->> 'direction') over in_turn as last_direction,
             lead(details ->> 'direction') over in_turn as next_direction,
             lead(time) over in_turn as next_time,
             lead(correction) over in_turn as next_correction
      from all_scans where is_accepted and details ->> 'direction' in ('in', 'out')
      window in_turn as (partition by code_key order by time, received_at)
    ),
    voids as (
      select code_key as voided_key, day as voided_day, max(correction) as void
      from period_scans where is_voided group by 1, 2
    ),
    -- Each entry with the exit that followed it, and each exit that followed no entry.
    visits as (
      select code_key, code, name, scan_id, time,
             greatest(correction, void, case when next_direction = 'out' then next_correction end) as correction,
             case when direction = 'in' then time end as in_at,
             case when direction = 'out' then time when next_direction = 'out' then next_time end as out_at,
             case when direction = 'out' then 'No entry scanned'
                  when next_direction = 'out' then 'Left'
                  when next_direction = 'in' then 'No exit scanned'
                  else 'Inside' end as status
      from moves left join voids on voided_key = code_key and voided_day = day
      where (direction = 'in' or last_direction is distinct from 'in')
        and time >= ${period.from} and time < ${period.to}
    ),
    hours as (
      select date_trunc('hour', time) as hour,
             count(*) filter (where is_accepted and details ->> 'direction' = 'in') as entries,
             count(*) filter (where ${IS_REFUSAL}) as refusals,
             count(*) filter (where conflict and not is_voided) as conflicts
      from period_scans group by 1
    )`;
}

const ENTRIES = { id: 'entries', label: 'Entries' };
const REFUSALS = { id: 'refusals', label: 'Refusals', tone: 'bad' };
const HOLDER = [column('name', 'Name'), column('code', 'Badge')];

/** @type {import('../findReport.js').Report} */
export const access = {
  with: withVisits,

  figures: {
    list: [{ id: 'inside', label: 'Inside' }, ENTRIES, REFUSALS, CONFLICTS],
    sql: sql`
      select (select count(*) from inside) as inside, coalesce(sum(entries), 0) as entries,
             coalesce(sum(refusals), 0) as refusals, coalesce(sum(conflicts), 0) as conflicts
      from hours`,
  },

  chart: {
    title: 'Entries by hour',
    series: [ENTRIES, REFUSALS],
    isTimeline: true,
    sql: sql`select to_char(hour, 'FMDD Mon HH24:MI') as label, * from hours order by hour desc`,
  },

  views: [
    {
      id: 'inside',
      title: 'Who is inside',
      sql: sql`select * from inside order by code_key`,
      columns: [...HOLDER, column('time', 'Since', 'time'), column('station', 'Door')],
    },
    scansView({ id: 'refusals', title: 'Refusals', where: IS_REFUSAL }),
    {
      id: 'visits',
      title: 'Visits',
      sql: sql`select * from visits order by time desc, scan_id`,
      columns: [
        ...HOLDER,
        column('inAt', 'In', 'time'),
        column('outAt', 'Out', 'time'),
        column('status', 'Status'),
      ],
      tones: { Left: 'good', 'No exit scanned': 'bad', 'No entry scanned': 'bad' },
    },
    logView(detailColumn('direction', 'Direction')),
  ],
};
