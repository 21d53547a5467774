import { execFile } from 'node:child_process';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { describe, expect, test } from 'vitest';
import { createCustomerCaller } from '../../server/outbound/customerCaller.js';
import { readMetadata } from '../../server/sso/metadata.js';
import { callerFor, newAdmin, newService, PASSWORD, scanOf } from '../support/callers.js';
import { answerWith, eventually, startCustomerServer } from '../support/customerServer.js';
import { importCsv, PICTURE, postPicture, send } from '../support/dataFlow.js';
import { serverForTests } from '../support/server.js';

const MB = 1024 * 1024;
const logLines = [];
const mails = [];
const server = serverForTests({
  settings: {
    LOG_LEVEL: 'debug',
    SMTP_URL: 'smtp://mail.invalid',
    MAIL_FROM: 'app@example.com',
    ORDERS_EMAIL: 'sales@example.com',
  },
  world: {
    logStream: { write: (line) => logLines.push(line) },
    mailer: { sendMail: async (mail) => mails.push(mail) },
    consoleFolder: join(import.meta.dirname, 'builtConsole'),
  },
});

async function gate(fields) {
  const admin = await newAdmin(server);
  return { admin, service: await newService(admin, fields) };
}

test('the quick start in docs/api.md works as written', async () => {
  const { key } = await (await newAdmin(server, { plan: 'free' })).post('/developer/api-key');
  const page = await readFile(join(import.meta.dirname, '../../docs/api.md'), 'utf8');
  const [, script] = /## Quick start.*?```sh\n(.*?)```/s.exec(page);

  const env = { PATH: process.env.PATH, SERVER: server.url, KEY: key };
  const { stdout } = await promisify(execFile)('sh', ['-ec', script], { env });

  expect(stdout).toContain(',Main gate,A100,valid,,Ada Lovelace,');
});

test.each(['127.0.0.1', 'localhost'])(
  'a postback to %s is refused without OUTBOUND_ALLOW',
  async (host) => {
    const customer = await startCustomerServer();
    const { admin, service } = await gate({ postbackUrl: customer.url.replace('127.0.0.1', host) });

    const entry = await admin.post('/postbacks/test', { serviceId: service.id });

    expect(entry.problem).toMatch(/private network/);
    expect(customer.calls).toEqual([]);
  },
);

describe('limits', () => {
  test('a value of 8,001 characters is refused', async () => {
    const { admin, service } = await gate();

    expect((await admin.scan(service, 'A'.repeat(8001))).error.message).toMatch(/8,000 characters/);
  });

  test('201 scans in one request are refused, and none is stored', async () => {
    const { admin, service } = await gate();
    const scans = Array.from({ length: 201 }, () => scanOf(service, 'A1'));

    await expect(admin.postScans(scans)).rejects.toThrow(/at most 200 scans/);
    expect((await admin.get('/scans')).scans).toEqual([]);
  });

  test('an import past 50 MB is refused', async () => {
    const { admin } = await gate();
    const { id } = await admin.post('/databases', { name: 'Tickets' });

    await expect(importCsv(admin, id, Buffer.alloc(50 * MB + 1, 'A'))).rejects.toThrow(
      /at most 50 MB/,
    );
  });

  test('a picture past 10 MB is refused', async () => {
    const { admin, service } = await gate();
    const { id } = await admin.scan(service, 'A1');

    const posting = postPicture(admin, { scanId: id }, Buffer.concat([PICTURE], 10 * MB + 1));

    await expect(posting).rejects.toThrow(/at most 10 MB/);
  });

  test('SSO metadata past 1 MB is refused', async () => {
    const { url } = await startCustomerServer(answerWith(200, 'x'.repeat(MB + 1)));

    const { problem } = await readMetadata(createCustomerCaller(['127.0.0.1']), url);

    expect(problem).toBe('The reply was larger than 1024 KB.');
  });

  test('a pattern of 501 characters is refused', async () => {
    await expect(gate({ validation: 'mask', maskPattern: 'A'.repeat(501) })).rejects.toThrow(
      /at most 500 characters/,
    );
  });
});

test.each([
  ['/scans', 'application/json', '{"scans": [', 400],
  ['/scans', 'application/json', 'null', 400],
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

describe('the log', () => {
  test('it names routes, but no value, password or token', async () => {
    const { admin, service } = await gate();
    await admin.scan(service, 'PRIVATE-1');

    await admin.get('/scans?q=PRIVATE-1');
    await send(server, admin, '/PRIVATE-1');

    expect(logLines.join('')).toContain('"route":"/scans"');
    expect(logLines.join('')).not.toMatch(new RegExp(`PRIVATE-1|${PASSWORD}|${admin.token}`));
  });

  test.each([
    ['message', 'select $1::uuid', '22P02'],
    [
      'detail',
      "insert into organisations (name, plan, time_zone) values ($1, 'gold', 'UTC')",
      '23514',
    ],
  ])('it leaves out a value that PostgreSQL quotes in its %s', async (_, statement, code) => {
    const err = await server.db.query(statement, ['PRIVATE-2']).catch((error) => error);

    server.app.log.error({ err }, 'request failed');

    expect(logLines.at(-1)).toContain(code);
    expect(logLines.at(-1)).not.toContain('PRIVATE-2');
  });
});

describe('pages', () => {
  test.each(['/', '/console', '/console/scans/123?flag=conflict'])(
    '%s opens the console',
    async (path) => {
      const reply = await send(server, null, path);

      expect(await reply.text()).toContain('<title>Scanstead</title>');
      expect(reply.headers.get('content-security-policy')).toContain("script-src 'self';");
    },
  );

  test.each([
    ['console.css', 200],
    ['gone.css', 404],
  ])("the console's asset %s gives %i", async (name, status) => {
    expect((await send(server, null, `/console/assets/${name}`)).status).toBe(status);
  });

  test('the OpenAPI description has the rules of the schemas', async () => {
    const { paths } = await (await send(server, null, '/docs/json')).json();

    const { schema } = paths['/scans'].post.requestBody.content['application/json'];
    expect(schema.properties.scans.maxItems).toBe(200);
    expect(schema.properties.scans.items.required).toEqual([
      'id',
      'serviceId',
      'value',
      'captureType',
      'scannedAt',
    ]);
  });

  test('a long reply is compressed', async () => {
    expect((await send(server, null, '/docs/json')).headers.get('content-encoding')).toBe('gzip');
  });
});

describe('the API key', () => {
  test('it is shown once, and later only by its ending', async () => {
    const { admin } = await gate();

    const { key } = await admin.post('/developer/api-key');

    expect((await admin.get('/developer')).apiKey).toEqual({
      ending: key.slice(-4),
      createdAt: expect.any(String),
    });
  });

  test('a new one stops the old one', async () => {
    const { admin } = await gate();
    const script = callerFor(server, { token: (await admin.post('/developer/api-key')).key });
    await script.get('/scans');

    await admin.post('/developer/api-key');

    await expect(script.get('/scans')).rejects.toMatchObject({ kind: 'signedOut' });
  });
});

describe('ordering the paid plan', () => {
  const details = {
    company: 'Harbour Ltd',
    contactName: 'Ada',
    email: 'ada@example.com',
    address: '1 Quay',
  };

  test('an order is stored and leaves the plan as it is', async () => {
    const admin = await newAdmin(server, { plan: 'free' });

    await admin.post('/plan-orders', details);

    expect((await admin.get('/plan-orders')).orders).toMatchObject([details]);
    expect((await admin.get('/account')).organisation.plan).toBe('free');
  });

  test('an order is mailed as plain text to whoever runs the service', async () => {
    const admin = await newAdmin(server, { plan: 'free' });

    await admin.post('/plan-orders', { ...details, note: '<script>' });

    const mail = await eventually(() =>
      mails.find(({ text }) => text.includes(admin.user.username)),
    );
    expect(mail).toMatchObject({
      to: 'sales@example.com',
      text: expect.stringContaining('Note: <script>'),
    });
    expect(mail.html).toBeUndefined();
  });
});
