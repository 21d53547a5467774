import { hash } from 'node:crypto';

const LONGEST_PLAIN_KEY = 200;

/**
 * Ends a lateral look-up, and keeps PostgreSQL from turning it into a join. A join's plan rests on
 * statistics, which know nothing yet of a new event's rows.
 */
export const ONE_BY_ONE = 'offset 0';

export function columnOf(field) {
  return field.replace(/[A-Z]/g, (capital) => `_${capital.toLowerCase()}`);
}

/** `s.org_id as "orgId", ...`, so that rows come back under the API's names. */
export function selectList(table, fields) {
  return fields.map((field) => `${table}.${columnOf(field)} as "${field}"`).join(', ');
}

/**
 * A code as it is indexed. A btree entry holds only about 2,700 bytes, so a long code is hashed, and
 * padded to a length that no plain key has.
 */
export function indexKey(code) {
  if (code.length <= LONGEST_PLAIN_KEY) return code;
  return hash('sha256', code).padStart(LONGEST_PLAIN_KEY + 1, '~');
}
