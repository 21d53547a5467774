import { expect, test } from 'vitest';
import { startRun } from '../../../../mobile/scanning/runs.js';
import { closeBatch } from '../../../../mobile/scanning/session/batch.js';
import { pressTrigger } from '../../../../mobile/scanning/session/controls.js';
import { undoOutcome } from '../../../../mobile/scanning/session/corrections.js';
import { setInput } from '../../../../mobile/scanning/session/inputs.js';
import { finishWaitingRead } from '../../../../mobile/scanning/session/save.js';
import { letTimePass, openSession } from '../../../support/scanSession.js';

const SECOND_PASS_MS = 500;
const codes = (...values) => ({ codes: values.map((value) => ({ value, symbology: 'qr' })) });

/** Its decoder finds A1 at once, and A2 in a slower pass. */
async function openBatch(fields) {
  const opened = await openSession({ defaultMode: 'batch', ...fields });
  opened.phone.device.stillDecoder.readCodes.mockImplementation((picture, { onProgress }) => {
    onProgress(codes('A1'));
    return new Promise((resolve) => setTimeout(resolve, SECOND_PASS_MS, codes('A1', 'A2')));
  });
  return opened;
}

function pressAndWait(session, milliseconds) {
  pressTrigger(session);
  return letTimePass(milliseconds);
}

test('every pass is saved with the quantity that was set at the press', async () => {
  const { phone, service, session, handset } = await openBatch({ use: 'inventory' });
  await startRun(phone, service);
  await letTimePass(0);
  setInput(session, { name: 'quantity' }, '6');

  await pressAndWait(session, SECOND_PASS_MS);

  const scans = await handset.storedScans();
  expect(scans.map(({ input }) => input.quantity)).toEqual(['6', '6']);
});

test.each([
  ['the list', ({ session }) => closeBatch(session)],
  ['Scan', ({ stop }) => stop()],
])('a code that is found after %s was closed is not saved', async (_, close) => {
  const opened = await openBatch();
  await pressAndWait(opened.session, 0);

  close(opened);
  await letTimePass(SECOND_PASS_MS);

  expect(await opened.storedValues()).toEqual(['A1']);
});

test("a keyboard read takes the list's place", async () => {
  const { session, state, scanByKeyboard } = await openBatch();
  await pressAndWait(session, SECOND_PASS_MS);

  await scanByKeyboard('A3');

  expect(state()).toMatchObject({
    phase: 'result',
    batch: null,
    outcome: { read: { value: 'A3' } },
  });
});

test('Undo changes its own row, and the list stays', async () => {
  const { session, state } = await openBatch();
  await pressAndWait(session, SECOND_PASS_MS);

  await undoOutcome(session, state().batch.outcomes[0]);

  const undone = state().batch.outcomes.filter(({ scan }) => scan.voided);
  expect(undone).toMatchObject([{ read: { value: 'A1' } }]);
});

test('a price audit asks for the price of each code in turn', async () => {
  const { session, handset } = await openBatch({ use: 'priceAudits' });
  await pressAndWait(session, SECOND_PASS_MS);

  await finishWaitingRead(session, '1.00');
  await finishWaitingRead(session, '2.00');

  expect(await handset.storedScans()).toMatchObject([
    { value: 'A1', input: { shelfPrice: '1.00' } },
    { value: 'A2', input: { shelfPrice: '2.00' } },
  ]);
});

test('Selecting saves nothing while the operator chooses', async () => {
  const { session, state, storedValues } = await openBatch({ defaultMode: 'selecting' });

  await pressAndWait(session, SECOND_PASS_MS);

  expect(state().phase).toBe('choosing');
  expect(await storedValues()).toEqual([]);
});

test("the decoder's own error is reported to diagnostics", async () => {
  const { phone, session, reportedErrors } = await openBatch();
  phone.device.stillDecoder.readCodes.mockRejectedValue(new RangeError('Out of memory'));

  await pressAndWait(session, 0);

  expect(reportedErrors).toEqual(['RangeError']);
});
