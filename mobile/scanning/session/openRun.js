import { findUseCase } from '@scanstead/core/useCases/index.js';
import { reportError } from '../../state/reportError.js';
import { cancelRun, closeRun, contentsOfRun, findOpenRun } from '../runs.js';
import { resetInputs } from './inputs.js';
import { hasVisitorRuns } from './selectors.js';

/** Keeps the state's `run` as storage has it. Returns the function that stops that. */
export function watchOpenRun(session) {
  const { phone, store } = session;
  // Whoever started a run before the kiosk reopened has left.
  const endingOldRun = store.getState().isReopenedKiosk ? endAbandonedRun(session) : null;

  async function load() {
    await endingOldRun;
    await loadOpenRun(session).catch((error) => reportError(phone, error));
  }

  load();
  return phone.status.subscribe((status, before) => {
    if (status.storageVersion !== before.storageVersion) load();
  });
}

async function loadOpenRun(session) {
  const { phone, store } = session;
  const { service } = store.getState();
  if (!findUseCase(service)?.run || !phone.account.getState().user) return;
  const run = await findOpenRun(phone, service);
  if (run?.id !== store.getState().run?.id) {
    // One customer's typed quantity must not reach the next, nor their last item count as a repeat.
    resetInputs(session);
    session.recentCodes.forgetAll();
  }
  store.setState({ run });
}

/**
 * Cancels the run of a kiosk's visitor who walked away. A run that `closesWhenLeft` is closed
 * instead: whoever borrowed a drill still has it.
 */
export async function endAbandonedRun({ phone, store }) {
  const { service } = store.getState();
  if (!hasVisitorRuns({ service })) return;
  try {
    const run = await findOpenRun(phone, service);
    if (!run) return;
    const { lines } = await contentsOfRun(phone, service, run);
    const stillCounts = findUseCase(service).run.closesWhenLeft && lines.length > 0;
    await (stillCounts ? closeRun(phone, run) : cancelRun(phone, run));
    store.setState({ run: null });
  } catch (error) {
    reportError(phone, error);
  }
}
