import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import { createFairQueue } from './fairQueue.js';

const PATTERN_THREAD = new URL('./patternThread.js', import.meta.url);

const threadQueue = createFairQueue({ inAll: 3, perOrganisation: 1 });
const idleThreads = [];

/** Calls the function of this name in patternThread.js, with the `given` arguments. */
export function runOnThread(orgId, name, given) {
  return threadQueue(orgId, () => askThread({ name, given }));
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
