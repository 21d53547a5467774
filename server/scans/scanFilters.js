import sql, { join } from 'sql-template-tag';
import { searchPattern } from '../db/searchPattern.js';

/* The conditions on `scans` that the list and the export share, so that both find the same scans. */

const FLAG_CONDITIONS = {
  conflict: sql`conflict`,
  unchecked: sql`unchecked`,
  timeUncertain: sql`time_uncertain`,
  overLimit: sql`over_limit`,
  voided: sql`voided is not null`,
  unanswered: sql`unanswered`,
  missed: sql`missed`,
};

/** Every filter but the service and the search. */
export function passesFilters({ from, to }, { userId, runId, result, flag }) {
  const conditions = [
    sql`scanned_at >= ${from} and scanned_at < ${to}`,
    userId && sql`user_id = ${userId}`,
    runId && sql`run_id = ${runId}`,
    result && sql`result = ${result}`,
    flag && FLAG_CONDITIONS[flag],
  ];
  return join(conditions.filter(Boolean), ' and ');
}

/** Accepted and other scans are asked for apart, because each kind has an index of its own. */
export function hasCode({ searchedKeys: keys }) {
  return sql`((service_id::text || code_key = any(${keys}) and counts_as_use) or
              (service_id::text || code_key = any(${keys}) and not counts_as_use))`;
}

export function holdsText(text) {
  const pattern = searchPattern(text);
  return sql`(value ~ ${pattern} or response ~ ${pattern} or username ~ ${pattern})`;
}
