import { overviewSchema } from '@scanstead/core/schemas/overview.js';
import { expect, test } from 'vitest';
import { adminWithService, newAdmin } from '../../support/callers.js';
import { serverForTests } from '../../support/server.js';

const server = serverForTests();
const overviewOf = (admin) => admin.get('/overview', { schema: overviewSchema });

test('scans whose online check gave no answer are counted', async () => {
  const fields = { validation: 'url', onlineUrl: 'https://tickets.example/check' };
  const { admin, service } = await adminWithService(server, fields);

  await admin.scan(service, 'A', {
    offline: true,
    result: 'recorded',
    uncheckedReason: 'No answer',
  });

  expect((await overviewOf(admin)).unchecked).toBe(1);
});

test('a phone with unsent scans is listed ahead of one that synced later', async () => {
  const admin = await newAdmin(server);
  await admin.post('/devices/check-in', { deviceId: 'behind', unsent: 3 });

  await admin.post('/devices/check-in', { deviceId: 'done' });

  expect((await overviewOf(admin)).phones).toMatchObject([
    { deviceId: 'behind' },
    { deviceId: 'done' },
  ]);
});

test('a waiting author of another organisation is not named', async () => {
  const [admin, stranger] = [await newAdmin(server), await newAdmin(server)];
  const waiting = [{ userId: stranger.user.id, unsent: 1 }];

  await admin.post('/devices/check-in', { deviceId: 'north', waiting });

  expect((await overviewOf(admin)).phones).toMatchObject([{ unsent: 0, waiting: [] }]);
});
