import { expect, test } from 'vitest';
import { pressTrigger, setInFront } from '../../../../mobile/scanning/session/controls.js';
import { KIOSK, letTimePass, openSession } from '../../../support/scanSession.js';

test('auto-next is ready again after 1.5 s, with the card still there', async () => {
  const { state, showToCamera } = await openSession({ autoNext: true });
  await showToCamera('A1');

  await letTimePass(1_500);

  expect(state()).toMatchObject({ phase: 'ready', outcome: { read: { value: 'A1' } } });
});

test('without auto-next the result stays', async () => {
  const { state, showToCamera } = await openSession();
  await showToCamera('A1');

  await letTimePass(60_000);

  expect(state().phase).toBe('result');
});

test('time spent on questions does not count toward auto-next', async () => {
  const { session, state, showToCamera } = await openSession({ autoNext: true });
  await showToCamera('A1');
  setInFront(session, false);
  await letTimePass(5_000);

  setInFront(session, true);

  expect(state().phase).toBe('result');
});

test('a trigger press gives up after 3 s', async () => {
  const { session, state } = await openSession({ defaultMode: 'triggering' });
  pressTrigger(session);

  await letTimePass(3_000);

  expect(state()).toMatchObject({
    phase: 'ready',
    problem: expect.stringMatching(/^No code found/),
  });
});

test('each card on a kiosk gets its own 4 s', async () => {
  const { state, scanByKeyboard } = await openSession(KIOSK);
  await scanByKeyboard('A1');
  await letTimePass(3_000);
  await scanByKeyboard('A2');

  await letTimePass(3_000);

  expect(state().outcome.read.value).toBe('A2');
});
