import { MINUTE_MS } from '@scanstead/core/days.js';
import { expect, test } from 'vitest';
import { unlockKiosk } from '../../mobile/state/kiosk.js';
import { openPhone } from '../../mobile/state/openPhone.js';
import { forStorage } from '../../server/services/forStorage.js';
import { memoryDevice } from '../support/memoryDevice.js';

const PIN = '024680';
const SERVICE = forStorage({ id: 'lobby', questions: [], kioskPin: PIN });

async function kioskAfterWrongPins(count) {
  const clock = { now: Date.now() };
  const phone = await openPhone(await memoryDevice({ now: () => clock.now }));
  await phone.preferences.setState({ kioskServiceId: SERVICE.id });
  for (let tried = 0; tried < count; tried += 1) await unlockKiosk(phone, SERVICE, '1111');
  return { phone, clock };
}

test('the right PIN ends the kiosk after four wrong ones', async () => {
  const { phone } = await kioskAfterWrongPins(4);

  await unlockKiosk(phone, SERVICE, PIN);

  expect(phone.preferences.getState().kioskServiceId).toBeNull();
});

test('after five wrong PINs even the right one is refused', async () => {
  const { phone } = await kioskAfterWrongPins(5);

  await unlockKiosk(phone, SERVICE, PIN);

  expect(phone.preferences.getState().kioskServiceId).toBe(SERVICE.id);
});

test('a restart does not end the pause', async () => {
  const { phone } = await kioskAfterWrongPins(5);

  const restarted = await openPhone({ ...phone.device });

  expect(await unlockKiosk(restarted, SERVICE, PIN)).toBe(false);
});

test('the pause ends after five minutes', async () => {
  const { phone, clock } = await kioskAfterWrongPins(5);

  clock.now += 5 * MINUTE_MS;

  expect(await unlockKiosk(phone, SERVICE, PIN)).toBe(true);
});
