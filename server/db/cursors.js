import { invalidField } from '../errors.js';

/**
 * Names this copy of the data. A restored backup has another name, because it hands out again the
 * versions and transaction numbers that cursors have already passed. A feed adds the id of what it
 * follows, so that another feed's cursor starts it over too, instead of skipping rows.
 */
export const DATA_COPY_SQL = `left(md5(concat_ws(':',
  (select system_identifier from pg_control_system()),
  (select timeline_id from pg_control_checkpoint()),
  'scans'::regclass::oid)), 12)`;

export const FIRST_ID = '00000000-0000-0000-0000-000000000000';

export function writeCursor(position) {
  return Buffer.from(JSON.stringify(position)).toString('base64url');
}

/** The position that `writeCursor` was given, or undefined when there is no cursor. */
export function readCursor(cursor, positionSchema) {
  if (!cursor) return undefined;
  try {
    return positionSchema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw invalidField('cursor', 'This is not a cursor from an earlier reply to this call.');
  }
}
