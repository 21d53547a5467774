import { API_TIMEOUT_MS, LIVE_VERDICT_TIMEOUT_MS } from '@scanstead/core/limits.js';
import { wantsOnlineAnswer } from '@scanstead/core/methods.js';
import { QUOTA_REFUSAL } from '@scanstead/core/quota.js';
import { REASONS } from '@scanstead/core/results.js';
import { deleteScans, reviseScans } from '../storage/scans.js';
import { askOnline } from './askOnline.js';
import { askServer } from './askServer.js';
import { decideOnPhone, needsServer } from './decideOnPhone.js';

/** Whether the network could know better than the phone's own verdict. */
export function wantsConfirming(service, { scan, row }) {
  const lacksOnlineAnswer = wantsOnlineAnswer(service, row) && !scan.onlineAnswer;
  return lacksOnlineAnswer || service.duplicates !== 'allow' || lacksVerdict(service, scan);
}

function lacksVerdict(service, scan) {
  const listIsMissing = scan.reason === REASONS.listDownloading && !scan.onlineAnswer;
  return listIsMissing || needsServer(service, scan);
}

/** The scan as it is shown without the network's word, saying so if that word was wanted. */
export function asShownAlone(service, { scan, row }) {
  if (scan.reason || !wantsConfirming(service, { scan, row })) return scan;
  return { ...scan, reason: REASONS.validatedOffline };
}

/**
 * Gets the network's word on scans that are saved already, and stores what the operator will see.
 *
 * @returns an outcome for each entry, as `saveReads` describes
 */
export async function confirmScans(phone, setting, entries) {
  const { service } = setting;
  const answered = await withOnlineAnswers(phone, service, entries);
  const answers = await serverAnswers(phone, service, answered);

  const outcomes = new Map();
  const unconfirmed = [];
  for (const { scan } of answered) {
    const answer = answers.get(scan.id);
    if (answer && !answer.error) outcomes.set(scan.id, { scan: answer });
    else if (answer?.error.code === QUOTA_REFUSAL.code) {
      outcomes.set(scan.id, { refusal: answer.error });
    } else unconfirmed.push(scan);
  }

  await deleteScans(
    phone.db,
    [...outcomes.keys()].filter((id) => outcomes.get(id).refusal),
  );
  for (const scan of await fallBack(phone, setting, unconfirmed)) {
    outcomes.set(scan.id, { scan, canRetry: needsServer(service, scan) });
  }
  return entries.map(({ scan }) => outcomes.get(scan.id));
}

async function withOnlineAnswers(phone, service, entries) {
  const wanting = entries.filter(({ row }) => wantsOnlineAnswer(service, row));
  const answers = await askOnline(
    phone,
    service,
    wanting.map(({ scan }) => scan),
  );
  return entries.map(({ scan, row }) => ({
    scan: { ...scan, onlineAnswer: answers.get(scan.id) },
    row,
  }));
}

function serverAnswers(phone, service, entries) {
  const { reachable } = phone.status.getState();
  const scans = entries
    .filter(
      (entry) => needsServer(service, entry.scan) || (reachable && isForServer(service, entry)),
    )
    .map(({ scan }) => scan);
  if (scans.length === 0) return new Map();
  const onlyServerKnows = scans.some((scan) => lacksVerdict(service, scan));
  return askServer(
    phone,
    service,
    scans,
    onlyServerKnows ? API_TIMEOUT_MS : LIVE_VERDICT_TIMEOUT_MS,
  );
}

function isForServer(service, { scan, row }) {
  // After a hybrid miss the server may hold the row. If it did not just answer, it will not now.
  if (service.validation === 'hybrid' && !row) return Boolean(scan.onlineAnswer);
  return service.duplicates !== 'allow' || lacksVerdict(service, scan);
}

/** Decides again, because other scans and an online answer may have come in during the wait. */
function fallBack(phone, setting, scans) {
  if (scans.length === 0) return [];
  return phone.saveTurns(async () => {
    const entries = await decideOnPhone(
      phone,
      { ...setting, ignoredIds: phone.unconfirmed },
      scans,
    );
    const shown = entries.map((entry) => asShownAlone(setting.service, entry));
    // A scan that may be asked again stays as first saved, which is what the server's answer replaces.
    await reviseScans(
      phone.db,
      shown.filter((scan) => !needsServer(setting.service, scan)),
    );
    return shown;
  });
}
