import { inputsOf } from '@scanstead/core/useCases/inputs.js';
import { describe, expect, test, vi } from 'vitest';
import { startRun } from '../../../../mobile/scanning/runs.js';
import { setInFront } from '../../../../mobile/scanning/session/controls.js';
import { rememberInput, setInput } from '../../../../mobile/scanning/session/inputs.js';
import { noteActivity } from '../../../../mobile/scanning/session/kioskVisit.js';
import { takeSecondScan } from '../../../../mobile/scanning/session/scanRead.js';
import { openSheet } from '../../../../mobile/scanning/session/sheets.js';
import { readOfText } from '../../../../mobile/scanning/typedReads.js';
import { lockKiosk } from '../../../../mobile/state/kiosk.js';
import { KIOSK, letTimePass, openSession } from '../../../support/scanSession.js';

const UNTIL_ASKED_MS = 15_000;
const UNTIL_CLEARED_MS = 25_000;

test('a kiosk with nothing left open never asks "Still there?"', async () => {
  const { state, scanByKeyboard } = await openSession(KIOSK);
  await scanByKeyboard('A1');

  await letTimePass(UNTIL_ASKED_MS);

  expect(state().isAskingStillThere).toBe(false);
});

describe('with a visitor at the questions', () => {
  async function atQuestions() {
    const kiosk = await openSession(KIOSK);
    await kiosk.scanByKeyboard('A1');
    setInFront(kiosk.session, false);
    return kiosk;
  }

  test('their card is gone when the questions close by themselves', async () => {
    const { state, screen } = await atQuestions();

    await letTimePass(UNTIL_CLEARED_MS);

    expect(screen.bringToFront).toHaveBeenCalled();
    expect(state()).toMatchObject({ outcome: null, isAskingStillThere: false });
  });

  test('a touch on "Still there?" keeps the questions open', async () => {
    const { session, screen } = await atQuestions();
    await letTimePass(UNTIL_ASKED_MS);

    noteActivity(session);
    await letTimePass(UNTIL_ASKED_MS);

    expect(screen.bringToFront).not.toHaveBeenCalled();
  });

  test('once "Still there?" is asked, any second scan is a scan of its own', async () => {
    const { session, handset } = await atQuestions();
    await letTimePass(UNTIL_ASKED_MS);

    await takeSecondScan(session, readOfText('Z9', 'keyboard'), vi.fn());

    expect(await handset.storedScans()).toMatchObject([{ value: 'A1' }, { value: 'Z9' }]);
  });

  test('a scanner that repeats their own badge does not close them', async () => {
    const { screen, scanByKeyboard } = await atQuestions();

    await scanByKeyboard('A1');

    expect(screen.bringToFront).not.toHaveBeenCalled();
  });
});

describe('with an open run', () => {
  async function inRun(use, answers) {
    const rows = ['A1', 'A2'].map((value) => ({ value, columns: { price: '2.00' } }));
    const kiosk = await openSession({ use, rows, ...KIOSK });
    await lockKiosk(kiosk.phone, kiosk.service);
    await startRun(kiosk.phone, kiosk.service, answers);
    await letTimePass(0);
    await kiosk.scanByKeyboard('A1');
    return kiosk;
  }
  const CANCELLED = { cancelled: expect.anything() };

  test('an order that was walked away from is cancelled', async () => {
    const { state, lastRunSent } = await inRun('orders');

    await letTimePass(UNTIL_CLEARED_MS);

    expect(state().run).toBeNull();
    expect(lastRunSent()).toMatchObject(CANCELLED);
  });

  test.each(['orders', 'assets'])(
    'in %s, a code scanned at "Still there?" is refused, and the run stays hidden',
    async (use) => {
      const { state, handset, scanByKeyboard } = await inRun(use);
      await letTimePass(UNTIL_ASKED_MS);

      await scanByKeyboard('A2');

      expect(await handset.storedScans()).toMatchObject([{ value: 'A1' }]);
      expect(state().problem).toMatch(/not saved/);
      expect(state().isAskingStillThere).toBe(true);
    },
  );

  test('a restart cancels the order at once', async () => {
    const { lastRunSent, restartApp } = await inRun('orders');

    const { state } = await restartApp();

    expect(state().run).toBeNull();
    expect(lastRunSent()).toMatchObject(CANCELLED);
  });

  test('a hand-over that was walked away from still counts', async () => {
    const { lastRunSent } = await inRun('assets', [
      { questionId: 'direction', value: 'Out' },
      { questionId: 'holder', value: 'Ada' },
    ]);

    await letTimePass(UNTIL_CLEARED_MS);

    expect(lastRunSent()).toMatchObject({ closedAt: expect.any(String), cancelled: null });
  });

  test("a count is the staff's work, and stays open through a long pause", async () => {
    const { state } = await inRun('inventory');

    await letTimePass(10 * UNTIL_CLEARED_MS);

    expect(state().run).toMatchObject({ closedAt: null });
  });

  test('a count stays open through a restart', async () => {
    const { restartApp } = await inRun('inventory');

    const { state } = await restartApp();

    expect(state().run).toMatchObject({ closedAt: null });
  });

  test('a scan closes the open basket instead of being refused', async () => {
    const { session, state, scanByKeyboard } = await inRun('orders');
    openSheet(session, { kind: 'run' });

    await scanByKeyboard('A2');

    expect(state()).toMatchObject({ sheet: null, outcome: { scan: { value: 'A2' } } });
  });
});

describe('at an access kiosk', () => {
  async function afterTappingOut() {
    const kiosk = await openSession({ use: 'access', ...KIOSK });
    setInput(kiosk.session, inputsOf(kiosk.service)[0], 'Out');
    return kiosk;
  }
  const directions = async (handset) =>
    (await handset.storedScans()).map(({ input }) => input.direction);

  test("Out holds for that visitor's scan only", async () => {
    const { handset, scanByKeyboard } = await afterTappingOut();
    await scanByKeyboard('A1');

    await scanByKeyboard('A2');

    expect(await directions(handset)).toEqual(['Out', 'In']);
  });

  test('Out is forgotten when no scan follows', async () => {
    const { handset, scanByKeyboard } = await afterTappingOut();
    await letTimePass(UNTIL_ASKED_MS);

    await scanByKeyboard('A2');

    expect(await directions(handset)).toEqual(['In']);
  });

  test('a kiosk that is set up as the exit goes back to Out', async () => {
    const { session, service, handset, scanByKeyboard } = await openSession({
      use: 'access',
      ...KIOSK,
    });
    const [direction] = inputsOf(service);
    rememberInput(session, direction, 'Out');
    setInput(session, direction, 'In');
    await scanByKeyboard('A1');

    await scanByKeyboard('A2');

    expect(await directions(handset)).toEqual(['In', 'Out']);
  });
});
