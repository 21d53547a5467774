import { MAX_SCANS_PER_REQUEST } from '@scanstead/core/common/limits.js';
import { mayActFor } from '@scanstead/core/common/roles.js';
import { listPending, listPendingOfCodes } from '../storage/outbox.js';
import { sendScans, storeReply } from '../sync/postScans.js';

const ONE_REQUEST = { limit: MAX_SCANS_PER_REQUEST, skippedIds: [] };
const NO_REPLIES = { replies: [], storeReplies: async () => {} };

/**
 * Posts saved scans for the server to decide, unless `timeout` is 0.
 *
 * @returns `replies`, with the server's copy or `{ id, error }` for each scan, or empty if the server
 *   gave none; and `storeReplies()`, which saves those copies on the phone
 */
export async function askServer(phone, { service, mayExceedQuota }, scans, timeout) {
  const { user } = phone.account.getState();
  if (!user || timeout === 0) return NO_REPLIES;

  const codes = scans.map(({ code }) => code);
  const pending = await listPendingOfCodes(phone.db, service.id, codes);
  const revisions = new Map(pending.map(({ record, revision }) => [record.id, revision]));
  const live = scans.map((record) => ({
    record,
    revision: revisions.get(record.id),
    isLive: true,
  }));

  // Unsent scans that can change the verdict go first, in the same request: those of these codes,
  // such as an Undo, and near the quota all of them.
  const unsent = mayExceedQuota ? await listPending(phone.db, 'scans', user, ONE_REQUEST) : pending;
  const earlier = unsent.filter(({ record }) => !phone.heldScans.isUnconfirmed(record.id));
  const items = [...earlier, ...live];

  const maySendAll = pending.every(({ record }) => mayActFor(user, record.userId));
  if (!maySendAll || items.length > MAX_SCANS_PER_REQUEST) return NO_REPLIES;

  try {
    const reply = await sendScans(phone, items, { timeout });
    phone.status.setState({ reachable: true });
    return {
      replies: reply.scans.slice(earlier.length),
      storeReplies: () => storeReply(phone, items, reply),
    };
  } catch (error) {
    const { kind, code, message } = error;
    if (!kind) throw error;
    if (kind === 'refused') {
      return { ...NO_REPLIES, replies: scans.map(({ id }) => ({ id, error: { code, message } })) };
    }
    if (kind === 'unavailable') phone.status.setState({ reachable: false });
    return NO_REPLIES;
  }
}
