import sql from 'sql-template-tag';
import { column, detailColumn, totalsColumns } from '../columns.js';
import { CONFLICTS, logView } from '../shared/scanLog.js';

const WITH_STORES_AND_CARDS = sql`
  stores as (
    select min(station_or_user collate "C") as label,
           count(*) filter (where details ->> 'action' = 'redeem') as redemptions,
           coalesce(sum(as_number(details ->> 'worth')) filter (where details ->> 'action' = 'redeem'), 0) as worth,
           count(*) filter (where details ->> 'action' = 'stamp') as stamps,
           count(*) filter (where details ->> 'action' = 'reward') as rewards,
           count(*) filter (where conflict) as conflicts
    from period_scans where is_accepted group by lower(station_or_user)
  ),
  visits as (
    select code_key, scan_id, time, lead(scan_id) over so_far is null as is_latest,
           sum(as_number(details ->> 'stamps')) over so_far as gained
    from scans_so_far where is_accepted and details ? 'stamps'
    window so_far as (partition by code_key order by time, received_at rows unbounded preceding)
  ),
  -- A stamp that is voided after it was spent leaves no debt, so the deepest debt is forgiven.
  cards as (
    select code_key, code, name, scan_id, time,
           greatest(as_number(cells ->> 'stamps'), -least_gained) + coalesce(gained, 0) as balance,
           case when (corrected_at < time) is not true then correction end as correction
    from listed_rows
    left join (select * from visits where is_latest) as latest using (code_key)
    left join (select code_key, min(gained) as least_gained from visits
               where gained < 0 group by code_key) as lowest using (code_key)
    left join corrected_codes using (code_key)
    where cells ->> 'stamps' <> ''
  )`;

const REDEMPTIONS = { id: 'redemptions', label: 'Redemptions' };
const FIGURES = [
  REDEMPTIONS,
  { id: 'value', label: 'Value redeemed', type: 'money' },
  { id: 'stamps', label: 'Stamps given' },
  { id: 'rewards', label: 'Rewards given' },
  CONFLICTS,
];

/** @type {import('../findReport.js').Report} */
export const coupons = {
  with: () => WITH_STORES_AND_CARDS,

  figures: {
    list: FIGURES,
    sql: sql`
      select coalesce(sum(redemptions), 0) as redemptions, round(coalesce(sum(worth), 0), 2) as value,
             coalesce(sum(stamps), 0) as stamps, coalesce(sum(rewards), 0) as rewards,
             coalesce(sum(conflicts), 0) as conflicts
      from stores`,
  },

  chart: {
    title: 'Redemptions by store',
    series: [REDEMPTIONS],
    sql: sql`select * from stores order by lower(label)`,
  },

  views: [
    {
      id: 'stores',
      title: 'By store',
      sql: sql`select *, round(worth, 2) as value from stores order by lower(label)`,
      columns: totalsColumns('Store', FIGURES),
    },
    {
      id: 'balances',
      title: 'Stamp balances',
      sql: sql`select * from cards order by code_key`,
      columns: [
        column('code', 'Card'),
        column('name', 'Name'),
        column('balance', 'Stamps', 'number'),
        column('time', 'Last visit', 'time'),
      ],
    },
    logView(
      detailColumn('action', 'Action'),
      detailColumn('worth', 'Worth', 'money'),
      detailColumn('stamps', 'Stamps', 'number'),
    ),
  ],
};
