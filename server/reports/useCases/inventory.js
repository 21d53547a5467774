import { EARLIER_COUNT } from '@scanstead/core/useCases/inventory.js';
import { SEVERAL_BINS } from '@scanstead/core/useCases/parts/bins.js';
import sql from 'sql-template-tag';
import { column, detailColumn, totalsColumns } from '../columns.js';
import { RUNS_VIEW } from '../shared/runsView.js';
import { logView } from '../shared/scanLog.js';

/** "offset 0" has a query's columns worked out once, not again wherever they are named. */
function withStock({ period, runId }) {
  return sql`
    -- What is expected: one line for each item and bin. A "part" is one of several, as "Back = 2".
    stock as (
      select code_key, code, name, bin, lower(bin) collate "C" as bin_key, cells ->> 'cost' as cost,
             coalesce(replace(trim(split_part(part, '=', -1)), ',', '.'), cells ->> 'expected') as expected
      from (select *, trim(coalesce(substring(part from '^(.*)='), cells ->> 'bin', '')) as bin
            from (select *, unnest(case when strpos(cells ->> 'bin', ';') > 0 and cells ->> 'bin' ~ ${SEVERAL_BINS.source}
                                        then string_to_array(cells ->> 'bin', ';') else '{null}' end) as part
                  from listed_rows) as item) as item
    ),
    -- A bin's count is its latest recount and all that was added to it, taken whole past midnight.
    closed_bins as (
      select lower(trim(coalesce(answer ->> 'bin', ''))) collate "C" as bin_key,
             (array_agg(run_id order by started_at desc))[1] as latest_run_id,
             coalesce(max(started_at) filter (
                        where answer ->> ${EARLIER_COUNT.questionId} is distinct from ${EARLIER_COUNT.add}),
                      min(started_at)) as counted_from
      from (select *, answers_by_id(answers) as answer from service_runs) as run
      where run_state = 'Closed' and started_at < ${period.to}
        and (${runId}::uuid is null or run_id = ${runId})
      group by 1 having max(closed_at) >= ${period.from}
    ),
    -- An open count shows only in a bin that has no closed one. A missed scan belongs to no run.
    -- An item that is listed without a bin has one line, wherever it was found.
    counted_scans as (
      select code_key, code, scan.name, bin, scan_id, run_id, time, gs1, is_accepted,
             scan.correction, cost, expected, as_number(units) as units,
             run_id is null or run_state is not distinct from 'Closed' as is_final,
             case when code_key in (select code_key from stock where bin_key = '') then ''
                  else bin_key end as bin_key
      from (select *, details ->> 'units' as units, details ->> 'cost' as cost,
                   -- A scan with this warning took an item without a bin for one that was not expected.
                   case when warning <> 'Listed without a bin' then details ->> 'expected' end as expected,
                   coalesce(details ->> 'bin', '') as bin,
                   lower(trim(coalesce(details ->> 'bin', ''))) collate "C" as bin_key
            from all_scans where is_accepted or is_voided offset 0) as scan
      left join service_runs using (run_id)
      left join closed_bins using (bin_key)
      where run_state is distinct from 'Cancelled'
        and case when counted_from is null then time >= ${period.from} and time < ${period.to}
                 when run_id is null then time >= counted_from
                 else run_state = 'Closed' and started_at >= counted_from and started_at < ${period.to} end
    ),
    found as (
      select distinct on (code_key, bin_key) bin_key, code_key, bin, code, name, scan_id, run_id,
             is_final, cost, expected,
             sum(units) over (partition by code_key, bin_key, not is_final order by time desc
                              rows between unbounded preceding and unbounded following) as counted
      from counted_scans where is_accepted
      order by code_key, bin_key, not is_final, time desc
    ),
    corrected as (
      select bin_key, code_key, max(correction) as correction
      from counted_scans where correction is not null group by bin_key, code_key
    ),
    -- The bins in which counting has begun, as operators named them. '' is a count that named none.
    named_bins as (
      select bin_key, latest_run_id, true as is_final from closed_bins
      union all
      select bin_key, null, bool_or(is_final) from found
      where bin_key <> '' and bin_key not in (select bin_key from closed_bins) group by bin_key
      union all
      select '', null, bool_or(is_final) from found
      where bin = '' and '' not in (select bin_key from closed_bins) having count(*) > 0
    ),
    -- Items without a bin are looked for wherever the database expects nothing else.
    begun_bins as (
      select * from named_bins where bin_key <> ''
      union all
      select '', (array_agg(latest_run_id) filter (where bin_key = ''))[1], bool_or(is_final)
      from named_bins where bin_key not in (select bin_key from stock where bin_key <> '')
      having count(*) > 0
    ),
    -- A scan's own copy of the expected quantity and the cost comes before the row's present cells.
    compared as (
      select bin_key, code_key, scan_id, correction, stock.code is not null as is_listed_here,
             coalesce(stock.bin, found.bin) as section,
             coalesce(stock.code, found.code) as code, coalesce(stock.name, found.name) as name,
             coalesce(run_id, latest_run_id) as run_id,
             coalesce(found.is_final, begun_bins.is_final) as is_final,
             as_number(coalesce(found.cost, stock.cost)) as cost,
             coalesce(as_number(coalesce(found.expected, stock.expected)),
                      case when stock.code is not null then 0 end) as expected,
             coalesce(counted, case when begun_bins.is_final then 0 end) as counted
      from stock
      full join found using (bin_key, code_key)
      left join corrected using (bin_key, code_key)
      left join begun_bins using (bin_key)
      where ${runId}::uuid is null or scan_id is not null or begun_bins.is_final is not null
      offset 0
    ),
    lines as (
      select *, case when difference = 0 then 0 else round(difference * cost, 2) end as value,
             case when not is_final then 'Open' when run_id is not null then 'Closed' end as run_state,
             case when is_final is null then 'Not started'
                  when not is_final then 'Being counted'
                  when not is_listed_here and coalesce(expected, 0) = 0 then 'Extra'
                  when difference = 0 then 'Correct'
                  when difference > 0 then 'Over'
                  when scan_id is not null then 'Short'
                  else 'Not found' end as status
      from (select *, case when is_final then counted - coalesce(expected, 0) end as difference
            from compared offset 0) as line
    ),
    bins as (
      select bin_key, min(section collate "C") as label,
             coalesce(sum(counted) filter (where is_final), 0) as counted,
             count(*) filter (where is_final and status <> 'Correct') as differences,
             coalesce(sum(value), 0) as net_value,
             count(*) filter (where is_final is not true) as not_started
      from lines group by bin_key
    ),
    item_totals as (
      select code_key, min(code collate "C") as code, max(name collate "C") as name,
             sum(expected) as expected, sum(counted) filter (where is_final) as counted,
             case when every(is_final is true) then sum(difference) end as difference,
             case when every(is_final is true) then sum(value) end as value,
             case when count(is_final) = 0 then 'Not started'
                  when count(difference) = 0 then 'Being counted'
                  when count(difference) < count(*) then 'Partly counted'
                  when sum(difference) = 0 then 'Correct'
                  when sum(difference) > 0 then 'Over'
                  else 'Short' end as status
      from lines group by code_key
    ),
    -- A label gives its expiry as YYMMDD, where day 00 stands for the month's last.
    lots as (
      select *, case when right(printed, 2) = '00'
                     then (as_day(month || '01') + interval '1 month - 1 day')::date
                     else as_day(month || right(printed, 2)) end as expiry
      from (select code_key, gs1 ->> '10' as lot, gs1 ->> '17' as printed,
                   regexp_replace(gs1 ->> '17', '^(..)(..)..$', '20\\1-\\2-') as month,
                   min(code collate "C") as code, max(name collate "C") as name,
                   sum(units) as counted
            from counted_scans where is_accepted and is_final and gs1 ?| array['10', '17']
            group by 1, 2, 3) as lot
    )`;
}

const FIGURES = [
  { id: 'counted', label: 'Units counted' },
  { id: 'differences', label: 'Items that differ', tone: 'warning' },
  { id: 'netValue', label: 'Net known value', type: 'money' },
  { id: 'notStarted', label: 'Items not counted yet' },
];
const ITEM = [column('code', 'Code'), column('name', 'Item')];
const COUNTED = column('counted', 'Counted', 'number');
const COMPARISON = [
  { ...column('expected', 'Expected', 'number'), blank: 'Not listed' },
  COUNTED,
  { ...column('difference', 'Difference', 'number'), signed: true },
  { ...column('value', 'Value', 'money'), signed: true, blank: 'Unknown' },
  column('status', 'Status'),
];
const LINE = [column('section', 'Bin'), ...ITEM, ...COMPARISON, column('runState', 'Count')];
const tones = {
  Correct: 'good',
  Short: 'bad',
  'Not found': 'bad',
  Over: 'warning',
  Extra: 'warning',
};

/** @type {import('../findReport.js').Report} */
export const inventory = {
  with: withStock,

  figures: {
    list: FIGURES,
    sql: sql`
      select coalesce(sum(counted), 0) as counted, coalesce(sum(differences), 0) as differences,
             coalesce(sum(net_value), 0) as net_value, coalesce(sum(not_started), 0) as not_started
      from bins`,
  },

  views: [
    {
      id: 'items',
      title: 'Expected and counted',
      sql: sql`select * from lines order by bin_key, code_key`,
      countSql: sql`select count(*) from lines`,
      columns: LINE,
      tones,
    },
    {
      id: 'differences',
      title: 'Differences',
      sql: sql`select * from lines where is_final and status <> 'Correct' order by bin_key, code_key`,
      columns: LINE,
      tones,
    },
    {
      id: 'totals',
      title: 'By item',
      sql: sql`select * from item_totals order by code_key`,
      columns: [...ITEM, ...COMPARISON],
      tones,
    },
    {
      id: 'lots',
      title: 'By lot and expiry',
      sql: sql`select * from lots order by code_key, expiry, lot`,
      columns: [...ITEM, column('lot', 'Lot'), column('expiry', 'Expiry', 'day'), COUNTED],
    },
    {
      id: 'bins',
      title: 'By bin',
      sql: sql`select * from bins order by bin_key`,
      columns: totalsColumns('Bin', FIGURES),
    },
    RUNS_VIEW,
    logView(detailColumn('bin', 'Bin'), detailColumn('units', 'Units', 'number')),
  ],
};
