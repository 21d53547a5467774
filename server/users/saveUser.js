import { isAdmin } from '@scanstead/core/common/roles.js';
import { isEmailAddress } from '@scanstead/core/schemas/user.js';
import { checkMayManage } from '../auth/authenticate.js';
import { hashPassword } from '../auth/passwords.js';
import { signOutEverywhere } from '../auth/queries.js';
import { takeBackAddress } from '../auth/takeBackAddress.js';
import { revokeJoinCodesAndPhones } from '../crew/joinCodeQueries.js';
import { inTransaction } from '../db/pool.js';
import { found, invalidField, Refusal } from '../errors.js';
import { findServices } from '../services/queries.js';
import { isLastAdmin, lastAdminRefusal } from './lastAdmin.js';
import { findUser, insertUser, updateUser } from './queries.js';

export async function createUser(pool, caller, { password, ...user }, now) {
  checkMayManage(caller, user);
  await checkServicesAreOwn(pool, caller.orgId, user.serviceIds);
  const passwordHash = await hashPassword(password);
  return inTransaction(pool, (db) =>
    storeNewUser(db, caller.orgId, { ...user, passwordHash }, now),
  );
}

export async function storeNewUser(db, orgId, { passwordHash, addressCode, ...user }, now) {
  if (addressCode) await takeBackAddress(db, user.username, addressCode, now);
  return insertUser(db, orgId, user, passwordHash).catch((error) => explainIfTaken(error, user));
}

/** Callers who change their own password stay signed in on the `token` that they call with. */
export async function changeUser(pool, { user: caller, token }, id, input, now) {
  const { password, addressCode, ...changes } = input;
  const { orgId } = caller;
  const passwordHash = password ? await hashPassword(password) : null;

  return inTransaction(pool, async (db) => {
    const isLast = await isLastAdmin(db, { orgId, id });
    const before = found(await findUser(db, orgId, id), 'user');
    const user = { ...before, ...changes };
    const isDisabled = user.status === 'disabled';
    checkMayManage(caller, before);
    checkMayManage(caller, user);
    if (isLast && (isDisabled || !isAdmin(user))) throw lastAdminRefusal();
    await checkServicesAreOwn(db, orgId, user.serviceIds);

    if (addressCode) await takeBackAddress(db, user.username, addressCode, now);
    const saved = await updateUser(db, user, passwordHash).catch((error) =>
      explainIfTaken(error, user),
    );

    // Only after the update, which has waited for any sign-in that was under way.
    if (isDisabled) await signOutEverywhere(db, id);
    else if (password) await signOutEverywhere(db, id, token?.id);
    if (isAdmin(user)) await revokeJoinCodesAndPhones(db, id);
    return found(saved, 'user');
  });
}

async function checkServicesAreOwn(db, orgId, serviceIds) {
  const services = await findServices(db, orgId, serviceIds);
  if (services.length === new Set(serviceIds).size) return;
  throw invalidField('serviceIds', 'One of these services does not exist.');
}

function explainIfTaken(error, { username }) {
  if (error.constraint !== 'username_is_unique') throw error;
  const message = isEmailAddress(username)
    ? 'That e-mail address is already in use. Its owner can sign in with it or, if someone else made that account, take it back with an e-mailed code.'
    : 'That username is already in use.';
  throw new Refusal(409, 'username_taken', message);
}
