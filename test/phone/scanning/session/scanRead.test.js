import { describe, expect, test } from 'vitest';
import { startRun } from '../../../../mobile/scanning/runs.js';
import { undoOutcome } from '../../../../mobile/scanning/session/corrections.js';
import { openSheet } from '../../../../mobile/scanning/session/sheets.js';
import { letTimePass, openSession } from '../../../support/scanSession.js';

const FILL_DISK =
  "create trigger full before insert on scans begin select raise(fail, 'disk full'); end";

function phasesOf({ store }) {
  const phases = [store.getState().phase];
  store.subscribe(({ phase }) => phase !== phases.at(-1) && phases.push(phase));
  return phases;
}

test('a read goes from ready through checking to its result', async () => {
  const { session, state, showToCamera } = await openSession();
  const phases = phasesOf(session);

  await showToCamera('A1');

  expect(phases).toEqual(['ready', 'checking', 'result']);
  expect(state().outcome.scan).toMatchObject({ value: 'A1', result: 'valid' });
});

test('the camera takes no second code while the first is being checked', async () => {
  const { showToCamera, storedValues } = await openSession();

  await Promise.all([showToCamera('A1'), showToCamera('A2')]);

  expect(await storedValues()).toEqual(['A1']);
});

test('two quick keyboard reads stay in checking until both have their verdict', async () => {
  const { session, state, scanByKeyboard } = await openSession();
  const phases = phasesOf(session);

  await Promise.all([scanByKeyboard('A1'), scanByKeyboard('A2')]);

  expect(phases).toEqual(['ready', 'checking', 'result']);
  expect(state().outcome.scan.value).toBe('A2');
});

test('a read behind an open sheet is refused, and the last card goes', async () => {
  const { session, state, scanByKeyboard } = await openSession();
  await scanByKeyboard('A1');
  openSheet(session, { kind: 'mode' });

  await scanByKeyboard('A2');

  expect(state()).toMatchObject({ outcome: null, problem: expect.stringMatching(/not saved/) });
});

test('an undone scan leaves the tally', async () => {
  const { session, state, scanByKeyboard } = await openSession();
  await scanByKeyboard('FORGED');
  await scanByKeyboard('A1');

  await undoOutcome(session, state().outcome);

  expect(state().tally).toEqual({ accepted: 0, refused: 1 });
});

describe('a save that fails', () => {
  async function afterFailedSave() {
    const opened = await openSession({ autoNext: true });
    await opened.phone.db.execAsync(FILL_DISK);
    await opened.scanByKeyboard('A1');
    await letTimePass(0);
    return opened;
  }

  test('is reported to diagnostics', async () => {
    const { reportedErrors } = await afterFailedSave();

    expect(reportedErrors).toEqual(['Error']);
  });

  test('does not make the next try a repeat', async () => {
    const { phone, scanByKeyboard, storedValues } = await afterFailedSave();
    await phone.db.execAsync('drop trigger full');

    await scanByKeyboard('A1');

    expect(await storedValues()).toEqual(['A1']);
  });
});

describe('a keyboard scanner that sends the same code again', () => {
  async function scanTwice(opened, gapMs) {
    await opened.scanByKeyboard('A1');
    await letTimePass(gapMs);
    await opened.scanByKeyboard('A1');
    return opened;
  }

  test('makes one scan within 3 s of auto-next, and the card stays', async () => {
    const { state, storedValues } = await scanTwice(await openSession({ autoNext: true }), 200);

    expect(await storedValues()).toEqual(['A1']);
    expect(state().outcome.scan.result).toBe('valid');
  });

  test('makes two scans 3 s apart', async () => {
    const { storedValues } = await scanTwice(await openSession({ autoNext: true }), 3_000);

    expect(await storedValues()).toEqual(['A1', 'A1']);
  });

  test('makes two scans without auto-next', async () => {
    const { storedValues } = await scanTwice(await openSession(), 200);

    expect(await storedValues()).toEqual(['A1', 'A1']);
  });

  test('counts two units in a count', async () => {
    const count = await openSession({ use: 'inventory', autoNext: true });
    await startRun(count.phone, count.service);
    await letTimePass(0);

    await scanTwice(count, 200);

    expect(await count.storedValues()).toEqual(['A1', 'A1']);
  });
});
