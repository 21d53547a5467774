import { MAX_SCANS_PER_REQUEST } from '@scanstead/core/limits.js';
import { isAdmin } from '@scanstead/core/roles.js';
import { accountSchema } from '@scanstead/core/schemas/auth.js';
import { runsReplySchema } from '@scanstead/core/schemas/run.js';
import { correctedNow } from '../state/clock.js';
import { storageChanged } from '../state/storageChanged.js';
import { listPending, markFailed } from '../storage/outbox.js';
import { acknowledgeRuns } from '../storage/runs.js';
import { postScans } from './postScans.js';

/** Keeps a request far below the server's limit, however long its values and answers are. */
const MAX_BATCH_CHARACTERS = 1_000_000;

/** Uploads the user's pending scans, oldest first, and then their runs. */
export async function pushWork(phone, user) {
  await pushQueue(phone, user, 'scans', postScans);
  await pushQueue(phone, user, 'runs', postRuns);
}

async function pushQueue(phone, user, table, post) {
  while (phone.status.getState().unsent[table] > 0) {
    const batch = await nextBatch(phone, user, table);
    if (batch.length === 0 || !(await maySend(phone, user, batch))) return;

    const answers = await post(phone, batch).catch((error) => refuseAll(batch, error));
    const refusals = batch
      .map(({ record, revision }, index) => ({ id: record.id, revision, ...answers[index].error }))
      .filter(({ message }) => message);
    await markFailed(phone.db, table, refusals);
    await storageChanged(phone);
  }
}

async function nextBatch(phone, user, table) {
  // Scans that are confirmed while this reads are skipped too: what was read of them is out of date.
  const skipped = heldIds(phone);
  const limit = Math.ceil(MAX_SCANS_PER_REQUEST * phone.pace);
  const pending = await listPending(phone.db, table, user, limit);
  skipped.push(...heldIds(phone));

  const batch = [];
  let characters = 0;
  for (const item of pending.filter(({ record }) => !skipped.includes(record.id))) {
    batch.push(item);
    characters += item.size;
    if (characters >= MAX_BATCH_CHARACTERS) break;
  }
  return batch;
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
