import { requestDeletion } from '@scanstead/client/account/requestDeletion.js';
import { strings } from '../locales/index.js';
import { dropDraftsOfDeletedScans } from '../scanning/answerDrafts.js';
import { removeUnusedPictures } from '../scanning/removeUnusedPictures.js';
import { endSession } from '../state/session.js';
import { deleteOrganisationWork, renameDeletedUser } from '../storage/forgetAccount.js';
import { syncNow } from './triggers.js';

/** Sends what is waiting, deletes the account on the server, and then forgets it on this phone. */
export async function deleteAccount(phone, confirmation) {
  const { user } = phone.account.getState();
  await syncNow(phone);
  const { scans, runs, media } = phone.status.getState().unsent;
  if (scans + runs + media > 0) throw new Error(strings.account.unsentBlocksDeletion);

  const { deletesOrganisation } = await requestDeletion(phone.api, confirmation);
  await endSession(phone);
  // A sync that met the revoked token first would have Sign-in blame the server.
  phone.status.setState({ sessionEnded: false });
  if (deletesOrganisation) await forgetOrganisation(phone, user.orgId);
  else await renameDeletedUser(phone.db, user);
}

async function forgetOrganisation(phone, orgId) {
  await deleteOrganisationWork(phone.db, orgId);
  await dropDraftsOfDeletedScans(phone);
  await removeUnusedPictures(phone);
}
