import { countsAsUse } from '@scanstead/core/results.js';
import { inputOfRun, summariseRun } from '@scanstead/core/runLines.js';
import { correctedNow } from '../state/clock.js';
import { storageChanged } from '../state/storageChanged.js';
import { queueMedia } from '../storage/media.js';
import {
  countRunScans,
  deleteDraftRun,
  insertDraftRun,
  loadCountedScans,
  loadOpenRun,
  queueDraftRun,
  saveClosedRun,
} from '../storage/runs.js';
import { workSaved } from '../sync/triggers.js';
import { undoScan } from './changeScans.js';
import { saveReads } from './saveReads.js';

const REMOVED = 'Line removed on the phone';
const CORRECTED = 'Line corrected on the phone';
const NAMING_TYPES = ['text', 'choice', 'dropdown', 'secondaryScan'];

/** The signed-in user's open run of this service, or null. */
export function findOpenRun(phone, service) {
  return loadOpenRun(phone.db, phone.account.getState().user.id, service.id);
}

/**
 * Starts a run, named by the answers to its start questions. If one is open, that is the run. The
 * server hears of it with its first scan or its close, so until then it can be discarded.
 */
export async function startRun(phone, service, answers = []) {
  const run = await phone.saveTurns(async () => {
    const open = await findOpenRun(phone, service);
    return open ?? store(phone, newRun(phone, service, answers), insertDraftRun);
  });
  await storageChanged(phone);
  return run;
}

/** Forgets a run that was started by mistake. One that has a scan can only be closed. */
export async function discardRun(phone, run) {
  await deleteDraftRun(phone.db, run.id);
  await storageChanged(phone);
}

/** As `saveReads`, for scans that belong to this run. */
export async function saveInRun(phone, run, capture, reads) {
  await queueDraftRun(phone.db, run.id);
  const input = { ...inputOfRun(run), ...capture.input };
  return saveReads(phone, { ...capture, runId: run.id, input }, reads);
}

/** The run's `lines` and `total`, and whether it `hasScans` of any result. */
export async function contentsOfRun({ db }, service, run) {
  const scans = await loadCountedScans(db, run.id);
  const hasScans = scans.length > 0 || (await countRunScans(db, run.id)) > 0;
  return { ...summariseRun(service, scans), hasScans };
}

/** Voids the run's accepted scans of this code, at this `price` if one is given. */
export async function removeLine(phone, run, code, price) {
  const scans = await scansOfLine(phone, run, code, price);
  for (const { id } of scans) await undoScan(phone, id, REMOVED);
}

/**
 * Replaces a line by one scan with this `input`, and returns that scan's outcome. The line is voided
 * only once its replacement is accepted, so a refusal leaves it as it was.
 */
export async function correctLine(phone, { service, run, code, price }, input) {
  const replaced = await scansOfLine(phone, run, code, price);
  const capture = { service, mode: 'single', note: CORRECTED, input };
  const [outcome] = await saveInRun(phone, run, capture, [{ value: code, captureType: 'manual' }]);
  if (outcome.scan && countsAsUse(outcome.scan)) {
    for (const { id } of replaced) await undoScan(phone, id, CORRECTED);
  }
  return outcome;
}

/** Closes the run with the answers to its end questions. */
export async function closeRun(phone, run, answers = []) {
  // The server waits for `scanCount` scans, and one that is being confirmed may yet be deleted.
  await phone.saveTurns(() => {});
  const closed = await phone.confirmTurns(async () => {
    const ending = {
      answers: [...run.answers, ...answers],
      closedAt: correctedNow(phone),
      scanCount: await countRunScans(phone.db, run.id),
    };
    return store(phone, { ...run, ...ending }, saveClosedRun);
  });
  await workSaved(phone);
  return closed;
}

async function scansOfLine({ db }, run, code, price) {
  const scans = (await loadCountedScans(db, run.id)).filter((scan) => scan.code === code);
  return price === undefined
    ? scans
    : scans.filter(({ details }) => (details.price ?? null) === price);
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
  };
}

function nameOfRun({ questions }, answers) {
  const typeOf = ({ questionId }) => questions.find(({ id }) => id === questionId)?.type;
  const words = answers.filter((answer) => answer.value && NAMING_TYPES.includes(typeOf(answer)));
  return words.map(({ value }) => value).join(' · ');
}
