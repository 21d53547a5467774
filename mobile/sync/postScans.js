import { scansReplySchema } from '@scanstead/core/schemas/scan.js';
import { correctedNow, learnClockOffset } from '../state/clock.js';
import { acknowledgeScans } from '../storage/scans.js';

/** Posts `{ record, revision }` items. The server decides one that `isLive`, and keeps any other's result. */
export async function sendScans({ api, device }, items, options) {
  const sentAt = device.now();
  const body = { scans: items.map((item) => asUpload(item, sentAt)) };
  const reply = await api.post('/scans', body, { ...options, schema: scansReplySchema });
  return { ...reply, sentAt };
}

/** Stores the server's copy of each scan that it took. */
export async function storeReply(phone, items, { scans, usage, sentAt, serverTime }) {
  await learnClockOffset(phone, sentAt, serverTime);

  // The count goes up before the scans stop being unsent, so `mayExceedQuota` never misses them.
  const { organisation } = phone.account.getState();
  if (usage && organisation) {
    await phone.account.setState({ organisation: { ...organisation, ...usage } });
  }

  const replies = items.map(({ revision }, index) => ({ scan: scans[index], revision }));
  const taken = replies.filter(({ scan }) => !scan.error);
  await acknowledgeScans(phone.db, taken, correctedNow(phone));
}

function asUpload({ record, isLive = false }, sentAt) {
  if (isLive) return { ...record, offline: false, clock: null };
  return { ...record, shown: true, clock: record.clock && { ...record.clock, atUpload: sentAt } };
}
