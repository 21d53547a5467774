import { scansLeft } from '@scanstead/core/intake/quota.js';
import { correctedNow } from '../state/clock.js';
import { countUnsent } from '../storage/outbox.js';

/** How many scans this month has left, by the last count that the server confirmed. */
export function scansLeftNow(phone) {
  return scansLeft(phone.account.getState().organisation, correctedNow(phone));
}

/** Whether this many new scans, with those that are still unsent, are more than the month has left. */
export async function mayExceedQuota(phone, count) {
  const left = scansLeftNow(phone);
  if (left === Infinity) return false;
  const unsent = await countUnsent(phone.db, phone.account.getState().user);
  return unsent.scans + count > left;
}
