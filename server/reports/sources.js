/** Text that sorts by time, so that `max` gives the latest correction. See `describeCorrection`. */
const CORRECTION = `case
  when voided is not null then json_build_array(voided -> 'at', 'Voided', voided -> 'by', voided -> 'reason')
  when capture_type = 'manual' then json_build_array(
    to_char(received_at at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'), 'Entered by hand', username, note)
  end::text collate "C"`;

/** The fields that every line of every shape but totals takes from its scan. */
export const SCAN_FIELDS = 'scan_id, time, station, username, answers';

/** The service's scans of any result in a span of time, narrowed to the report's run and code. */
export function scansIn({ from, to }, { service, runId, codeKey, bind }) {
  return `(
    select id as scan_id, scanned_at as time, received_at, run_id, code, code_key, response as name,
           station, username, details, answers, counts_as_use, result, reason, warning, voided,
           conflict, conflict_reason, ${CORRECTION} as correction
    from scans
    where service_id = ${bind(service.id, 'uuid')}
      and scanned_at >= ${bind(from, 'timestamptz')} and scanned_at < ${bind(to, 'timestamptz')}
      ${runId ? `and run_id = ${bind(runId, 'uuid')}` : ''}
      ${codeKey ? `and code_key = ${bind(codeKey)}` : ''}
  ) as scans`;
}

/** The valid rows of the service's database, without those that are another code for a row. */
export function listedRows({ service, codeKey, bind }) {
  return `(
    select key as code_key, value as code, response as name, columns as cells
    from database_values
    where database_id = ${bind(service.databaseId, 'uuid')} and not deleted and status = 'valid'
      and coalesce(columns ->> 'sameAs', '') = ''
      ${codeKey ? `and key = ${bind(codeKey)}` : ''}
  ) as listed`;
}

/** The fields `section` and `section_key` for the name of a bin or route, typed in any letter case. */
export function sectionFields(name) {
  const section = `trim(coalesce(${name}, ''))`;
  return `${section} collate "C" as section, lower(${section}) collate "C" as section_key`;
}
