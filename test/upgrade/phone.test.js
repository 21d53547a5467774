import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { contentsOfRun, findOpenRun } from '../../mobile/scanning/runs.js';
import { send } from '../support/dataFlow.js';
import { upgradedPhone, upgradedServer } from './released.js';

describe('an upgraded phone that is still offline', () => {
  test('holds its unsent work', async () => {
    const { phone } = await upgradedPhone();

    expect(phone.status.getState().unsent).toMatchObject({ scans: 3, runs: 1, media: 1 });
  });

  test.each([
    ['a ticket that another phone used', 'Side door', 'D1', 'duplicate'],
    ['a ticket that it used itself', 'Side door', 'D3', 'duplicate'],
    ['an unused ticket', 'Side door', 'D4', 'valid'],
    ['a ticket that was stored twice, once as refunded', 'Side door', 'D6', 'invalid'],
    [
      'a label that was stored with brackets',
      'Side door',
      '(01)09520000000028(10)B4(21)7',
      'valid',
    ],
    ['a code that another phone scanned with a space', 'Labels', 'L1', 'duplicate'],
    ['a code that it scanned with a space', 'Labels', 'L2', 'duplicate'],
  ])('%s on %s, scanned as %j, is %s', async (_, service, value, result) => {
    const { scan } = await upgradedPhone();

    expect((await scan(service, value)).result).toBe(result);
  });

  test('has its count open, with its line', async () => {
    const { phone, service } = await upgradedPhone();
    const count = service('Warehouse count');

    const { lines } = await contentsOfRun(phone, count, await findOpenRun(phone, count));

    expect(lines).toMatchObject([{ code: '9520000000011', units: 3 }]);
  });
});

describe('an upgraded phone that reaches the upgraded server', () => {
  let server;
  let handset;
  beforeAll(async () => {
    server = await upgradedServer();
    handset = await upgradedPhone(server);
    await handset.connect();
  });
  afterAll(() => server.stop());

  const scansOf = async (q) => {
    const params = { q, serviceId: server.service('Side door').id };
    return (await server.admin.get('/scans', { params })).scans;
  };

  test('has nothing left to send', () => {
    expect(handset.phone.status.getState().unsent).toMatchObject({
      scans: 0,
      runs: 0,
      media: 0,
      failed: 0,
    });
  });

  test('has its scans stored as they were shown', async () => {
    expect(await scansOf('D3')).toMatchObject([
      { result: 'valid', username: 'side-door', conflict: false },
    ]);
  });

  test('has its photo stored', async () => {
    const [{ id }] = await scansOf('D2');

    expect((await send(server, server.admin, `/media/${id}/photo`)).status).toBe(200);
  });

  test('has used up its tickets for other gates', async () => {
    expect((await server.scan('Side door', 'D2')).result).toBe('duplicate');
  });
});
