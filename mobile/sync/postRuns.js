import { runsReplySchema } from '@scanstead/core/schemas/run.js';
import { correctedNow } from '../state/clock.js';
import { acknowledgeRuns } from '../storage/runs.js';

/** Posts `{ record, revision }` items. */
export function sendRuns({ api }, items) {
  const body = { runs: items.map(({ record }) => record) };
  return api.post('/runs', body, { schema: runsReplySchema });
}

export async function storeRunsReply(phone, items, { runs }) {
  const taken = items
    .filter((item, index) => !runs[index].error)
    .map(({ record, revision }) => ({ id: record.id, revision }));
  await acknowledgeRuns(phone.db, taken, correctedNow(phone));
}
