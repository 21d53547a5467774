import { MINUTE_MS } from '@scanstead/core/common/days.js';
import { expect, test } from 'vitest';
import { lockKiosk, tryKioskPin } from '../../../mobile/state/kiosk.js';
import { openPhone } from '../../../mobile/state/openPhone.js';
import { forStorage } from '../../../server/services/forStorage.js';
import { memoryDevice } from '../../support/memoryDevice.js';

const PIN = '024680';
const SERVICE = forStorage({ id: 'lobby', questions: [], kioskPin: PIN });

async function kioskAfterWrongPins(count) {
  const clock = { now: Date.now() };
  const phone = await openPhone(await memoryDevice({ now: () => clock.now }));
  await lockKiosk(phone, SERVICE);
  for (let tried = 0; tried < count; tried += 1) await tryKioskPin(phone, '1111');
  return { phone, clock };
}

test('the right PIN is taken after four wrong ones', async () => {
  const { phone } = await kioskAfterWrongPins(4);

  expect(await tryKioskPin(phone, PIN)).toBe(true);
});

test('after five wrong PINs even the right one is refused', async () => {
  const { phone } = await kioskAfterWrongPins(5);

  expect(await tryKioskPin(phone, PIN)).toBe(false);
});

test('a restart does not end the pause', async () => {
  const { phone } = await kioskAfterWrongPins(5);

  const restarted = await openPhone({ ...phone.device });

  expect(await tryKioskPin(restarted, PIN)).toBe(false);
});

test('the pause ends after five minutes', async () => {
  const { phone, clock } = await kioskAfterWrongPins(5);

  clock.now += 5 * MINUTE_MS;

  expect(await tryKioskPin(phone, PIN)).toBe(true);
});
