import { MB } from '@scanstead/core/common/limits.js';
import { describe, expect, test } from 'vitest';
import { createCustomerCaller } from '../../server/outbound/customerCaller.js';
import { readMetadata } from '../../server/sso/metadata.js';
import { adminWithService, callerFor, newAdmin, scanOf } from '../support/callers.js';
import { answerWith, startCustomerServer } from '../support/customerServer.js';
import { importCsv, PICTURE, postPicture, send } from '../support/dataFlow.js';
import { serverForTests } from '../support/server.js';

const server = serverForTests();

test.each(['127.0.0.1', 'localhost'])(
  'a postback to %s is refused without OUTBOUND_ALLOW',
  async (host) => {
    const customer = await startCustomerServer();
    const { admin, service } = await adminWithService(server, {
      postbackUrl: customer.url.replace('127.0.0.1', host),
    });

    const entry = await admin.post('/postbacks/test', { serviceId: service.id });

    expect(entry.problem).toMatch(/private network/);
    expect(customer.calls).toEqual([]);
  },
);

describe('limits', () => {
  test('a value of 8,001 characters is refused', async () => {
    const { admin, service } = await adminWithService(server);

    expect((await admin.scan(service, 'A'.repeat(8001))).error.message).toMatch(/8,000 characters/);
  });

  test('201 scans in one request are refused, and none is stored', async () => {
    const { admin, service } = await adminWithService(server);
    const scans = Array.from({ length: 201 }, () => scanOf(service, 'A1'));

    await expect(admin.postScans(scans)).rejects.toThrow(/at most 200 scans/);
    expect((await admin.get('/scans')).scans).toEqual([]);
  });

  test('an import past 50 MB is refused', async () => {
    const { admin } = await adminWithService(server);
    const { id } = await admin.post('/databases', { name: 'Tickets' });

    await expect(importCsv(admin, id, Buffer.alloc(50 * MB + 1, 'A'))).rejects.toThrow(
      /at most 50 MB/,
    );
  });

  test('a picture past 10 MB is refused', async () => {
    const { admin, service } = await adminWithService(server);
    const { id } = await admin.scan(service, 'A1');

    const posting = postPicture(admin, { scanId: id }, Buffer.concat([PICTURE], 10 * MB + 1));

    await expect(posting).rejects.toThrow(/at most 10 MB/);
  });

  test('SSO metadata past 1 MB is refused', async () => {
    const { url } = await startCustomerServer(answerWith(200, 'x'.repeat(MB + 1)));

    const { problem } = await readMetadata(createCustomerCaller(['127.0.0.1']), url);

    expect(problem).toBe('The reply was larger than 1 MB.');
  });

  test('a diagnostic past 4 KB is refused', async () => {
    const posting = callerFor(server).post('/diagnostics', { frames: ['x'.repeat(5000)] });

    await expect(posting).rejects.toThrow('at most 4 KB');
  });

  test('a pattern of 501 characters is refused', async () => {
    await expect(
      adminWithService(server, { validation: 'mask', maskPattern: 'A'.repeat(501) }),
    ).rejects.toThrow(/at most 500 characters/);
  });

  test('a short pattern whose repeats make it large is refused', async () => {
    await expect(
      adminWithService(server, { validation: 'mask', maskPattern: '(?:.*a){1000}'.repeat(4) }),
    ).rejects.toThrow(/too large.*600 steps/);
  });
});

test.each([
  ['/scans', 'application/json', '{"scans": [', 400],
  ['/scans', 'application/json', 'null', 400],
  ['/scans', 'application/json', '', 400],
  ['/runs', 'application/json', '[]', 400],
  ['/databases', 'application/x-www-form-urlencoded', 'name=Tickets', 415],
  ['/media', 'application/json', '{}', 400],
  ['/media', 'multipart/form-data; boundary=cut', '--cut\r\nContent-Dis', 400],
  ['/scans/%zz/void', 'application/json', '{}', 400],
])('POST %s as %s with the body %j gets a clear error', async (path, type, body, status) => {
  const options = { method: 'POST', headers: { 'content-type': type }, body };

  const reply = await send(server, await newAdmin(server), path, options);

  expect(reply.status).toBe(status);
  expect(await reply.json()).toMatchObject({
    code: expect.any(String),
    message: expect.any(String),
  });
});

test("a list inside a scan's input is told what may stand there", async () => {
  const { admin, service } = await adminWithService(server);

  const { error } = await admin.scan(service, 'A1', { input: { seats: [4, 9] } });

  expect(error.message).toMatch(/^input.seats: Must be text/);
});

test('a change whose settings are no object is refused', async () => {
  const { admin, service } = await adminWithService(server);

  const changing = admin.patch(`/services/${service.id}`, { settings: 5 });

  await expect(changing).rejects.toMatchObject({ field: 'settings' });
});

test('a time in another form is shown the one to use', async () => {
  const { admin, service } = await adminWithService(server);

  const { error } = await admin.scan(service, 'A1', { scannedAt: '2027-03-01T10:00+0100' });

  expect(error.message).toContain('like 2027-07-10T18:00:00+02:00');
});
