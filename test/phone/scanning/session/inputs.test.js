import { inputsOf } from '@scanstead/core/useCases/inputs.js';
import { describe, expect, test } from 'vitest';
import { closeRun, startRun } from '../../../../mobile/scanning/runs.js';
import { setInput, setService } from '../../../../mobile/scanning/session/inputs.js';
import { letTimePass, openSession } from '../../../support/scanSession.js';

function setFirstInput({ session, service }, value) {
  setInput(session, inputsOf(service)[0], value);
  return letTimePass(0);
}

test('a typed quantity does not outlive its run', async () => {
  const shop = await openSession({
    use: 'orders',
    rows: [{ value: 'HELMET', columns: { price: '30.00' } }],
  });
  const order = await startRun(shop.phone, shop.service);
  await letTimePass(0);
  await setFirstInput(shop, '50');
  await closeRun(shop.phone, order);
  await startRun(shop.phone, shop.service);
  await letTimePass(0);

  await shop.scanByKeyboard('HELMET');

  expect(Number(shop.state().outcome.scan.details.units)).toBe(1);
});

test('the exit phone stays on Out after a restart', async () => {
  const exit = await openSession({ use: 'access' });
  await setFirstInput(exit, 'Out');
  const restarted = await exit.restartApp();

  await restarted.scanByKeyboard('A1');

  expect(restarted.state().outcome.scan.details.direction).toBe('out');
});

describe('at an event with gates', () => {
  const openEvent = () => openSession({ use: 'tickets', settings: { gates: 'North\nVIP' } });

  test('nothing is saved until a gate is picked', async () => {
    const { scanByKeyboard, storedValues } = await openEvent();

    await scanByKeyboard('A1');

    expect(await storedValues()).toEqual([]);
  });

  test('a scan is saved with the gate that was picked', async () => {
    const event = await openEvent();
    await setFirstInput(event, 'VIP');

    await event.scanByKeyboard('A1');

    expect(event.state().outcome.scan.input.gate).toBe('VIP');
  });

  test('a gate that an admin removes must be picked again', async () => {
    const event = await openEvent();
    await setFirstInput(event, 'VIP');
    const settings = { ...event.service.settings, gates: 'North\nSouth' };

    setService(event.session, { ...event.service, settings });

    expect(event.state().inputs).toEqual({});
  });
});
