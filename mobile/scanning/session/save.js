import { findUseCase } from '@scanstead/core/useCases/index.js';
import { inputsOf } from '@scanstead/core/useCases/inputs.js';
import { strings } from '../../locales/index.js';
import { reportError } from '../../state/reportError.js';
import { identifyOnPhone, isDatabaseComplete } from '../decideOnPhone.js';
import { findOpenRun, saveInRun } from '../runs.js';
import { saveReads } from '../saveReads.js';
import { showNotSaved, showOutcomes, whileChecking } from './card.js';
import { resetInputs } from './inputs.js';
import { modeOf } from './selectors.js';

const { problems } = strings.scan;

/**
 * Saves reads with these `inputs`, and shows their outcomes. A read that needs a number typed first,
 * such as its shelf price, waits for it in the sheet `afterRead`.
 */
export function saveAndShow(session, reads, inputs) {
  resetInputs(session);
  return trySaving(session, reads, async () => {
    const readyReads = await askForNumbers(session, reads, inputs);
    await save(session, readyReads, inputs);
  });
}

/** Saves the first waiting read with the number typed for it. With none, that read is dropped. */
export async function finishWaitingRead(session, number) {
  const { sheet } = session.store.getState();
  const [{ read, inputs }, ...waiting] = sheet.waiting;
  session.store.setState({ sheet: waiting.length > 0 ? { ...sheet, waiting } : null });
  if (!number) return;
  const withNumber = { ...inputs, [sheet.input.name]: number };
  await trySaving(session, [read], () => save(session, [read], withNumber));
}

function trySaving(session, reads, work) {
  session.store.setState({ outcome: null, problem: null, repeatedRead: null });
  return whileChecking(session, async () => {
    try {
      await work();
    } catch (error) {
      reportError(session.phone, error);
      showNotSaved(session, problems.save);
      // Let the operator scan it again at once. Not so the camera, which would try in every frame.
      const notFromCamera = reads.filter(({ captureType }) => captureType !== 'camera');
      for (const { value } of notFromCamera) session.recentCodes.forget(value);
    }
  });
}

async function save(session, reads, inputs) {
  if (reads.length === 0) return;
  const { phone, store } = session;
  const state = store.getState();
  const { service, place, progressInputs } = state;
  const capture = { service, mode: modeOf(state), place, input: { ...progressInputs, ...inputs } };

  if (!findUseCase(service)?.run) {
    showOutcomes(session, await saveReads(phone, capture, reads));
    return;
  }
  // The run on screen may have been closed a moment ago.
  const run = await findOpenRun(phone, service);
  if (run) showOutcomes(session, await saveInRun(phone, run, capture, reads));
  else showNotSaved(session, problems.notReady);
}

/** Opens the sheet for the reads that need a number, and returns the rest. An invalid one needs none. */
async function askForNumbers({ phone, store }, reads, inputs) {
  const { service } = store.getState();
  const input = inputsOf(service).find(({ afterRead }) => afterRead);
  if (!input) return reads;

  const identities = await identifyOnPhone(phone, service, reads);
  const refused = [];
  for (const [index, read] of reads.entries()) {
    const { row } = identities[index];
    const isRefused = row ? row.status === 'invalid' : isDatabaseComplete(phone, service);
    if (isRefused) refused.push(read);
    else addWaitingRead(store, input, { read, inputs, name: row?.response || read.value });
  }
  return refused;
}

function addWaitingRead(store, input, waitingRead) {
  const earlier = store.getState().sheet?.waiting ?? [];
  store.setState({ sheet: { kind: 'afterRead', input, waiting: [...earlier, waitingRead] } });
}
