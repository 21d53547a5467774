import { invalidField } from '../errors.js';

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
