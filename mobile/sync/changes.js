import { SECOND_MS } from '@scanstead/core/common/days.js';
import { API_TIMEOUT_MS } from '@scanstead/core/common/limits.js';
import { changesSchema } from '@scanstead/core/schemas/changes.js';
import { markOutdated, saveFeed } from '../state/feeds.js';
import {
  doubtAllSentWork,
  doubtReceipts,
  dropReceiptsUpTo,
  findLastReceipt,
} from '../storage/receipts.js';

/** The cursor outlasts a sign-out, so that a restore in the meantime is still noticed. */
const FEED_ID = 'changes';

export function changesCursor({ status }) {
  return status.getState().feeds[FEED_ID]?.cursor;
}

/** Asks what has changed. The server waits up to `wait` seconds for a change before it replies. */
export async function askForChanges(phone, { wait = 0, signal } = {}) {
  const lastReceipt = await findLastReceipt(phone.db);
  const params = {
    deviceId: phone.preferences.getState().deviceId,
    serviceId: phone.status.getState().openServiceId,
    cursor: changesCursor(phone),
    wait,
  };
  const timeout = wait * SECOND_MS + API_TIMEOUT_MS;
  const changes = await phone.api.get('/changes', {
    params,
    timeout,
    signal,
    schema: changesSchema,
  });
  return { ...changes, askedWith: params.cursor, lastReceipt };
}

/** Notes what the next sync has to fetch, and only then moves the cursor on. Call it in `syncQueue`. */
export async function noteChanges(phone, changes) {
  const { user } = phone.account.getState();
  // A full sync may have moved the cursor on while this request waited.
  if (!user || changes.askedWith !== changesCursor(phone)) return;

  const { fromStart, restarted, ownScans, serviceIds, databaseIds } = changes;
  if (changes.account || fromStart || restarted) phone.accountIsOutdated = true;

  if (fromStart) await markOutdated(phone);
  else await markOutdated(phone, [...serviceIds, ...databaseIds, ...(ownScans ? [user.id] : [])]);

  // Replies that storage could not take left no receipts, so those batches simply go again.
  if (fromStart || restarted) phone.unsavedReplies = [];
  if (fromStart) await doubtAllSentWork(phone.db);
  else if (restarted) await doubtReceipts(phone.db);

  await saveFeed(phone, FEED_ID, { cursor: changes.cursor, isPermanent: true });
  // Last, so that wherever the app is killed, either the cursor or a receipt can show a loss.
  await dropReceiptsUpTo(phone.db, changes.lastReceipt);
}
