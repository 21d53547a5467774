import { deletedUserName } from '@scanstead/core/schemas/user.js';
import { inTransaction } from '../db/pool.js';
import { invalidField } from '../errors.js';
import { deleteOrganisation, findOrganisation } from '../organisations/queries.js';
import {
  blankUser,
  listNamesOf,
  renameAuthor,
  renameBillingContact,
  renameMentions,
} from './deletionQueries.js';
import { lockActiveAdminIds } from './queries.js';

/** Keyboards disagree on capitals and apostrophes. */
const NAMES = new Intl.Collator('en', { sensitivity: 'base', ignorePunctuation: true });

export async function isLastAdmin(db, user) {
  const adminIds = await lockActiveAdminIds(db, user.orgId);
  return adminIds.length === 1 && adminIds[0] === user.id;
}

export function deleteAccount(pool, user, { organisationName }, now) {
  return inTransaction(pool, async (db) => {
    const deletesOrganisation = await isLastAdmin(db, user);
    if (deletesOrganisation) await deleteIfNamed(db, user.orgId, organisationName, now);
    else await makeAnonymous(db, user);
    return { deletesOrganisation };
  });
}

async function deleteIfNamed(db, orgId, typedName, now) {
  const { name } = await findOrganisation(db, orgId, now);
  if (!typedName || NAMES.compare(typedName, name) !== 0) {
    const message = `You are the last administrator. Type “${name}” to delete the organisation.`;
    throw invalidField('organisationName', message);
  }
  await deleteOrganisation(db, orgId);
}

async function makeAnonymous(db, user) {
  const alias = deletedUserName(user);
  for (const name of await listNamesOf(db, user)) {
    await renameMentions(db, user.orgId, name, alias);
    await renameBillingContact(db, user.orgId, name, alias);
  }
  await renameAuthor(db, user, alias);
  await blankUser(db, user.id, alias);
}
