import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import { stepsOf } from '@scanstead/core/common/patterns.js';
import { takeInScans } from '@scanstead/core/intake/takeInScans.js';
import pLimit from 'p-limit';

const DECIDING_THREAD = new URL('./decidingThread.js', import.meta.url);
/** About 20 ms at worst. The largest mask on the longest value takes ten times as many. */
const MOST_STEPS_ON_MAIN_THREAD = 500_000;

const oneAtATime = pLimit(1);
let thread = null;

/** Core's `takeInScans`, on a second thread if its patterns could keep others' live scans waiting. */
export function takeInWithoutStalling(incomingScans, known, organisation) {
  const steps = incomingScans.reduce((sum, incoming) => sum + stepsToMatch(incoming), 0);
  if (steps <= MOST_STEPS_ON_MAIN_THREAD) return takeInScans(incomingScans, known, organisation);
  return oneAtATime(() => askThread([incomingScans, known, organisation]));
}

function stepsToMatch({ service, upload }) {
  const conditions = service.checks.flatMap(({ when }) => when);
  const patterns = conditions
    .filter(({ op }) => op === 'matches')
    .map(({ value }) => String(value));
  if (service.validation === 'mask') patterns.push(service.maskPattern);
  return patterns.reduce((sum, pattern) => sum + stepsOf(pattern) * upload.value.length, 0);
}

async function askThread(given) {
  thread ??= startThread();
  thread.postMessage(given);
  const [decided] = await once(thread, 'message');
  return decided;
}

/** An error ends the thread, so the next scans start another. */
function startThread() {
  const started = new Worker(DECIDING_THREAD).once('error', () => (thread = null));
  started.unref();
  return started;
}
