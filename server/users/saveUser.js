import { isAdmin } from '@scanstead/core/roles.js';
import { hashPassword } from '../auth/passwords.js';
import { deleteTokensOfUser } from '../auth/queries.js';
import { inTransaction } from '../db/pool.js';
import { found, invalidField, Refusal } from '../errors.js';
import { findServices } from '../services/queries.js';
import { findUser, insertUser, lockActiveAdminIds, updateUser } from './queries.js';

export async function createUser(db, orgId, { password, ...user }) {
  await checkServicesAreOwn(db, orgId, user.serviceIds);
  return insertUser(db, orgId, user, await hashPassword(password)).catch(explainTakenUsername);
}

/** A new password or disabling signs the user out everywhere but on the token `keptTokenHash`. */
export async function changeUser(pool, { orgId, id, keptTokenHash }, { password, ...changes }) {
  const passwordHash = password ? await hashPassword(password) : null;
  return inTransaction(pool, async (db) => {
    const adminIds = await lockActiveAdminIds(db, orgId);
    const user = { ...found(await findUser(db, orgId, id), 'user'), ...changes };

    const staysAdmin = isAdmin(user) && user.status === 'active';
    if (!staysAdmin && adminIds.every((adminId) => adminId === id)) {
      const message =
        'This is the last active administrator. Make someone else an administrator first.';
      throw new Refusal(409, 'last_admin', message);
    }
    await checkServicesAreOwn(db, orgId, user.serviceIds);
    if (password || user.status === 'disabled') await deleteTokensOfUser(db, id, keptTokenHash);
    return found(await updateUser(db, user, passwordHash).catch(explainTakenUsername), 'user');
  });
}

async function checkServicesAreOwn(db, orgId, serviceIds) {
  const services = await findServices(db, orgId, serviceIds);
  if (services.length === new Set(serviceIds).size) return;
  throw invalidField('serviceIds', 'One of these services does not exist.');
}

function explainTakenUsername(error) {
  if (error.constraint !== 'username_is_unique') throw error;
  throw new Refusal(409, 'username_taken', 'That e-mail address or username is already in use.');
}
