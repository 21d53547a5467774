import { MAX_SCANS_PER_REQUEST } from '@scanstead/core/common/limits.js';
import { isAdmin } from '@scanstead/core/common/roles.js';
import { accountSchema } from '@scanstead/core/schemas/auth.js';
import { storageChanged } from '../state/storageChanged.js';
import { listPending, markFailed } from '../storage/outbox.js';
import { BATCHES_PER_ROUND, intoLanes } from './batches.js';
import { sendRuns, storeRunsReply } from './postRuns.js';
import { sendScans, storeReply } from './postScans.js';
import { listSentButUnsaved, retryUnsavedReplies, saveOrKeep } from './unsavedReplies.js';

/** `name` is that of the queue's table, and of the list of answers in the server's reply. */
const SCANS = { name: 'scans', send: sendScans, store: storeReply };
const RUNS = { name: 'runs', send: sendRuns, store: storeRunsReply };

/** Uploads the user's pending scans, oldest first, and then their runs. */
export async function pushWork(phone, user) {
  await retryUnsavedReplies(phone);
  await pushQueue(phone, user, SCANS);
  await pushQueue(phone, user, RUNS);
}

async function pushQueue(phone, user, queue) {
  while (phone.status.getState().unsent[queue.name] > 0) {
    const items = await nextItems(phone, user, queue);
    if (items.length === 0 || !(await maySend(phone, user, items))) return;

    const uploads = intoLanes(items).map(async (batches) => {
      for (const batch of batches) await pushBatch(phone, queue, batch);
    });
    // One lane's failure ends the sync only when the others have ended too.
    await Promise.allSettled(uploads);
    await Promise.all(uploads);
  }
}

async function pushBatch(phone, queue, batch) {
  const { reply, answers } = await sendBatch(phone, queue, batch);
  const refusals = batch
    .map(({ record, revision }, index) => ({ id: record.id, revision, ...answers[index].error }))
    .filter(({ message }) => message);

  await saveOrKeep(phone, {
    ids: batch.map(({ record }) => record.id),
    scansTaken: queue === SCANS ? batch.length - refusals.length : 0,
    async save() {
      if (reply) await queue.store(phone, batch, reply);
      await markFailed(phone.db, queue.name, refusals);
      await storageChanged(phone);
    },
  });
}

/** A request that is refused as a whole has no `reply`, and counts as a refusal of each item. */
async function sendBatch(phone, queue, batch) {
  try {
    const reply = await queue.send(phone, batch);
    return { reply, answers: reply[queue.name] };
  } catch (error) {
    if (error.kind !== 'refused') throw error;
    return { answers: batch.map(() => ({ error: { message: error.message } })) };
  }
}

async function nextItems(phone, user, queue) {
  const limit = Math.ceil(BATCHES_PER_ROUND * MAX_SCANS_PER_REQUEST * phone.pace);
  const skippedIds = [...phone.heldScans.ids(), ...listSentButUnsaved(phone)];
  const pending = await listPending(phone.db, queue.name, user, { limit, skippedIds });
  // A scan may have been saved, and held, while that was read.
  const heldIds = phone.heldScans.ids();
  return pending.filter(({ record }) => !heldIds.includes(record.id));
}

/** An admin demoted since the last sync would have colleagues' work stored as their own. */
async function maySend({ api }, user, items) {
  if (items.every(({ record }) => record.userId === user.id)) return true;
  return isAdmin((await api.get('/account', { schema: accountSchema })).user);
}
