import { MINUTE_MS } from '@scanstead/core/common/days.js';
import pLimit from 'p-limit';
import { inTransaction } from '../db/pool.js';
import { findDelivery, markFailed, putOff, recordTry } from './queries.js';
import { claimDuePostbacks, releaseClaim } from './queueQueries.js';
import { sendPostback } from './send.js';

/** The waits before the five retries. They add up to 24 hours. */
const RETRY_MINUTES = [1, 9, 50, 300, 1080];
const MAX_CALLS_AT_ONCE = 400;

/** `sendDue()` starts the postbacks that are due. `stop()` waits for those under way. */
export function createScheduledSender(parts, onError) {
  const underWay = new Set();
  const oneAtATime = pLimit(1);
  let isStopping = false;

  async function claimAndStart() {
    if (isStopping) return;
    for (const postback of await claimDuePostbacks(parts.pool, MAX_CALLS_AT_ONCE - underWay.size)) {
      const sending = makeScheduledTry(parts, postback).catch(onError);
      underWay.add(sending);
      sending.then(() => finish(sending));
    }
  }

  /** A finished call makes room for its organisation's next. */
  function finish(sending) {
    underWay.delete(sending);
    if (oneAtATime.pendingCount === 0) oneAtATime(claimAndStart).catch(onError);
  }

  return {
    sendDue: () => oneAtATime(claimAndStart),
    stop() {
      isStopping = true;
      return oneAtATime(() => Promise.all(underWay));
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

async function retryOrGiveUp(db, { id, scheduledTries }, outcome) {
  await recordTry(db, id, outcome);
  await releaseClaim(db, id);
  const minutes = RETRY_MINUTES[scheduledTries];
  if (minutes) await putOff(db, id, minutes * MINUTE_MS);
  else await markFailed(db, id, outcome.problem);
}
