import { HOUR_MS } from '@scanstead/core/common/days.js';
import { LONGEST_SHIFT_HOURS } from '@scanstead/core/useCases/attendance.js';
import sql from 'sql-template-tag';
import { column, detailColumn } from '../columns.js';
import { shifted } from '../period.js';
import { logView } from '../shared/scanLog.js';

const LONGEST_SHIFT_MS = LONGEST_SHIFT_HOURS * HOUR_MS;

function withShifts({ period }) {
  return sql`
    -- The other half of a shift may lie outside the period.
    nearby_scans as not materialized (
      select *, details ->> 'direction' as direction from all_scans
      where time >= ${shifted(period.from, -LONGEST_SHIFT_MS)}
        and time < ${shifted(period.to, LONGEST_SHIFT_MS)}
    ),
    moves as (
      select code_key, code, name, scan_id, time, day, correction, direction, lapses_at,
             lag(lapses_at) over in_turn as last_lapses_at,
             lead(direction) over in_turn as next_direction,
             lead(time) over in_turn as next_time,
             lead(correction) over in_turn as next_correction
      from (select *, case when direction = 'in'
                        then time + least(abs(as_number(details ->> 'lapseHours')), ${LONGEST_SHIFT_HOURS})
                                    * interval '1 hour'
                      end as lapses_at
            from nearby_scans where is_accepted and direction in ('in', 'out') offset 0) as scan
      window in_turn as (partition by code_key order by time, received_at)
    ),
    voids as (
      select code_key as voided_key, day as voided_day, max(correction) as void
      from nearby_scans where is_voided group by 1, 2
    ),
    -- Each In with the Out that followed before it lapsed, and each Out that had no such In.
    nearby_shifts as (
      select code_key, code, name, scan_id, time, day, correction, next_time, next_correction,
             case when direction = 'out' then 'Missing clock-in'
                  when next_direction = 'out' and next_time <= lapses_at then 'Complete'
                  when next_time is not null or lapses_at < ${period.asOf} then 'Missing clock-out'
                  else 'In now' end as status
      from moves
      where (direction = 'in' or (time <= last_lapses_at) is not true) and time < ${period.to}
    ),
    -- A shift belongs to the day of its In, and shows on the next for as long as it lasts.
    shifts as not materialized (
      select *, case when status = 'Complete' then round(extract(epoch from next_time - time) / 60) end as minutes
      from nearby_shifts where time >= ${period.from} or status = 'In now'
    ),
    shift_lines as not materialized (
      select code_key, code, name, scan_id, time, minutes, status,
             greatest(correction, void, case when status = 'Complete' then next_correction end) as correction,
             case when status <> 'Missing clock-in' then time end as in_at,
             case status when 'Complete' then next_time when 'Missing clock-in' then time end as out_at
      from shifts left join voids on voided_key = code_key and voided_day = day
    ),
    absent as (
      select code_key, code, name, cells ->> 'team' as team from listed_rows
      where not is_added_later and not exists (
        select from nearby_shifts
        where nearby_shifts.code_key = listed_rows.code_key
          and (time >= ${period.from} or status = 'In now'
               or (status = 'Complete' and next_time >= ${period.from})))
    ),
    people as (
      select code_key, min(code collate "C") as code, min(name collate "C") as name,
             sum(minutes) as minutes,
             count(*) filter (where status = 'Missing clock-out') as missing_outs
      from shifts group by code_key
    ),
    days as (
      select day, coalesce(sum(minutes), 0) as minutes,
             count(*) filter (where status = 'In now') as in_now,
             count(*) filter (where status = 'Missing clock-out') as missing_outs
      from shifts group by day
    )`;
}

const HOURS = { id: 'minutes', label: 'Hours', type: 'minutes' };
const PERSON = [column('name', 'Name'), column('code', 'Badge')];
const WORKED = column('minutes', 'Hours', 'minutes');
const SHIFT = {
  columns: [
    ...PERSON,
    column('inAt', 'In', 'time'),
    column('outAt', 'Out', 'time'),
    WORKED,
    column('status', 'Status'),
  ],
  tones: { Complete: 'good', 'Missing clock-out': 'bad', 'Missing clock-in': 'bad' },
};

/** @type {import('../findReport.js').Report} */
export const attendance = {
  with: withShifts,

  figures: {
    list: [
      HOURS,
      { id: 'inNow', label: 'In now' },
      { id: 'absent', label: 'Absent', tone: 'warning' },
      { id: 'missingOuts', label: 'Missing clock-outs', tone: 'bad' },
    ],
    sql: sql`
      select coalesce(sum(minutes), 0) as minutes, coalesce(sum(in_now), 0) as in_now,
             (select count(*) from absent) as absent, coalesce(sum(missing_outs), 0) as missing_outs
      from days`,
  },

  chart: {
    title: 'Hours by day',
    series: [HOURS],
    isTimeline: true,
    sql: sql`select to_char(day, 'FMDD Mon') as label, minutes from days order by day desc`,
  },

  views: [
    {
      id: 'shifts',
      title: 'Shifts',
      sql: sql`select * from shift_lines order by time desc, scan_id`,
      ...SHIFT,
    },
    {
      id: 'people',
      title: 'Hours by person',
      sql: sql`select * from people order by lower(name collate "default"), code_key`,
      columns: [...PERSON, WORKED, column('missingOuts', 'Missing clock-outs', 'number')],
    },
    {
      id: 'absent',
      title: 'Absent',
      sql: sql`
        select * from absent
        left join (select code_key, max(correction) as correction
                   from period_scans where is_voided group by code_key) as voided using (code_key)
        order by code_key`,
      columns: [...PERSON, column('team', 'Team')],
    },
    {
      id: 'incomplete',
      title: 'Missing scans',
      sql: sql`
        select * from shift_lines where status in ('Missing clock-in', 'Missing clock-out')
        order by time desc, scan_id`,
      ...SHIFT,
    },
    logView(detailColumn('direction', 'Direction')),
  ],
};
