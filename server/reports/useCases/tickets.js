import { clockTime, dayOf } from '@scanstead/core/common/days.js';
import { lastEmptyAt } from '@scanstead/core/useCases/parts/guests.js';
import { wallClockSpan } from '@scanstead/core/useCases/parts/validity.js';
import sql from 'sql-template-tag';
import { column, detailColumn, totalsColumns } from '../columns.js';
import { logView, SCAN_COUNTS, SCAN_FIGURES, scansView } from '../shared/scanLog.js';

function withGuests({ service, period, timeZone }) {
  const { limit, settings } = service;
  const first = period.firstDay ? wallClockSpan(period.firstDay, limit.dayStartsAt) : {};
  const last = wallClockSpan(period.lastDay ?? period.asOfDay, limit.dayStartsAt);
  const moment = `${dayOf(period.asOf, timeZone)} ${clockTime(period.asOf, timeZone)}`;
  // A field of a `guest`'s last entry. It is read only where needed, by the duplicate check's index.
  const ofLastEntry = (field) => sql`(
    select ${field} from scans
    where service_id::text || code_key = ${service.id} || guest.code_key
      and scanned_at = last_entry and counts_as_use limit 1)`;
  return sql`
    -- The one pass over all scans. "offset 0" keeps their details out of its sort.
    passages as (
      select code_key, ${SCAN_COUNTS},
             min(time) filter (where is_accepted and not is_out) as first_entry,
             max(time) filter (where is_accepted and not is_out) as last_entry,
             max(time) filter (where is_accepted and is_out) as last_exit
      from (select *, details ->> 'direction' is not distinct from 'out' as is_out
            from period_scans offset 0) as scan
      group by code_key
    ),
    -- A ticket that was used up before the period is not expected again.
    used_up as (
      select code_key from scans_so_far
      where ${limit.per === 'ever' && Boolean(period.firstDay)} and time < ${period.from}
        and is_accepted and not details ? 'direction'
      group by code_key having count(*) >= ${limit.times}
    ),
    -- Each bound is a day, or a moment on the wall clock.
    tickets as (
      select code_key, code, name, type,
             case when valid_from like '%:%' then valid_from < ${last.to}
                  else valid_from <= ${last.day} end and not is_added_later as is_expected,
             case when valid_from like '%:%' then valid_from <= ${moment}
                  else valid_from <= ${period.asOfDay} end and ${period.from <= period.asOf} as is_due
      from (select *, coalesce(cells ->> 'type', '') as type,
                   coalesce(cells ->> 'validFrom', '') collate "C" as valid_from,
                   nullif(cells ->> 'validUntil', '') collate "C" as valid_until
            from listed_rows) as ticket
      where (valid_until < case when valid_until like '%:%' then ${first.from} else ${first.day} end)
            is not true
    ),
    guests as (
      select code_key, code, name, first_entry, last_entry,
             coalesce(type, ${ofLastEntry(sql`details ->> 'type'`)}, '') as type,
             first_entry is not null or is_expected as is_expected,
             last_entry >= ${lastEmptyAt(service, period.lastInstant, timeZone)}
               and (last_exit is null or last_exit < last_entry) as is_inside,
             case when first_entry is null and is_due and is_expected then 'No-show'
                  when first_entry is null then 'Still to come'
                  when code is null then 'Arrived, not valid in the database'
                  when last_exit >= last_entry then 'Scanned out'
                  else 'Arrived' end as status
      from (tickets full join passages using (code_key)) as guest left join used_up using (code_key)
      where first_entry is not null
         or (used_up.code_key is null and code is not null and (is_expected or ${!period.lastDay}))
    ),
    types as (
      select min(type collate "C") as label,
             count(*) filter (where is_expected) as expected,
             count(first_entry) as arrived,
             count(*) filter (where is_inside) as inside,
             count(*) filter (where status = 'No-show') as no_shows,
             count(*) filter (where status = 'Still to come') as still_to_come
      from guests group by lower(type)
    ),
    guest_totals as (
      select coalesce(sum(expected), 0) as expected, coalesce(sum(arrived), 0) as arrived,
             coalesce(sum(inside), 0) as inside, coalesce(sum(no_shows), 0) as no_shows,
             coalesce(sum(still_to_come), 0) as still_to_come,
             nullif(${settings.capacity}::int, 0) - coalesce(sum(inside), 0) as places_left
      from types
    ),
    scan_totals as (
      select coalesce(sum(scans), 0) as scans, coalesce(sum(accepted), 0) as accepted,
             coalesce(sum(conflicts), 0) as conflicts, coalesce(sum(duplicates), 0) as duplicates,
             coalesce(sum(invalid), 0) as invalid
      from passages
    ),
    gates as (
      select min(gate collate "C") as label, ${SCAN_COUNTS}
      from (select *, coalesce(details ->> 'gate', station_or_user) as gate from period_scans) as scan
      group by lower(gate)
    ),
    guest_lines as not materialized (
      select code_key, type, status, last_entry as time,
             coalesce(code, ${ofLastEntry(sql`code`)}) as code,
             coalesce(name, ${ofLastEntry(sql`response`)}) as name,
             ${ofLastEntry(sql`id`)} as scan_id,
             ${ofLastEntry(sql`coalesce(details ->> 'gate', station)`)} as station,
             case when corrected_at >= ${period.from} then correction end as correction
      from guests as guest left join corrected_codes using (code_key)
    )`;
}

const GUEST_FIGURES = [
  { id: 'expected', label: 'Expected' },
  { id: 'arrived', label: 'Arrived', tone: 'good' },
  { id: 'inside', label: 'Inside' },
  { id: 'noShows', label: 'No-shows', tone: 'warning' },
  { id: 'stillToCome', label: 'Still to come' },
];
const TICKET = [
  column('code', 'Ticket'),
  column('name', 'Name'),
  column('type', 'Type'),
  column('status', 'Status'),
];
const tones = {
  Arrived: 'good',
  'Arrived, not valid in the database': 'warning',
  'No-show': 'warning',
};

/** @type {import('../findReport.js').Report} */
export const tickets = {
  with: withGuests,

  figures: {
    list: [
      ...GUEST_FIGURES,
      { id: 'placesLeft', label: 'Places left', isOptional: true },
      ...SCAN_FIGURES,
    ],
    sql: sql`select * from guest_totals, scan_totals`,
  },

  chart: {
    title: 'Arrivals by hour',
    series: [{ id: 'entries', label: 'Arrivals' }],
    isTimeline: true,
    sql: sql`
      select to_char(hour, 'FMDD Mon HH24:MI') as label, count(*) as entries
      from (select date_trunc('hour', first_entry) as hour from guests) as arrival
      where hour is not null group by hour order by hour desc`,
  },

  views: [
    {
      id: 'guests',
      title: 'Guests',
      sql: sql`select * from guest_lines order by code_key`,
      countSql: sql`select count(*) from guests`,
      columns: [...TICKET, column('time', 'Last entry', 'time'), column('station', 'Gate')],
      tones,
    },
    {
      id: 'noShows',
      title: 'No-shows',
      sql: sql`select * from guest_lines where status = 'No-show' order by code_key`,
      columns: TICKET,
      tones,
    },
    {
      id: 'types',
      title: 'By type',
      sql: sql`select * from types order by lower(label)`,
      columns: totalsColumns('Type', GUEST_FIGURES),
    },
    {
      id: 'gates',
      title: 'By gate',
      sql: sql`select * from gates order by lower(label)`,
      columns: totalsColumns('Gate', SCAN_FIGURES),
    },
    scansView({
      id: 'doubleEntries',
      title: 'Double entries',
      where: sql`is_accepted and (conflict or result = 'duplicate')`,
    }),
    logView(
      detailColumn('type', 'Type'),
      detailColumn('gate', 'Gate'),
      detailColumn('direction', 'Pass-out'),
    ),
  ],
};
