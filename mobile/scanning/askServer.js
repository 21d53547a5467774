import { MAX_SCANS_PER_REQUEST } from '@scanstead/core/common/limits.js';
import { mayActFor } from '@scanstead/core/common/roles.js';
import { listPending, listPendingOfCodes } from '../storage/outbox.js';
import { postScans } from '../sync/postScans.js';

const ONE_REQUEST = { limit: MAX_SCANS_PER_REQUEST, skippedIds: [] };

/**
 * Posts saved scans for the server to decide.
 *
 * @returns the stored scan or `{ id, error }` for each, or an empty list if the server gave no reply
 */
export async function askServer(phone, { service, mayExceedQuota }, scans, timeout) {
  const { user } = phone.account.getState();
  if (!user) return [];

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
  if (!maySendAll || items.length > MAX_SCANS_PER_REQUEST) return [];

  try {
    const replies = await postScans(phone, items, { timeout });
    phone.status.setState({ reachable: true });
    return replies.slice(earlier.length);
  } catch (error) {
    const { kind, code, message } = error;
    if (!kind) throw error;
    if (kind === 'refused') return scans.map(({ id }) => ({ id, error: { code, message } }));
    if (kind === 'unavailable') phone.status.setState({ reachable: false });
    return [];
  }
}
