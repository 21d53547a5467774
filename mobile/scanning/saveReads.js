import { MAX_VALUE_LENGTH } from '@scanstead/core/common/limits.js';
import { formatCount } from '@scanstead/core/common/text.js';
import { QUOTA_REFUSAL } from '@scanstead/core/intake/quota.js';
import { timeOfScan } from '../state/clock.js';
import { findScans, insertScans, reviseScans } from '../storage/scans.js';
import { workSaved } from '../sync/triggers.js';
import { confirmScans } from './confirmScans.js';
import { decideOnPhone } from './decideOnPhone.js';
import { newScan } from './newScan.js';
import { mayExceedQuota, scansLeftNow } from './quota.js';

/**
 * What became of one read, and so what its card shows. It has either `scan` or `refusal`.
 *
 * @typedef {object} Outcome
 * @property {import('./types.js').Read} read as it was handed in
 * @property {object} [scan] the saved scan, with its verdict
 * @property {boolean} [canRetry] whether `retryScan` may get an answer that the network did not give
 * @property {{ code: string, message: string }} [refusal] why nothing was saved
 */

const TOO_LONG = {
  code: 'too_long',
  message: `This code is longer than ${formatCount(MAX_VALUE_LENGTH)} characters`,
};

/**
 * Turns the reads of one moment into saved, decided scans. Each is in SQLite, with the phone's own
 * verdict, before any request is made. The network is then asked wherever it may know better.
 *
 * @param {import('../state/openPhone.js').Phone} phone
 * @param {object} capture what the reads share: `service`, `mode`, and optionally `runId`, `input`,
 *   `note` and `place` (`{ lat, lng, accuracyM }`)
 * @param {import('./types.js').Read[]} reads
 * @returns {Promise<Outcome[]>} in the order of `reads`
 */
export async function saveReads(phone, capture, reads) {
  if (scansLeftNow(phone) <= 0) return reads.map((read) => ({ read, refusal: QUOTA_REFUSAL }));

  phone.heldScans.giveUpRetry();
  const shortEnough = reads.filter(({ value }) => value.length <= MAX_VALUE_LENGTH);
  const outcomes = shortEnough.length > 0 ? await saveAndConfirm(phone, capture, shortEnough) : [];
  return reads.map((read) => ({
    read,
    ...(outcomes[shortEnough.indexOf(read)] ?? { refusal: TOO_LONG }),
  }));
}

async function saveAndConfirm(phone, capture, reads) {
  const time = await timeOfScan(phone);
  const scans = reads.map((read) => newScan(phone, capture, read, time));
  const { context, entries } = await phone.saveQueue(() =>
    decideAndSave(phone, capture.service, scans, insertScans),
  );
  const outcomes = await confirmScans(phone, context, entries);
  await workSaved(phone);
  return outcomes;
}

async function decideAndSave(phone, service, scans, save) {
  const { timeZone } = phone.account.getState().organisation;
  const context = { service, timeZone, mayExceedQuota: await mayExceedQuota(phone, scans.length) };
  const entries = await decideOnPhone(phone, context, scans);
  if (entries.some(({ asksNetwork }) => asksNetwork)) {
    for (const { id } of scans) phone.heldScans.holdUntilConfirmed(id);
  }
  const decided = entries.map(({ scan }) => scan);
  await save(phone.db, decided);
  return { context, entries };
}

/**
 * Asks again, under the same id, about an outcome that has `canRetry`.
 *
 * @returns {Promise<Outcome>}
 */
export async function retryScan(phone, service, { read, scan }) {
  try {
    const { context, entries } = await phone.saveQueue(async () =>
      decideAndSave(phone, service, await findScans(phone.db, [scan.id]), reviseScans),
    );
    // An unchecked scan may have let someone in, so no refusal can take it back.
    const [outcome] = await confirmScans(
      phone,
      { ...context, keepIfRefused: scan.unchecked },
      entries,
    );
    return { read, ...outcome };
  } finally {
    phone.heldScans.endConfirming(scan.id);
    await workSaved(phone);
  }
}

/** Call when a card is closed. A scan that still waited for Retry goes on record as refused. */
export async function giveUpRetry(phone) {
  if (phone.heldScans.giveUpRetry()) await workSaved(phone);
}
