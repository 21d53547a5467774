import sql from 'sql-template-tag';

/**
 * What every report reads from, narrowed by the request's filters:
 *
 * - `period_scans`, of any result; `scans_so_far`, with those before the period; `all_scans`, with
 *   those after it too; and `service_scans`, with those of other runs as well
 * - `corrected_codes`: each code's latest `correction` so far, and the time of its latest corrected scan
 * - `period_runs`, and `service_runs` of any time
 * - `main_rows`: the database's rows, without those that are another code for a row; and
 *   `listed_rows`, the valid ones. One that was added after the period is not missed in it
 *
 * A `correction` is text that sorts by time, so that `max` gives the latest. lines.js words it.
 */
export function sharedSources({ service, period, runId, codeKey }) {
  const dayStart = sql`make_interval(hours => ${service.limit.dayStartsAt})`;
  return sql`
    service_scans as not materialized (
      select id as scan_id, scanned_at as time, received_at, run_id, code, code_key, response as name,
             station, username, gs1, details, answers, counts_as_use as is_accepted, result, reason,
             warning, voided is not null as is_voided, conflict, conflict_reason,
             (scanned_at::timestamp - ${dayStart})::date as day,
             coalesce(nullif(station, ''), username) as station_or_user,
             voided is not null or capture_type = 'manual' as is_corrected,
             case when voided is not null
                    then json_build_array(voided -> 'at', 'Voided', voided -> 'by', voided -> 'reason')
                  when capture_type = 'manual'
                    then json_build_array(
                      to_char(received_at at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'),
                      'Entered by hand', username, note)
             end::text collate "C" as correction
      from scans
      where service_id = ${service.id} and scanned_at < ${period.cutOff}
        and (${codeKey}::text is null or code_key = ${codeKey})
    ),
    all_scans as not materialized (
      select * from service_scans where ${runId}::uuid is null or run_id = ${runId}
    ),
    scans_so_far as not materialized (select * from all_scans where time < ${period.to}),
    period_scans as not materialized (select * from scans_so_far where time >= ${period.from}),
    corrected_codes as (
      select code_key, max(correction) as correction, max(time) as corrected_at
      from scans_so_far where is_corrected group by code_key
    ),

    service_runs as not materialized (
      select id as run_id, name, username, answers, started_at, closed_at, database_version,
             (started_at::timestamp - ${dayStart})::date as start_day,
             case when cancelled is not null then 'Cancelled'
                  when closed_at < ${period.cutOff} then 'Closed'
                  else 'Open' end as run_state,
             case when cancelled is not null
               then json_build_array(cancelled -> 'at', 'Cancelled', cancelled -> 'by', cancelled -> 'reason')
             end::text as correction
      from runs where service_id = ${service.id}
    ),
    period_runs as not materialized (
      select * from service_runs
      where started_at < ${period.to} and (closed_at is null or closed_at >= ${period.from})
        and (${runId}::uuid is null or run_id = ${runId})
    ),

    main_rows as not materialized (
      select key as code_key, value as code, response as name, columns as cells, version,
             added_at, added_at >= ${period.to} as is_added_later,
             deleted as is_deleted, not deleted and status = 'valid' as is_listed,
             case when deleted or status = 'invalid' then coalesce(refused_since, '-infinity')
                  else 'infinity' end as listed_until
      from database_values
      where database_id = ${service.databaseId} and coalesce(columns ->> 'sameAs', '') in ('', value)
        and (${codeKey}::text is null or key = ${codeKey})
    ),
    listed_rows as not materialized (select * from main_rows where is_listed)`;
}

/** Whether a scan's run is closed, or it has none. A run that has not arrived yet is open. */
export const IS_FINAL = sql`
  (run_id is null or run_id in (select run_id from service_runs where run_state = 'Closed'))`;
