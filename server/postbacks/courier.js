import { MINUTE_MS } from '@scanstead/core/days.js';
import { inTransaction } from '../db/pool.js';
import { findDelivery, markFailed, putOff, recordTry } from './queries.js';
import { schedulePostbacks } from './queueQueries.js';
import { sendPostback } from './send.js';

/** The waits before the five retries. They add up to 24 hours. */
const RETRY_MINUTES = [1, 9, 50, 300, 1080];
/** With this many calls under way, an organisation's further jobs are left in the queue. */
const BUSY_AT_CALLS = 4;
/** Workers that look at the same moment can overshoot that. Past this many, they put the job back. */
const MOST_CALLS = 8;

/**
 * The task that delivers postbacks, and the organisations whose jobs should be left for now, so that
 * a customer whose server hangs ties up only a few workers.
 */
export function createCourier(parts) {
  const underWay = new Set();

  function callsFor(orgId) {
    return [...underWay].filter((job) => job.orgId === orgId).length;
  }

  return {
    busyOrganisations() {
      const orgIds = new Set([...underWay].map(({ orgId }) => orgId));
      return [...orgIds].filter((orgId) => callsFor(orgId) >= BUSY_AT_CALLS);
    },

    async deliver(job) {
      if (callsFor(job.orgId) >= MOST_CALLS) return schedulePostbacks(parts.pool, [job]);
      underWay.add(job);
      try {
        await makeScheduledTry(parts, job);
      } finally {
        underWay.delete(job);
      }
    },
  };
}

async function makeScheduledTry(parts, { orgId, id }) {
  const { pool } = parts;
  const delivery = await findDelivery(pool, orgId, id);
  if (delivery?.state !== 'pending') return;
  if (!delivery.url) return markFailed(pool, id, 'The service no longer has a postback address.');

  const outcome = await sendPostback(parts, delivery);
  if (outcome.problem) await inTransaction(pool, (db) => retryOrGiveUp(db, delivery, outcome));
  else await recordTry(pool, id, outcome);
}

async function retryOrGiveUp(db, delivery, outcome) {
  await recordTry(db, delivery.id, outcome);
  const minutes = RETRY_MINUTES[delivery.scheduledTries];
  if (!minutes) return markFailed(db, delivery.id, outcome.problem);
  await putOff(db, delivery.id, minutes * MINUTE_MS);
  await schedulePostbacks(db, [delivery]);
}
