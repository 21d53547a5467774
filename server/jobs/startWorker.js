import { HOUR_MS, SECOND_MS } from '@scanstead/core/common/days.js';
import { mailDueOrders } from '../plans/mailOrders.js';
import { deleteOldPostbacks } from '../postbacks/queueQueries.js';
import { createScheduledSender } from '../postbacks/sendScheduled.js';
import { repeat } from './repeat.js';

const POSTBACK_PAUSE_MS = SECOND_MS / 4;

/**
 * Starts the background jobs. Their queues are tables, so any number of servers can share them.
 * `stop()` resolves once the work in hand is done.
 */
export function startWorker(parts, log) {
  const onError = (err) => log.error({ err }, 'background job failed');
  const sender = createScheduledSender(parts, onError);
  const postbacks = repeat(sender.sendDue, POSTBACK_PAUSE_MS, onError);
  const jobs = [postbacks, repeat(() => deleteOldPostbacks(parts.pool), HOUR_MS, onError)];
  if (parts.config.ORDERS_EMAIL) jobs.push(repeat(() => mailDueOrders(parts), SECOND_MS, onError));

  return {
    isWorking: () => !postbacks.lastRunFailed(),
    async stop() {
      await Promise.all([sender.stop(), ...jobs.map((job) => job.stop())]);
    },
  };
}
