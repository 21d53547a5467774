import { countsAsUse } from '@scanstead/core/results.js';
import { correctedNow } from '../state/clock.js';
import { queueMedia } from '../storage/media.js';
import { countRunScans, loadOpenRun, loadRunScans, saveRun } from '../storage/runs.js';
import { workSaved } from '../sync/triggers.js';
import { undoScan } from './changeScans.js';
import { saveReads } from './saveReads.js';

const REMOVED = 'Line removed on the phone';
const CORRECTED = 'Line corrected on the phone';

/** The signed-in user's open run of this service, or null. */
export function findOpenRun(phone, service) {
  return loadOpenRun(phone.db, phone.account.getState().user.id, service.id);
}

/** Starts a run, named by the answers to its start questions. If one is open, that is the run. */
export async function startRun(phone, service, answers = []) {
  const run = await phone.saveTurns(async () => {
    const open = await findOpenRun(phone, service);
    return open ?? store(phone, newRun(phone, service, answers));
  });
  await workSaved(phone);
  return run;
}

/** What `saveReads` needs to put scans in this run. A verdict sees the run only through `input`. */
export function captureInRun(run, input) {
  const typed = run.answers.filter(({ mediaPath }) => !mediaPath);
  const answers = Object.fromEntries(typed.map(({ questionId, value }) => [questionId, value]));
  return { runId: run.id, input: { ...answers, ...input } };
}

export function scansOfRun(phone, run) {
  return loadRunScans(phone.db, run.id);
}

/** Voids the run's accepted scans of this code. */
export async function removeLine(phone, run, code, reason = REMOVED) {
  for (const { id } of await scansOfLine(phone, run, code)) await undoScan(phone, id, reason);
}

/**
 * Replaces a line by one scan with this `input`, and returns that scan's outcome. The line is voided
 * only once its replacement is accepted, so a refusal leaves it as it was.
 */
export async function correctLine(phone, { service, run, code }, input) {
  const replaced = await scansOfLine(phone, run, code);
  const capture = { service, mode: 'single', note: CORRECTED, ...captureInRun(run, input) };
  const [outcome] = await saveReads(phone, capture, [{ value: code, captureType: 'manual' }]);
  if (outcome.scan && countsAsUse(outcome.scan)) {
    for (const { id } of replaced) await undoScan(phone, id, CORRECTED);
  }
  return outcome;
}

/** Closes the run with the answers to its end questions. */
export async function closeRun(phone, run, answers = []) {
  // The server waits for `scanCount` scans, and one that is being confirmed may yet be deleted.
  await phone.saveTurns(() => {});
  const closed = await phone.confirmTurns(async () =>
    store(phone, {
      ...run,
      answers: [...run.answers, ...answers],
      closedAt: correctedNow(phone),
      scanCount: await countRunScans(phone.db, run.id),
    }),
  );
  await workSaved(phone);
  return closed;
}

async function scansOfLine(phone, run, code) {
  const scans = await scansOfRun(phone, run);
  return scans.filter((scan) => scan.code === code && countsAsUse(scan));
}

async function store({ db }, run) {
  await queueMedia(db, 'run', [run]);
  await saveRun(db, run);
  return run;
}

function newRun(phone, service, answers) {
  const { user } = phone.account.getState();
  const words = answers.filter(({ value, mediaPath }) => value && !mediaPath);
  return {
    id: phone.device.newId(),
    orgId: user.orgId,
    serviceId: service.id,
    userId: user.id,
    name: words.map(({ value }) => value).join(' · '),
    deviceId: phone.preferences.getState().deviceId,
    startedAt: correctedNow(phone),
    closedAt: null,
    answers,
    scanCount: 0,
  };
}
