import { countUnsent, listWaitingAuthors } from '../storage/outbox.js';
import { NOTHING_UNSENT } from './stores.js';

/** Call after any write to the phone's own work. It tells the screens and counts what is unsent. */
export async function storageChanged({ db, account, status }) {
  const { user } = account.getState();
  const unsent = user ? await countUnsent(db, user) : NOTHING_UNSENT;
  status.setState(({ storageVersion }) => ({ unsent, storageVersion: storageVersion + 1 }));
}

export async function countWaitingAuthors({ db, account, status }) {
  status.setState({ waitingAuthors: await listWaitingAuthors(db, account.getState().user) });
}
