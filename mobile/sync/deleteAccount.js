import { requestDeletion } from '@scanstead/client/account/requestDeletion.js';
import { strings } from '../locales/index.js';
import { endSession } from '../state/session.js';
import { renameDeletedUser } from '../storage/forgetAccount.js';
import { forgetOrganisation } from './deletedOrganisations.js';
import { syncNow } from './triggers.js';

/** Sends what is waiting, deletes the account on the server, and then forgets it on this phone. */
export async function deleteAccount(phone, confirmation) {
  const { user } = phone.account.getState();
  await syncNow(phone);
  const { scans, runs, media } = phone.status.getState().unsent;
  if (scans + runs + media > 0) throw new Error(strings.account.unsentBlocksDeletion);

  const { deletesOrganisation } = await requestDeletion(phone.api, confirmation);
  await endSession(phone);
  // A sync may have met the revoked token first. Sign-in must not say that the server ended the session.
  phone.status.setState({ sessionEnded: false });
  if (deletesOrganisation) await forgetOrganisation(phone, user.orgId);
  else await renameDeletedUser(phone.db, user);
}
