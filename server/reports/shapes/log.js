import { SCAN_FIELDS, scansIn, sectionFields } from '../sources.js';

/**
 * One line for each scan, of any result.
 *
 * Options: `section` names the detail that holds a bin or route, and `answered` keeps only the scans
 * with an answer to that question. Own field: `reason`.
 */
export const log = {
  statuses: {
    valid: ['Valid', 'good'],
    recorded: ['Recorded', null],
    warned: ['Accepted with a warning', 'warning'],
    repeated: ['Recorded anyway', 'warning'],
    conflict: ['Conflict', 'bad'],
    duplicate: ['Duplicate', 'warning'],
    invalid: ['Invalid', 'bad'],
    voided: ['Voided', null],
  },
  isCheap: true,
  order: () => 'time desc, scan_id desc',

  sql: ({ section, answered }, scope) => `
    select ${SCAN_FIELDS}, run_id, code, code_key, name, details, correction,
           ${sectionFields(section ? `details ->> ${scope.bind(section)}` : 'null')},
           coalesce(nullif(conflict_reason, ''), nullif(warning, ''), reason) as reason,
           case when voided is not null then 'voided'
                when conflict then 'conflict'
                when counts_as_use and result = 'duplicate' then 'repeated'
                when counts_as_use and warning <> '' then 'warned'
                else result end as status
    from ${scansIn(scope.period, scope)}
    ${answered ? `where answers @> ${scope.bindJson([{ questionId: answered }])}` : ''}`,
};
