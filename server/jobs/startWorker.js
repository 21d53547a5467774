import { SECOND_MS } from '@scanstead/core/days.js';
import { Logger, run } from 'graphile-worker';
import { createPool } from '../db/pool.js';
import { MAIL_ORDER_TASK, mailOrder } from '../plans/orderPlan.js';
import { createCourier } from '../postbacks/courier.js';
import { DELIVERY_TASK } from '../postbacks/queueQueries.js';
import { unlockJobsHeldFor } from './queries.js';

/** Jobs spend their time waiting for other servers, so many can share a few connections. */
const JOBS_AT_ONCE = 100;
const CONNECTIONS = 4;
/** A new job starts at once. Polling only finds those that were put off. */
const POLL_MS = 10 * SECOND_MS;
/** Three times as long as a postback may take. */
const ABANDONED_AFTER_MS = 30 * SECOND_MS;

/**
 * Runs background jobs on connections of their own, so that they never keep a scan waiting.
 * Resolves to a function that stops once the jobs in hand are done.
 */
export async function startWorker(serverParts, log) {
  const pool = createPool(serverParts.config.DATABASE_URL, { max: CONNECTIONS });
  const parts = { ...serverParts, pool };
  const courier = createCourier(parts);

  const runner = await run({
    pgPool: pool,
    concurrency: JOBS_AT_ONCE,
    pollInterval: POLL_MS,
    noHandleSignals: true,
    logger: errorsOnly(log),
    parsedCronItems: [],
    forbiddenFlags: courier.busyOrganisations,
    taskList: {
      [DELIVERY_TASK]: courier.deliver,
      [MAIL_ORDER_TASK]: (order) => mailOrder(parts, order),
    },
    // Only when batched are these writes tried again after a lost connection.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
  });

  const rescue = setInterval(() => {
    unlockJobsHeldFor(pool, ABANDONED_AFTER_MS).catch((err) => {
      log.warn({ err }, 'could not look for abandoned jobs');
    });
  }, POLL_MS);

  return async function stop() {
    clearInterval(rescue);
    await runner.stop();
    await pool.end();
  };
}

function errorsOnly(log) {
  return new Logger(() => (level, message) => {
    if (level === 'error') log.error(message);
  });
}
