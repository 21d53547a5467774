import sql from 'sql-template-tag';
import { answerColumn, column, detailColumn, totalsColumns } from '../columns.js';
import { RUNS_VIEW } from '../shared/runsView.js';
import { logView, scansView } from '../shared/scanLog.js';
import { IS_FINAL } from '../shared/sources.js';

const IS_WRONG_ROUTE = sql`details @> '{"wrongRoute": true}' and not is_voided`;

function withParcels({ period, runId }) {
  return sql`
    -- A parcel that was delivered before the period, or before the one run asked for, is finished.
    finished as (
      select code_key from service_scans
      where ${Boolean(period.firstDay || runId)} and is_accepted and details ->> 'stage' = 'Deliver' and ${IS_FINAL}
        and time < greatest(${period.from}, (select started_at from service_runs where run_id = ${runId}))
    ),
    parcel_scans as not materialized (
      select code_key, code, name, scan_id, run_id, time, day, details ->> 'stage' as stage,
             trim(details ->> 'route') as route, details ->> 'address' as address, ${IS_FINAL} as is_final
      from scans_so_far where is_accepted
    ),
    loads as (
      select distinct on (code_key) * from parcel_scans where stage = 'Load'
      order by code_key, is_final desc, time desc
    ),
    -- The proof of delivery is the first signature.
    deliveries as (
      select distinct on (code_key) * from parcel_scans where stage = 'Deliver'
      order by code_key, is_final desc, time
    ),
    corrected as (
      select code_key as corrected_key, details ->> 'stage' as stage,
             max(correction) as correction, max(time) as corrected_at
      from period_scans where is_corrected group by 1, 2
    ),
    route_runs as (
      select *, lower(trim(answer ->> 'route')) collate "C" as route_key
      from (select run_id, run_state, started_at, start_day, database_version,
                   answers_by_id(answers) as answer
            from period_runs where run_state <> 'Cancelled') as run
    ),
    latest_loads as (
      select distinct on (route_key) route_key, run_id as latest_load_id, database_version,
             start_day as latest_load_day, answer ->> 'missingReason' as missing_reason
      from route_runs where run_state = 'Closed' and answer ->> 'stage' = 'Load'
      order by route_key, started_at desc
    ),
    manifest as (
      select code_key, version,
             coalesce(deliveries.route, nullif(trim(cells ->> 'route'), ''), loads.route, '') as section,
             coalesce(listed_rows.code, loads.code, deliveries.code) as code,
             coalesce(listed_rows.name, loads.name, deliveries.name) as name,
             coalesce(cells ->> 'address', loads.address, deliveries.address) as address,
             loads.scan_id as load_scan_id, loads.run_id as load_run_id, loads.time as loaded_at,
             loads.day as load_day, loads.route as loaded_on, loads.is_final as is_loaded,
             deliveries.scan_id as delivery_scan_id, deliveries.run_id as delivery_run_id,
             deliveries.time as delivered_at, deliveries.is_final as is_delivered
      from listed_rows full join loads using (code_key) full join deliveries using (code_key)
      where not is_added_later or greatest(loads.time, deliveries.time) >= ${period.from}
    ),
    -- A parcel that came back undelivered must be loaded again on the day of its route's next load.
    parcels as (
      select manifest.*, lower(section) collate "C" as route_key, latest_load_id, missing_reason,
             case when is_loaded and is_delivered then 'Loaded'
                  when is_delivered then 'Never loaded'
                  when is_loaded and lower(loaded_on) = lower(section)
                    and (load_day < latest_load_day) is not true then 'Loaded'
                  when latest_load_id is not null and (version > database_version) is not true then 'Missing'
                  when not is_loaded then 'Being loaded'
                  else 'Not started' end as load_status
      from manifest left join latest_loads on route_key = lower(section) collate "C"
      where not exists (select from finished where finished.code_key = manifest.code_key)
        and (${runId}::uuid is null or lower(section) collate "C" in (select route_key from route_runs))
    ),
    loading as not materialized (
      select route_key, code_key, section, code, name, address, load_status as status,
             load_scan_id as scan_id, missing_reason,
             case when (corrected_at < loaded_at) is not true then correction end as correction,
             case when load_status = 'Missing' then latest_load_id else load_run_id end as run_id,
             case when load_status <> 'Missing' then loaded_at end as time
      from parcels left join corrected on corrected_key = code_key and stage = 'Load'
    ),
    routes as (
      select route_key, coalesce(manifests.label, attempts.label) as label,
             coalesce(expected, 0) as expected, coalesce(loaded, 0) as loaded,
             coalesce(delivered, 0) as delivered, coalesce(missing, 0) as missing,
             coalesce(wrong_route, 0) as wrong_route
      from (select route_key, min(section collate "C") as label, count(*) as expected,
                   count(*) filter (where load_status = 'Loaded') as loaded,
                   count(*) filter (where is_delivered) as delivered,
                   count(*) filter (where load_status = 'Missing') as missing
            from parcels group by route_key) as manifests
      full join (select lower(trim(coalesce(details ->> 'route', ''))) collate "C" as route_key,
                        min(coalesce(details ->> 'route', '') collate "C") as label, count(*) as wrong_route
                 from period_scans where ${IS_WRONG_ROUTE} and ${IS_FINAL}
                 group by 1) as attempts using (route_key)
    )`;
}

const PROGRESS = [
  { id: 'expected', label: 'Expected' },
  { id: 'loaded', label: 'Loaded' },
  { id: 'delivered', label: 'Delivered', tone: 'good' },
];
const FIGURES = [
  ...PROGRESS,
  { id: 'missing', label: 'Missing', tone: 'bad' },
  { id: 'wrongRoute', label: 'Wrong-route attempts', tone: 'warning' },
];
const PARCEL = [
  column('section', 'Route'),
  column('code', 'Parcel'),
  column('name', 'For'),
  column('address', 'Address'),
  column('status', 'Status'),
  column('time', 'Time', 'time'),
];
const tones = {
  Loaded: 'good',
  Delivered: 'good',
  'Never loaded': 'warning',
  'Not signed for yet': 'warning',
  Missing: 'bad',
  'Not delivered': 'bad',
};

/** @type {import('../findReport.js').Report} */
export const logistics = {
  with: withParcels,

  figures: {
    list: FIGURES,
    sql: sql`
      select coalesce(sum(expected), 0) as expected, coalesce(sum(loaded), 0) as loaded,
             coalesce(sum(delivered), 0) as delivered, coalesce(sum(missing), 0) as missing,
             coalesce(sum(wrong_route), 0) as wrong_route
      from routes`,
  },

  chart: {
    title: 'Parcels by route',
    series: PROGRESS,
    sql: sql`select * from routes order by route_key`,
  },

  views: [
    {
      id: 'routes',
      title: 'By route',
      sql: sql`select * from routes order by route_key`,
      columns: totalsColumns('Route', FIGURES),
    },
    {
      id: 'loading',
      title: 'Loading',
      sql: sql`select * from loading order by route_key, code_key`,
      columns: PARCEL,
      tones,
    },
    {
      id: 'missing',
      title: 'Missing',
      sql: sql`select * from loading where status = 'Missing' order by route_key, code_key`,
      columns: [...PARCEL, column('missingReason', 'Why')],
      tones,
    },
    {
      id: 'delivery',
      title: 'Delivery',
      sql: sql`
        select code_key, section, code, name, address, delivered_at as time, answer as answers,
               delivery_scan_id as scan_id, delivery_run_id as run_id,
               case when (corrected_at < delivered_at) is not true then correction end as correction,
               case when is_delivered then 'Delivered'
                    when not is_delivered then 'Not signed for yet'
                    when parcels.route_key in (select route_key from routes where delivered > 0) then 'Not delivered'
                    else 'Not started' end as status
        from parcels left join corrected on corrected_key = code_key and stage = 'Deliver'
        left join route_runs on run_id = delivery_run_id
        order by parcels.route_key, code_key`,
      columns: [...PARCEL, answerColumn('signature', 'Signature', { type: 'link', isOfRun: true })],
      tones,
    },
    scansView({
      id: 'wrongRoute',
      title: 'Wrong route',
      where: IS_WRONG_ROUTE,
      columns: [detailColumn('route', 'Scanned on')],
    }),
    RUNS_VIEW,
    logView(detailColumn('route', 'Route'), detailColumn('stage', 'Stage')),
  ],
};
