import { expect, test } from 'vitest';
import { newAdmin, newService, scanOf } from '../../support/callers.js';
import { serverForTests } from '../../support/server.js';

const server = serverForTests();
const FITS = 'a'.repeat(1_000);

async function adminWithLargestMask() {
  const admin = await newAdmin(server);
  const settings = { validation: 'mask', maskPattern: '(?:.*a){199}', duplicates: 'reject' };
  return { admin, service: await newService(admin, settings) };
}

test.each([
  ['valid', FITS],
  ['invalid', `${FITS}b`],
])('a long value on the largest mask can be %s', async (result, value) => {
  const { admin, service } = await adminWithLargestMask();

  expect(await admin.scan(service, value)).toMatchObject({ result });
});

test('a long value on the largest mask is flagged when it gets in twice', async () => {
  const { admin, service } = await adminWithLargestMask();
  const first = await admin.scan(service, FITS);

  const [second] = await admin.postScans([
    scanOf(service, FITS, { offline: true, result: 'valid' }),
  ]);

  expect(second).toMatchObject({ conflict: true, conflictWith: { id: first.id } });
});
