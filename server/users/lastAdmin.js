import { Refusal } from '../errors.js';
import { lockActiveAdminIds } from './queries.js';

/** In a transaction, the answer holds until its end. */
export async function isLastAdmin(db, { orgId, id }) {
  const adminIds = await lockActiveAdminIds(db, orgId);
  return adminIds.length === 1 && adminIds[0] === id;
}

export function lastAdminRefusal() {
  const message =
    'This is the last active administrator. Make someone else an administrator first.';
  return new Refusal(409, 'last_admin', message);
}
