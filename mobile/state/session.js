import { keepOnlyFeeds } from '../storage/feeds.js';
import { storageChanged } from './storageChanged.js';
import { SIGNED_OUT } from './stores.js';

/** Takes the `{ token, user, organisation }` that any way of signing in ends with. */
export function startSession(phone, session) {
  // A sync of the last user's may still be running, and must never carry the new token.
  return phone.syncTurns(async () => {
    await wipeDownloads(phone);
    phone.backoff.reset();
    phone.status.setState({ sessionEnded: false, syncProblem: null, reachable: true });
    await phone.account.setState({ ...SIGNED_OUT, ...session });
    await storageChanged(phone);
  });
}

export async function signOut(phone) {
  const revoking = phone.api.post('/auth/logout');
  // Offline the token cannot be revoked, but it is gone from the phone all the same.
  await Promise.all([Promise.allSettled([revoking]), endSession(phone)]);
}

/** Forgets the account and its downloaded lists. Unsent work stays until its author is back. */
export async function endSession(phone) {
  phone.awaitingRetry.clear();
  await phone.account.setState(SIGNED_OUT);
  await phone.preferences.setState({ kioskServiceId: null });
  await phone.syncTurns(() => wipeDownloads(phone));
  await storageChanged(phone);
}

async function wipeDownloads({ db, status }) {
  await keepOnlyFeeds(db, []);
  status.setState({ feeds: {} });
}
