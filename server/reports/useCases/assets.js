import sql from 'sql-template-tag';
import { column, detailColumn } from '../columns.js';
import { RUNS_VIEW } from '../shared/runsView.js';
import { logView } from '../shared/scanLog.js';
import { IS_FINAL } from '../shared/sources.js';

function withAssets({ period }) {
  return sql`
    hand_overs as (
      select distinct on (code_key) code_key, code, name, scan_id, run_id, time,
             details ->> 'direction' as direction, details ->> 'holder' as holder,
             nullif(details ->> 'due', '') collate "C" as due
      from scans_so_far where is_accepted
      order by code_key, time desc, received_at desc
    ),
    conditions as (
      select distinct on (code_key) code_key, answers_by_id(answers) ->> 'condition' as condition
      from scans_so_far
      where is_accepted and answers <> '[]' and answers_by_id(answers) ? 'condition'
      order by code_key, time desc, received_at desc
    ),
    assets as (
      select code_key, scan_id, run_id, time, holder, due, condition, ${IS_FINAL} as is_final,
             coalesce(main_rows.code, hand_overs.code) as code,
             coalesce(nullif(main_rows.name, ''), hand_overs.name, '') as name,
             case when (corrected_at < time) is not true then correction end as correction,
             case when scan_id is null then 'Never seen'
                  when listed_until < ${period.to} then 'No longer listed'
                  when due < ${period.asOfDay} then 'Overdue'
                  when direction = 'in' then 'In'
                  when direction = 'out' then 'Out'
                  else 'Seen' end as status
      from main_rows
      full join hand_overs using (code_key)
      left join conditions using (code_key)
      left join corrected_codes using (code_key)
      where scan_id is not null or (is_listed and not is_added_later)
    ),
    asset_lines as not materialized (
      select *, case when status = 'Overdue' then ${period.asOfDay}::date - as_day(due) end as days_overdue,
             case when not is_final then 'Open' when run_id is not null then 'Closed' end as run_state
      from assets
    )`;
}

const ASSET = [column('code', 'Asset'), column('name', 'Name')];
const WHEREABOUTS = {
  columns: [
    ...ASSET,
    column('status', 'Status'),
    column('holder', 'Holder'),
    column('time', 'Since', 'time'),
    column('due', 'Due', 'day'),
    column('daysOverdue', 'Days overdue', 'number'),
    column('condition', 'Condition'),
    column('runState', 'Hand-over'),
  ],
  tones: { In: 'good', Overdue: 'bad', 'Never seen': 'warning' },
};

/** @type {import('../findReport.js').Report} */
export const assets = {
  with: withAssets,

  figures: {
    list: [
      { id: 'in', label: 'In' },
      { id: 'out', label: 'Out' },
      { id: 'overdue', label: 'Overdue', tone: 'bad' },
      { id: 'neverSeen', label: 'Never seen', tone: 'warning' },
      { id: 'beingHandedOver', label: 'In an open hand-over', isOptional: true },
    ],
    sql: sql`
      select count(*) filter (where is_final and status = 'In') as "in",
             count(*) filter (where is_final and status in ('Out', 'Overdue')) as "out",
             count(*) filter (where is_final and status = 'Overdue') as overdue,
             count(*) filter (where status = 'Never seen') as never_seen,
             nullif(count(*) filter (where not is_final), 0) as being_handed_over
      from assets`,
  },

  views: [
    {
      id: 'assets',
      title: 'All assets',
      sql: sql`select * from asset_lines order by code_key`,
      ...WHEREABOUTS,
    },
    {
      id: 'holders',
      title: 'Holders',
      sql: sql`
        select * from asset_lines where status in ('Out', 'Overdue') order by lower(holder), code_key`,
      ...WHEREABOUTS,
    },
    {
      id: 'overdue',
      title: 'Overdue',
      sql: sql`select * from asset_lines where status = 'Overdue' order by code_key`,
      ...WHEREABOUTS,
    },
    {
      id: 'neverSeen',
      title: 'Never seen',
      sql: sql`select * from assets where status = 'Never seen' order by code_key`,
      columns: ASSET,
    },
    RUNS_VIEW,
    logView(detailColumn('direction', 'Direction'), detailColumn('holder', 'Holder')),
  ],
};
