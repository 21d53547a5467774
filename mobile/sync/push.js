import { MAX_SCANS_PER_REQUEST } from '@scanstead/core/limits.js';
import { isAdmin } from '@scanstead/core/roles.js';
import { accountSchema } from '@scanstead/core/schemas/auth.js';
import { runsReplySchema } from '@scanstead/core/schemas/run.js';
import { correctedNow } from '../state/clock.js';
import { storageChanged } from '../state/storageChanged.js';
import { listPending, markFailed } from '../storage/outbox.js';
import { acknowledgeRuns } from '../storage/runs.js';
import { BATCHES_PER_ROUND, intoLanes } from './batches.js';
import { postScans } from './postScans.js';

/** Uploads the user's pending scans, oldest first, and then their runs. */
export async function pushWork(phone, user) {
  await pushQueue(phone, user, 'scans', postScans);
  await pushQueue(phone, user, 'runs', postRuns);
}

async function pushQueue(phone, user, table, post) {
  while (phone.status.getState().unsent[table] > 0) {
    const items = await nextItems(phone, user, table);
    if (items.length === 0 || !(await maySend(phone, user, items))) return;

    const uploads = intoLanes(items).map(async (batches) => {
      for (const batch of batches) await pushBatch(phone, table, post, batch);
    });
    // One lane's failure ends the sync only when the others have ended too.
    await Promise.allSettled(uploads);
    await Promise.all(uploads);
  }
}

async function pushBatch(phone, table, post, batch) {
  const answers = await post(phone, batch).catch((error) => refuseAll(batch, error));
  const refusals = batch
    .map(({ record, revision }, index) => ({ id: record.id, revision, ...answers[index].error }))
    .filter(({ message }) => message);
  await markFailed(phone.db, table, refusals);
  await storageChanged(phone);
}

async function nextItems(phone, user, table) {
  // Scans that are confirmed while this reads are skipped too: what was read of them is out of date.
  const skipped = heldIds(phone);
  const limit = Math.ceil(BATCHES_PER_ROUND * MAX_SCANS_PER_REQUEST * phone.pace);
  const pending = await listPending(phone.db, table, user, limit);
  skipped.push(...heldIds(phone));
  return pending.filter(({ record }) => !skipped.includes(record.id));
}

/** An admin demoted since the last sync would have colleagues' work stored as their own. */
async function maySend({ api }, user, batch) {
  if (batch.every(({ record }) => record.userId === user.id)) return true;
  return isAdmin((await api.get('/account', { schema: accountSchema })).user);
}

function heldIds({ unconfirmed, awaitingRetry }) {
  return [...unconfirmed, ...awaitingRetry];
}

function refuseAll(batch, error) {
  if (error.kind !== 'refused') throw error;
  return batch.map(() => ({ error: { message: error.message } }));
}

async function postRuns(phone, items) {
  const body = { runs: items.map(({ record }) => record) };
  const { runs } = await phone.api.post('/runs', body, { schema: runsReplySchema });
  const taken = items
    .filter((item, index) => !runs[index].error)
    .map(({ record, revision }) => ({ id: record.id, revision }));
  await acknowledgeRuns(phone.db, taken, correctedNow(phone));
  return runs;
}
