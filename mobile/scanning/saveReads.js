import { MAX_VALUE_LENGTH } from '@scanstead/core/limits.js';
import { isQuotaSpent, QUOTA_REFUSAL, scansUsed } from '@scanstead/core/quota.js';
import { formatCount, storableText } from '@scanstead/core/text.js';
import { correctedNow } from '../state/clock.js';
import { insertScans } from '../storage/scans.js';
import { workSaved } from '../sync/triggers.js';
import { asShownAlone, confirmScans, wantsConfirming } from './confirmScans.js';
import { decideOnPhone, identifyOnPhone, needsServer } from './decideOnPhone.js';

const TOO_LONG = {
  code: 'too_long',
  message: `This code is longer than ${formatCount(MAX_VALUE_LENGTH)} characters`,
};

/**
 * Turns the reads of one moment into saved, decided scans. Each is in SQLite before any request is
 * made, online or not.
 *
 * @param {object} capture `service`, `mode`, and optionally `place` (`{ lat, lng, accuracyM }`),
 *   `runId`, `input` and `note`
 * @param {Array<{ value, symbology, gs1, captureType }>} reads
 * @returns for each read, in order, `{ read, scan, canRetry }`, or `{ read, refusal }` if not saved
 */
export async function saveReads(phone, capture, reads) {
  const { organisation } = phone.account.getState();
  const scannedAt = correctedNow(phone);
  if (isQuotaSpent(organisation.plan, scansUsed(organisation, scannedAt))) {
    return reads.map((read) => ({ read, refusal: QUOTA_REFUSAL }));
  }

  phone.awaitingRetry.clear();
  const fitting = reads.filter(({ value }) => value.length <= MAX_VALUE_LENGTH);
  const scans = fitting.map((read) => newScan(phone, capture, read, scannedAt));
  const setting = { service: capture.service, timeZone: organisation.timeZone };
  const outcomes = scans.length > 0 ? await saveAndConfirm(phone, setting, scans) : [];
  return reads.map((read) => ({
    read,
    ...(outcomes[fitting.indexOf(read)] ?? { refusal: TOO_LONG }),
  }));
}

/** Asks the server again, under the same id, about an outcome that has `canRetry`. */
export async function retryScan(phone, service, { read, scan }) {
  const setting = { service, timeZone: phone.account.getState().organisation.timeZone };
  const [{ row }] = await identifyOnPhone(phone, service, [scan.value]);
  phone.unconfirmed.add(scan.id);
  phone.awaitingRetry.delete(scan.id);
  const [outcome] = await confirmInTurn(phone, setting, [{ scan, row }]);
  await workSaved(phone);
  return { read, ...outcome };
}

/** The operator has left a card with `canRetry`, so its refusal is what goes on record. */
export function giveUpRetry(phone) {
  phone.awaitingRetry.clear();
  return workSaved(phone);
}

async function saveAndConfirm(phone, setting, scans) {
  const { entries, confirms } = await phone.saveTurns(() => decideAndSave(phone, setting, scans));
  const outcomes = confirms
    ? await confirmInTurn(phone, setting, entries)
    : entries.map(({ scan }) => ({ scan }));
  await workSaved(phone);
  return outcomes;
}

async function decideAndSave(phone, setting, scans) {
  const { service } = setting;
  const decided = await decideOnPhone(phone, setting, scans);
  const entries = decided.map((entry) => ({ ...entry, scan: asShownAlone(service, entry) }));
  const confirms = phone.status.getState().connected
    ? decided.some((entry) => wantsConfirming(service, entry))
    : decided.some(({ scan }) => needsServer(service, scan));

  if (confirms) for (const { id } of scans) phone.unconfirmed.add(id);
  await insertScans(
    phone.db,
    entries.map(({ scan }) => scan),
  );
  return { entries, confirms };
}

function confirmInTurn(phone, setting, entries) {
  return phone.confirmTurns(async () => {
    try {
      const outcomes = await confirmScans(phone, setting, entries);
      for (const { scan, canRetry } of outcomes) if (canRetry) phone.awaitingRetry.add(scan.id);
      return outcomes;
    } finally {
      for (const { scan } of entries) phone.unconfirmed.delete(scan.id);
    }
  });
}

function newScan(phone, { service, mode, place, runId, input, note }, read, scannedAt) {
  const { user } = phone.account.getState();
  const { deviceId, station } = phone.preferences.getState();
  return {
    id: phone.device.newId(),
    orgId: user.orgId,
    serviceId: service.id,
    userId: user.id,
    username: user.username,
    value: storableText(read.value),
    symbology: read.symbology ?? 'unknown',
    gs1: read.gs1 ?? null,
    captureType: read.captureType,
    mode,
    scannedAt,
    deviceId,
    station,
    lat: place?.lat ?? null,
    lng: place?.lng ?? null,
    accuracyM: place?.accuracyM ?? null,
    runId: runId ?? null,
    input: input ?? {},
    note: note ?? '',
    offline: true,
    answers: [],
    answeredAt: null,
    recordedAnyway: false,
    voided: null,
  };
}
