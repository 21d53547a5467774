import {
  inputOfRun,
  keyOfLine,
  linesByLot,
  summariseRun,
} from '@scanstead/core/useCases/runLines.js';
import { isStillAccepted } from '@scanstead/core/verdict/results.js';
import { correctedNow } from '../state/clock.js';
import { storageChanged } from '../state/storageChanged.js';
import { queueMedia } from '../storage/media.js';
import {
  countRunScans,
  deleteDraftRun,
  insertDraftRun,
  loadAcceptedScans,
  loadOpenRun,
  queueDraftRun,
  saveClosedRun,
} from '../storage/runs.js';
import { workSaved } from '../sync/triggers.js';
import { voidScans } from './changeScans.js';
import { saveReads } from './saveReads.js';

const REMOVED = 'Line removed on the phone';
const CORRECTED = 'Line corrected on the phone';
const CANCELLED = 'Cancelled on the phone';
const NAMING_TYPES = ['text', 'choice', 'dropdown', 'secondaryScan'];

/** The signed-in user's open run of this service, or null. */
export function findOpenRun(phone, service) {
  return loadOpenRun(phone.db, phone.account.getState().user.id, service.id);
}

/**
 * Starts a run, named by the answers to its start questions. If one is open, that is the run. The
 * server hears of it with its first scan or its close.
 */
export async function startRun(phone, service, answers = []) {
  const run = await phone.saveQueue(async () => {
    const open = await findOpenRun(phone, service);
    return open ?? store(phone, newRun(phone, service, answers), insertDraftRun);
  });
  await storageChanged(phone);
  return run;
}

/** As `saveReads`, for scans that belong to this run. */
export async function saveInRun(phone, run, capture, reads) {
  await queueDraftRun(phone.db, run.id);
  const input = { ...inputOfRun(run), ...capture.input };
  return saveReads(phone, { ...capture, runId: run.id, input }, reads);
}

/** The run's `lines` and `total`. */
export async function contentsOfRun({ db }, service, run) {
  const scans = await loadAcceptedScans(db, run.id);
  return { lines: linesByLot(scans), total: summariseRun(service, scans).total };
}

/** Voids the scans of one of the run's lines. */
export async function removeLine(phone, run, line) {
  await voidScans(phone, await scansOfLine(phone, run, line), REMOVED);
}

/**
 * Replaces a line by one scan of this many `units`, at the line's price and of its lot, and returns
 * that scan's outcome. The line is voided only once its replacement is accepted, so a refusal leaves
 * it as it was. For an item that has no line yet, `line` needs only its `code`.
 */
export async function correctLine(phone, { service, run, line }, units) {
  const replaced = await scansOfLine(phone, run, line);
  const input = line.price ? { units, linePrice: line.price } : { units };
  const read = { value: line.code, gs1: line.lot, captureType: 'manual' };
  const capture = { service, mode: 'single', note: CORRECTED, input };
  const [outcome] = await saveInRun(phone, run, capture, [read]);
  if (outcome.scan && isStillAccepted(outcome.scan)) await voidScans(phone, replaced, CORRECTED);
  return outcome;
}

/** Closes the run with the answers to its end questions. */
export function closeRun(phone, run, answers = []) {
  return endRun(phone, { ...run, answers: [...run.answers, ...answers] });
}

/** Ends an open run so that it counts for nothing. One that the server never heard of is forgotten. */
export async function cancelRun(phone, run) {
  await scansSettled(phone);
  await deleteDraftRun(phone.db, run.id);
  const open = await findOpenRun(phone, { id: run.serviceId });
  if (open?.id !== run.id) return storageChanged(phone);

  await voidScans(phone, await loadAcceptedScans(phone.db, run.id), CANCELLED);
  await endRun(phone, { ...run, cancelled: { at: correctedNow(phone), reason: CANCELLED } });
}

async function endRun(phone, run) {
  // The server waits for `scanCount` scans, and one that is being confirmed may yet be deleted.
  await scansSettled(phone);
  const ending = {
    closedAt: correctedNow(phone),
    scanCount: await countRunScans(phone.db, run.id),
  };
  const ended = await store(phone, { ...run, ...ending }, saveClosedRun);
  await workSaved(phone);
  return ended;
}

/** Resolves when the scans that are being saved or confirmed have their verdicts. */
async function scansSettled({ saveQueue, confirmQueue }) {
  await saveQueue(() => {});
  await confirmQueue(() => {});
}

async function scansOfLine({ db }, run, line) {
  return (await loadAcceptedScans(db, run.id)).filter((scan) => keyOfLine(scan) === line.key);
}

async function store({ db }, run, save) {
  await queueMedia(db, 'run', [run]);
  await save(db, run);
  return run;
}

function newRun(phone, service, answers) {
  const { user } = phone.account.getState();
  return {
    id: phone.device.newId(),
    orgId: user.orgId,
    serviceId: service.id,
    userId: user.id,
    name: nameOfRun(service, answers),
    deviceId: phone.preferences.getState().deviceId,
    startedAt: correctedNow(phone),
    closedAt: null,
    answers,
    scanCount: 0,
    cancelled: null,
  };
}

function nameOfRun({ questions }, answers) {
  const typeOf = ({ questionId }) => questions.find(({ id }) => id === questionId)?.type;
  const words = answers.filter((answer) => answer.value && NAMING_TYPES.includes(typeOf(answer)));
  return words.map(({ value }) => value).join(' · ');
}
