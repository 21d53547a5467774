import { SERVICE_UNAVAILABLE } from '@scanstead/core/intake/refusals.js';
import { isAccepted } from '@scanstead/core/verdict/results.js';
import { reportError } from '../state/reportError.js';
import { deleteScans, findScans, reviseScans } from '../storage/scans.js';
import { syncNow } from '../sync/triggers.js';
import { saveOrKeep } from '../sync/unsavedReplies.js';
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
  const { replies, storeReplies } = await askServer(phone, context, scans, timeout);
  const taken = replies.filter(({ error }) => !error);
  const refusals = context.keepIfRefused ? [] : replies.filter(({ error }) => error);

  const outcomes = new Map();
  for (const scan of taken) outcomes.set(scan.id, { scan, canRetry: scan.unchecked });
  for (const { id, error } of refusals) outcomes.set(id, { refusal: error });
  const withoutReply = scans.filter(({ id }) => !outcomes.has(id));

  return phone.saveQueue(async () => {
    const decided = await decideAgain(phone, context, withoutReply);
    const waitsForServer = (scan) => needsServer(context.service, scan);
    for (const scan of decided) {
      outcomes.set(scan.id, { scan, canRetry: waitsForServer(scan) || scan.unchecked });
    }

    try {
      await storeReplies();
      await deleteRefused(phone, refusals);
      await reviseScans(phone.db, decided);
    } catch (error) {
      reportError(phone, error);
      return Promise.all(scans.map(({ id }) => outcomeWithoutStorage(phone, id, outcomes.get(id))));
    }
    for (const { id } of decided.filter(waitsForServer)) phone.heldScans.holdForRetry(id);
    return scans.map(({ id }) => outcomes.get(id));
  });
}

/**
 * Other scans and an online answer may have come in during the wait. Scans that are still
 * unconfirmed were read after these, so they do not count as earlier ones.
 */
async function decideAgain(phone, context, scans) {
  if (scans.length === 0) return [];
  const entries = await decideOnPhone(phone, context, scans, phone.heldScans.isUnconfirmed);
  return entries.map(({ scan }) => scan);
}

async function deleteRefused(phone, refusals) {
  const ids = refusals.map(({ id }) => id);
  await deleteScans(phone.db, ids);
  // The sync takes the service off this phone. The card does not wait for that.
  if (refusals.some(({ error }) => error.code === SERVICE_UNAVAILABLE.code)) syncNow(phone);
}

/**
 * For storage that has filled since the scan was saved. A restart would leave only the saved verdict,
 * so only that one lets anyone in. An outcome that turns someone away is shown, and stored later.
 */
async function outcomeWithoutStorage(phone, id, { scan, refusal }) {
  const { db } = phone;
  if (scan && isAccepted(scan)) return { scan: (await findScans(db, [id]))[0] };

  const save = () => (scan ? reviseScans(db, [scan]) : deleteScans(db, [id]));
  await saveOrKeep(phone, { ids: [id], scansTaken: 0, save });
  return { scan, refusal };
}
