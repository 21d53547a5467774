import { sinceMidnight } from '@scanstead/core/common/days.js';
import { NO_LOCATION } from '@scanstead/core/useCases/patrols.js';
import sql from 'sql-template-tag';
import { column, detailColumn, totalsColumns } from '../columns.js';
import { listRounds } from '../rounds.js';
import { logView, scansView } from '../shared/scanLog.js';

const IS_INCIDENT = sql`answers @> '[{"questionId": "incident"}]' and not is_voided`;

async function withChecks(subject, db) {
  const rounds = await listRounds(db, subject);
  const starts = rounds.map(({ from }) => from);
  const ends = rounds.map(({ to }) => to);
  return sql`
    rounds as (
      select round, ends_at, ends_at <= ${subject.period.asOf} as is_over,
             to_char(starts_at, 'FMDD Mon HH24:MI') || to_char(ends_at, '"–"HH24:MI') as section
      from unnest(${starts}::timestamptz[], ${ends}::timestamptz[])
           with ordinality as given (starts_at, ends_at, round)
    ),
    round_scans as not materialized (
      select all_scans.*, round from all_scans
      join rounds on round = width_bucket(time, ${starts}::timestamptz[]) and time < ends_at
      where time >= ${starts[0]} and time < ${ends.at(-1)}
    ),
    -- Of a checkpoint's scans in one round, the one that best proves the visit counts.
    visits as (
      select distinct on (code_key, round) round, code_key, code, name, scan_id, time, username, result,
             details ->> 'location' as location, details @> '{"offSite": true}' as is_off_site,
             strpos(warning, ${NO_LOCATION}) > 0 as lacks_location
      from round_scans where is_accepted
      order by code_key, round, is_off_site, lacks_location, time desc, received_at desc
    ),
    corrected as (
      select round, code_key, max(correction) as correction
      from round_scans where is_corrected group by round, code_key
    ),
    -- A round asks for the checkpoints that were in use at its end.
    due as (
      select round, code_key, code, name from main_rows, rounds
      where not is_deleted and added_at < ends_at and listed_until >= ends_at
    ),
    checks as (
      select round, code_key, section, scan_id, time, username, location,
             coalesce(due.code, visits.code) as code, coalesce(due.name, visits.name) as name,
             case when due.code is null and result <> 'valid' then 'Not in the database'
                  when is_off_site then 'Off-site'
                  when lacks_location then 'No location'
                  when scan_id is not null then 'Scanned'
                  when is_over then 'Missed'
                  else 'Still due' end as status
      from due
      full join visits using (round, code_key)
      join rounds using (round)
    ),
    round_totals as (
      select round, min(section collate "C") as label, count(*) as due, count(scan_id) as scanned,
             count(*) filter (where status = 'Off-site') as off_site,
             count(*) filter (where status = 'No location') as no_location,
             count(*) filter (where status = 'Missed') as missed
      from checks where status <> 'Not in the database' group by round
    )`;
}

const SCANNED = { id: 'scanned', label: 'Scanned', tone: 'good' };
const MISSED = { id: 'missed', label: 'Missed', tone: 'bad' };
const FIGURES = [
  { id: 'due', label: 'Due' },
  SCANNED,
  { id: 'offSite', label: 'Off-site', tone: 'warning' },
  { id: 'noLocation', label: 'No location', tone: 'warning' },
  MISSED,
];
const CHECK = [
  column('section', 'Round'),
  column('code', 'Code'),
  column('name', 'Checkpoint'),
  column('status', 'Status'),
];
const tones = {
  Scanned: 'good',
  'Off-site': 'warning',
  'No location': 'warning',
  'Not in the database': 'warning',
  Missed: 'bad',
};

/** @type {import('../findReport.js').Report} */
export const patrols = {
  with: withChecks,
  dayStartsAt: (service) => sinceMidnight(service.settings.firstRoundAt),

  figures: {
    list: [...FIGURES, { id: 'incidents', label: 'Incidents', tone: 'warning' }],
    sql: sql`
      select coalesce(sum(due), 0) as due, coalesce(sum(scanned), 0) as scanned,
             coalesce(sum(off_site), 0) as off_site, coalesce(sum(no_location), 0) as no_location,
             coalesce(sum(missed), 0) as missed,
             (select count(*) from period_scans where ${IS_INCIDENT}) as incidents
      from round_totals`,
  },

  chart: {
    title: 'Checkpoints by round',
    series: [SCANNED, MISSED],
    isTimeline: true,
    sql: sql`select * from round_totals order by round desc`,
  },

  views: [
    {
      id: 'rounds',
      title: 'Rounds',
      sql: sql`select * from round_totals order by round desc`,
      columns: totalsColumns('Round', FIGURES),
    },
    {
      id: 'missed',
      title: 'Missed',
      sql: sql`
        select * from checks left join corrected using (round, code_key)
        where status = 'Missed' order by round, code_key`,
      columns: CHECK,
      tones,
    },
    {
      id: 'checkpoints',
      title: 'Checkpoints',
      sql: sql`select * from checks left join corrected using (round, code_key) order by round, code_key`,
      countSql: sql`select count(*) from checks`,
      columns: [
        ...CHECK,
        column('time', 'Time', 'time'),
        column('location', 'Location'),
        column('username', 'Guard'),
      ],
      tones,
    },
    scansView({ id: 'incidents', title: 'Incidents', where: IS_INCIDENT }),
    logView(detailColumn('location', 'Location')),
  ],
};
