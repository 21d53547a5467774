import { dropDownloads, markOutdated } from './feeds.js';
import { rememberOrganisation, rememberServices } from './known.js';
import { countWaitingAuthors, storageChanged } from './storageChanged.js';
import { SIGNED_OUT } from './stores.js';

/** Takes the `{ token, user, organisation }` that any way of signing in ends with. */
export function startSession(phone, session) {
  // A sync of the last user's may still be running, and must never carry the new token.
  return phone.syncQueue(async () => {
    await dropDownloads(phone);
    await markOutdated(phone);
    await rememberOrganisation(phone, session.organisation);
    phone.backoff.reset();
    phone.accountIsOutdated = true;
    phone.status.setState({ sessionEnded: false, syncProblem: null, reachable: true });
    await phone.account.setState({ ...SIGNED_OUT, ...session });
    await storageChanged(phone);
    await countWaitingAuthors(phone);
  });
}

export async function signOut(phone) {
  const revoking = phone.api.post('/auth/logout');
  // Offline the token cannot be revoked, but it is gone from the phone all the same.
  await Promise.all([Promise.allSettled([revoking]), endSession(phone)]);
}

/** Forgets the account and its downloads. Unsent work stays until its author is back. */
export async function endSession(phone) {
  phone.heldScans.giveUpRetry();
  await phone.account.setState(SIGNED_OUT);
  await rememberServices(phone, []);
  await phone.preferences.setState({ kioskServiceId: null });
  await phone.syncQueue(() => dropDownloads(phone));
  await storageChanged(phone);
  await countWaitingAuthors(phone);
}
