import sql from 'sql-template-tag';
import { column, detailColumn, totalsColumns } from '../columns.js';
import { logView } from '../shared/scanLog.js';

function withLabels({ period }) {
  return sql`
    -- Each station has its own label for an item, and that label's latest check counts.
    checks as (
      select distinct on (code_key, station_key) code_key, station, code, name, scan_id, time, details,
             answers, lower(trim(station)) collate "C" as station_key
      from period_scans where is_accepted and details -> 'compared' = 'true'
      order by code_key, station_key, time desc, received_at desc
    ),
    labels as (
      select code_key, station_key, station, scan_id, time, details, answers,
             cells ->> 'price' as price,
             coalesce(listed_rows.code, checks.code) as code, coalesce(listed_rows.name, checks.name) as name,
             case when listed_rows.code is null then 'No longer listed'
                  when scan_id is null then 'Not checked'
                  when details -> 'mismatch' = 'true' then 'Mismatch'
                  else 'Match' end as status
      from listed_rows full join checks using (code_key)
      where scan_id is not null or not is_added_later
    ),
    label_lines as not materialized (
      select code_key, station_key, station, code, name, scan_id, null::uuid as run_id, time, details,
             price, status, answers_by_id(nullif(answers, '[]')) as answers,
             case when corrected_at >= coalesce(time, ${period.from}) then correction end as correction
      from labels left join corrected_codes using (code_key)
    ),
    stations as (
      select station_key, min(station) as label, count(*) as checked,
             count(*) filter (where status = 'Mismatch') as mismatches,
             round(100.0 * count(*) filter (where status = 'Match') / count(*), 1) as accuracy
      from labels where status in ('Match', 'Mismatch') group by station_key
    )`;
}

const OF_CHECKS = [
  { id: 'checked', label: 'Checked' },
  { id: 'mismatches', label: 'Labels to fix', tone: 'bad' },
  { id: 'accuracy', label: 'Accuracy', type: 'percent' },
];
const ITEM = [column('code', 'Code'), column('name', 'Item')];
const PRICES = [
  detailColumn('price', 'Right price', 'money'),
  detailColumn('shelfPrice', 'On the shelf', 'money'),
  { ...detailColumn('difference', 'Difference', 'money'), signed: true },
];
const CHECK = {
  columns: [
    ...ITEM,
    ...PRICES,
    column('status', 'Status'),
    column('time', 'Checked', 'time'),
    column('station', 'Station'),
  ],
  tones: {
    Match: 'good',
    Mismatch: 'bad',
    'No longer listed': 'warning',
    'Not checked': 'warning',
  },
};

/** @type {import('../findReport.js').Report} */
export const priceAudits = {
  with: withLabels,

  figures: {
    list: [
      { id: 'items', label: 'Items' },
      ...OF_CHECKS,
      { id: 'notChecked', label: 'Not checked', tone: 'warning' },
    ],
    sql: sql`
      select *, items - not_checked as checked,
             round(100.0 * matches / nullif(matches + mismatches, 0), 1) as accuracy
      from (select (select count(*) from listed_rows where not is_added_later) as items,
                   count(*) filter (where status = 'Match') as matches,
                   count(*) filter (where status = 'Mismatch') as mismatches,
                   count(*) filter (where status = 'Not checked') as not_checked
            from labels) as totals`,
  },

  views: [
    {
      id: 'toFix',
      title: 'Labels to fix',
      sql: sql`select * from label_lines where status = 'Mismatch' order by code_key, station_key`,
      ...CHECK,
      askedAt: ['scan'],
    },
    {
      id: 'notChecked',
      title: 'Not checked',
      sql: sql`select * from label_lines where status = 'Not checked' order by code_key`,
      columns: [...ITEM, column('price', 'Usual price', 'money')],
    },
    {
      id: 'items',
      title: 'All items',
      sql: sql`select * from label_lines order by code_key, station_key`,
      ...CHECK,
    },
    {
      id: 'stations',
      title: 'By station',
      sql: sql`select * from stations order by station_key`,
      columns: totalsColumns('Station', OF_CHECKS),
    },
    logView(...PRICES),
  ],
};
