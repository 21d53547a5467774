import { checkInReplySchema } from '@scanstead/core/schemas/auth.js';
import { servicesReplySchema } from '@scanstead/core/schemas/service.js';
import { learnClockOffset } from '../state/clock.js';

/** Tells the server how this phone stands, and takes the user, quota, clock and services from it. */
export async function pullAccount(phone) {
  const { api, account } = phone;
  const { deviceId, station } = phone.preferences.getState();
  const { scans, failed } = phone.status.getState().unsent;

  const sentAt = phone.device.now();
  const { user, organisation, serverTime } = await api.post(
    '/devices/check-in',
    { deviceId, station, unsent: scans + failed },
    { schema: checkInReplySchema },
  );
  await learnClockOffset(phone, sentAt, serverTime);
  const { services } = await api.get('/services', { schema: servicesReplySchema });

  const known = account.getState();
  if (!known.token) return;
  await account.setState({
    user: keepIfEqual(known.user, user),
    organisation: keepIfEqual(known.organisation, organisation),
    services: keepIfEqual(known.services, services),
  });
}

/** Screens compare by identity, so news that is no news must not make them render again. */
function keepIfEqual(known, fresh) {
  return JSON.stringify(known) === JSON.stringify(fresh) ? known : fresh;
}
