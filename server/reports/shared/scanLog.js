import sql from 'sql-template-tag';
import { column } from '../columns.js';

export const CONFLICTS = { id: 'conflicts', label: 'Conflicts', tone: 'bad' };

export const SCAN_FIGURES = [
  { id: 'scans', label: 'Scans' },
  { id: 'accepted', label: 'Accepted' },
  CONFLICTS,
  { id: 'duplicates', label: 'Duplicates', tone: 'warning' },
  { id: 'invalid', label: 'Invalid', tone: 'bad' },
];

/** The select list for SCAN_FIGURES. */
export const SCAN_COUNTS = sql`
  count(*) as scans,
  count(*) filter (where is_accepted) as accepted,
  count(*) filter (where conflict and not is_voided) as conflicts,
  count(*) filter (where not is_accepted and not is_voided and result = 'duplicate') as duplicates,
  count(*) filter (where not is_accepted and not is_voided and result = 'invalid') as invalid`;

const TONES = {
  Valid: 'good',
  'Accepted with a warning': 'warning',
  'Recorded anyway': 'warning',
  Duplicate: 'warning',
  Conflict: 'bad',
  Invalid: 'bad',
};

/**
 * The period's scans for which `where` holds, with these columns of a use case's own. A name among the
 * details is the one on a visitor's badge.
 */
export function scansView({ id, title, where, columns = [] }) {
  return {
    id,
    title,
    sql: sql`
      select scan_id, run_id, code_key, time, code, station, username, details, correction,
             coalesce(details ->> 'name', name) as name,
             answers_by_id(nullif(answers, '[]')) as answers,
             coalesce(nullif(conflict_reason, ''), nullif(warning, ''), reason) as reason,
             case when is_voided then 'Voided'
                  when conflict then 'Conflict'
                  when is_accepted and result = 'duplicate' then 'Recorded anyway'
                  when is_accepted and warning <> '' then 'Accepted with a warning'
                  else initcap(result) end as status
      from period_scans where ${where}
      order by time desc, scan_id desc`,
    countSql: sql`select count(*) from period_scans where ${where}`,
    columns: [
      column('time', 'Time', 'time'),
      column('code', 'Code'),
      column('name', 'Name'),
      ...columns,
      column('status', 'Result'),
      column('reason', 'Reason'),
      column('station', 'Station'),
      column('username', 'Scanned by'),
    ],
    tones: TONES,
    askedAt: ['scan', 'request'],
  };
}

export function logView(...columns) {
  return scansView({ id: 'log', title: 'All scans', where: sql`true`, columns });
}
