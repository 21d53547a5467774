import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import pLimit from 'p-limit';

const PATTERN_THREAD = new URL('./patternThread.js', import.meta.url);
const MOST_THREADS = 3;

const whenThreadIsFree = pLimit(MOST_THREADS);
const idleThreads = [];
const queuesByOrganisation = new Map();

/** Calls a function of patternThread.js. An organisation gets one thread at a time, so others find one. */
export function runOnThread(orgId, name, given) {
  if (!queuesByOrganisation.has(orgId)) queuesByOrganisation.set(orgId, pLimit(1));
  const inTurn = queuesByOrganisation.get(orgId);
  return inTurn(() => whenThreadIsFree(() => askThread({ name, given })));
}

/** An error ends the thread, which is then not used again. */
async function askThread(task) {
  const thread = idleThreads.pop() ?? new Worker(PATTERN_THREAD);
  thread.postMessage(task);
  const [result] = await once(thread, 'message');
  thread.unref();
  idleThreads.push(thread);
  return result;
}
