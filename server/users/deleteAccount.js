import { deletedUserName } from '@scanstead/core/schemas/user.js';
import { checkMayManage } from '../auth/authenticate.js';
import { signOutEverywhere } from '../auth/queries.js';
import { inTransaction } from '../db/pool.js';
import { found, invalidField } from '../errors.js';
import { deleteOrganisation, findOrganisation } from '../organisations/queries.js';
import {
  blankUser,
  listNamesOf,
  renameAuthor,
  renameBillingContact,
  renameMentions,
} from './deletionQueries.js';
import { isLastAdmin, lastAdminRefusal } from './lastAdmin.js';
import { findUser } from './queries.js';

/** Keyboards disagree on capitals and apostrophes. */
const NAMES = new Intl.Collator('en', { sensitivity: 'base', ignorePunctuation: true });

/** Deletes the caller's own account. The last administrator's takes the organisation with it. */
export async function deleteAccount(pool, { user, token }, { organisationName }, now) {
  const deletesOrganisation = await isLastAdmin(pool, user);
  if (deletesOrganisation) await deleteIfNamed(pool, user.orgId, organisationName, now);
  else await makeAnonymous(pool, user, token);
  return { deletesOrganisation };
}

export async function deleteUser(pool, { user: caller, token }, id) {
  const user = found(await findUser(pool, caller.orgId, id), 'user');
  checkMayManage(caller, user);
  if (await isLastAdmin(pool, user)) throw lastAdminRefusal();
  await makeAnonymous(pool, user, token);
  return { deletesOrganisation: false };
}

async function deleteIfNamed(pool, orgId, typedName, now) {
  const { name } = await findOrganisation(pool, orgId, now);
  if (!typedName || NAMES.compare(typedName, name) !== 0) {
    const message = `You are the last administrator. Type “${name}” to delete the organisation.`;
    throw invalidField('organisationName', message);
  }
  await deleteOrganisation(pool, orgId);
}

async function makeAnonymous(pool, user, callersToken) {
  // First, or the user's phones would go on storing scans under the name while it is removed.
  await signOutEverywhere(pool, user.id, callersToken?.id);

  const alias = deletedUserName(user);
  await inTransaction(pool, async (db) => {
    for (const name of await listNamesOf(db, user)) {
      await renameMentions(db, user.orgId, name, alias);
      await renameBillingContact(db, user.orgId, name, alias);
    }
    await renameAuthor(db, user, alias);

    // The others may have left meanwhile. This locks them, so it comes after the slow part.
    if (await isLastAdmin(db, user)) throw lastAdminRefusal();
    await blankUser(db, user.id, alias);
    await signOutEverywhere(db, user.id);
  });
}
