import { execFile } from 'node:child_process';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { describe, expect, test } from 'vitest';
import { adminWithService, callerFor, newAdmin } from '../support/callers.js';
import { ALLOW_LOOPBACK, startCustomerServer } from '../support/customerServer.js';
import { send } from '../support/dataFlow.js';
import { serverForTests } from '../support/server.js';

const server = serverForTests({ settings: ALLOW_LOOPBACK });

test('the quick start in docs/api.md works as written', async () => {
  const { key } = await (await newAdmin(server, { plan: 'free' })).post('/developer/api-key');
  const page = await readFile(join(import.meta.dirname, '../../docs/api.md'), 'utf8');
  const [, script] = /## Quick start.*?```sh\n(.*?)```/s.exec(page);

  const env = { PATH: process.env.PATH, SERVER: server.url, KEY: key };
  const { stdout } = await promisify(execFile)('sh', ['-ec', script], { env });

  expect(stdout).toContain(',Main gate,A100,valid,,Ada Lovelace,');
});

test('a call that needs no body may still name JSON as its content type', async () => {
  const options = { method: 'POST', headers: { 'content-type': 'application/json' } };

  const reply = await send(server, await newAdmin(server), '/export', options);

  expect(await reply.text()).toMatch(/^id,scannedAt,/);
});

describe('the OpenAPI document', () => {
  const readDocument = () => callerFor(server).get('/docs/json');
  const jsonOf = ({ content }) => content['application/json'].schema;

  test('every operation has an id of its own', async () => {
    const { paths } = await readDocument();

    const operations = Object.values(paths).flatMap(Object.values);
    const ids = operations.map(({ operationId }) => operationId).filter(Boolean);

    expect(new Set(ids).size).toBe(operations.length);
  });

  test('the names that generated clients use stay as they are', async () => {
    const { components } = await readDocument();

    expect(Object.keys(components.schemas)).toEqual(
      expect.arrayContaining([
        'Scan',
        'ScanUploadInput',
        'Service',
        'NewServiceInput',
        'Database',
        'Row',
        'RowInput',
        'Run',
        'User',
        'Error',
      ]),
    );
  });

  test('a reply refers to its schema by name', async () => {
    const { post } = (await readDocument()).paths['/scans/{id}/void'];

    expect(post.operationId).toBe('postScanVoid');
    expect(jsonOf(post.responses[200]).$ref).toBe('#/components/schemas/Scan');
  });

  test("a picture's upload has no list or null, which generators put into a form as JSON", async () => {
    const { content } = (await readDocument()).paths['/media'].post.requestBody;

    const fields = Object.values(content['multipart/form-data'].schema.properties);

    expect(fields.map(({ type }) => type)).toEqual(['string', 'string', 'string', 'string']);
  });

  test("a postback's body has the fields that are described for it", async () => {
    const customer = await startCustomerServer();
    const { admin, service } = await adminWithService(server, { postbackUrl: customer.url });
    const { webhooks, components } = await readDocument();
    const name = jsonOf(webhooks.scanPostback.post.requestBody).$ref.split('/').pop();

    await admin.scan(service, 'A1');

    const { body } = await customer.heard('scan.created');
    expect(Object.keys(body).sort()).toEqual(
      Object.keys(components.schemas[name].properties).sort(),
    );
  });
});

describe('the API key', () => {
  test('it is shown once, and later only by its ending', async () => {
    const admin = await newAdmin(server);

    const { key } = await admin.post('/developer/api-key');

    expect((await admin.get('/developer')).apiKey).toEqual({
      ending: key.slice(-4),
      createdAt: expect.any(String),
    });
  });

  test('a new one stops the old one', async () => {
    const admin = await newAdmin(server);
    const script = callerFor(server, { token: (await admin.post('/developer/api-key')).key });
    await script.get('/scans');

    await admin.post('/developer/api-key');

    await expect(script.get('/scans')).rejects.toMatchObject({ kind: 'signedOut' });
  });
});
