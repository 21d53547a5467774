import { checkInReplySchema, MAX_WAITING_AUTHORS } from '@scanstead/core/schemas/device.js';
import { learnClockOffset } from '../state/clock.js';
import { countWaitingAuthors } from '../state/storageChanged.js';
import { keepIfEqual } from './pullAccount.js';
import { countSentButUnsaved } from './unsavedReplies.js';

/** Tells the server what this phone has yet to send, and takes the time and the month's count from it. */
export async function checkIn(phone) {
  const { api, account, device } = phone;
  const { deviceId, station } = phone.preferences.getState();
  await countWaitingAuthors(phone);
  const { unsent, waitingAuthors } = phone.status.getState();
  const report = {
    deviceId,
    station,
    appVersion: device.appVersion,
    unsent: Math.max(unsent.scans + unsent.failed - countSentButUnsaved(phone), 0),
    waiting: waitingAuthors.slice(0, MAX_WAITING_AUTHORS),
  };

  const sentAt = device.now();
  const reply = await api.post('/devices/check-in', report, { schema: checkInReplySchema });
  await learnClockOffset(phone, sentAt, reply.serverTime);
  const { organisation } = account.getState();
  if (organisation) {
    await account.setState({ organisation: keepIfEqual(organisation, reply.organisation) });
  }
}
