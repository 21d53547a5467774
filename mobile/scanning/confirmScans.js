import { SERVICE_UNAVAILABLE } from '@scanstead/core/intake/refusals.js';
import { deleteScans, reviseScans } from '../storage/scans.js';
import { syncNow } from '../sync/triggers.js';
import { askOnline } from './askOnline.js';
import { askServer } from './askServer.js';
import { decideOnPhone, waitsNow } from './decideOnPhone.js';
import { needsServer } from './networkWaits.js';

/**
 * Asks the network about saved scans where it may know better, and stores what the operator will see.
 *
 * @param {object} context that of `decideOnPhone`. A scan that the server refuses to store is deleted,
 *   unless `keepIfRefused` is set.
 * @param {object[]} entries from `decideOnPhone`
 * @returns an Outcome for each entry, without its `read`
 */
export async function confirmScans(phone, context, entries) {
  if (!entries.some(({ asksNetwork }) => asksNetwork)) return entries.map(({ scan }) => ({ scan }));

  // Online checks start at once, so those of a burst of reads wait side by side and not in turn.
  const checking = askOnline(phone, context, entries);
  return phone.confirmQueue(async () => {
    try {
      return await confirmWithServer(phone, context, await checking);
    } finally {
      for (const { scan } of entries) phone.heldScans.endConfirming(scan.id);
    }
  });
}

async function confirmWithServer(phone, context, entries) {
  const scans = entries.map(({ scan }) => scan);
  const timeout = Math.max(...entries.map((entry) => waitsNow(phone, context, entry).serverMs));
  const replies = timeout > 0 ? await askServer(phone, context, scans, timeout) : [];

  const outcomes = new Map();
  for (const scan of replies.filter(({ error }) => !error)) {
    outcomes.set(scan.id, { scan, canRetry: scan.unchecked });
  }

  const refusals = context.keepIfRefused ? [] : replies.filter(({ error }) => error);
  for (const { id, error } of refusals) outcomes.set(id, { refusal: error });
  await deleteRefused(phone, refusals);

  const withoutReply = scans.filter(({ id }) => !outcomes.has(id));
  for (const scan of await fallBackToPhone(phone, context, withoutReply)) {
    const waitsForServer = needsServer(context.service, scan);
    if (waitsForServer) phone.heldScans.holdForRetry(scan.id);
    outcomes.set(scan.id, { scan, canRetry: waitsForServer || scan.unchecked });
  }
  return scans.map(({ id }) => outcomes.get(id));
}

async function deleteRefused(phone, refusals) {
  const ids = refusals.map(({ id }) => id);
  await deleteScans(phone.db, ids);
  // The sync takes the service off this phone. The card does not wait for that.
  if (refusals.some(({ error }) => error.code === SERVICE_UNAVAILABLE.code)) syncNow(phone);
}

/**
 * Decides again, because other scans and an online answer may have come in during the wait. Scans
 * that are still unconfirmed were read after these, so they do not count as earlier ones.
 */
async function fallBackToPhone(phone, context, scans) {
  if (scans.length === 0) return [];
  return phone.saveQueue(async () => {
    const entries = await decideOnPhone(phone, context, scans, phone.heldScans.isUnconfirmed);
    const decided = entries.map(({ scan }) => scan);
    await reviseScans(phone.db, decided);
    return decided;
  });
}
