import { expect, test } from 'vitest';
import { closeRun, startRun } from '../../../mobile/scanning/runs.js';
import { letTimePass, openSession } from '../../support/scanSession.js';

const handOver = (direction) => [{ questionId: 'direction', value: direction }];

test('the last code of one run can be the first of the next', async () => {
  const { phone, service, scanByKeyboard, storedValues } = await openSession({ use: 'assets' });
  const takingBack = await startRun(phone, service, handOver('In'));
  await letTimePass(0);
  await scanByKeyboard('A1');
  await closeRun(phone, takingBack);
  await startRun(phone, service, handOver('Out'));
  await letTimePass(0);

  await scanByKeyboard('A1');

  expect(await storedValues()).toEqual(['A1', 'A1']);
});

test('a code that left long before the camera stopped is scanned once it runs again', async () => {
  const { session, scanByKeyboard, storedValues } = await openSession({ autoNext: true });
  const stopCamera = session.liveReader.start();
  await scanByKeyboard('A1');
  await letTimePass(60_000);
  stopCamera();
  session.liveReader.start();

  await scanByKeyboard('A1');

  expect(await storedValues()).toEqual(['A1', 'A1']);
});
