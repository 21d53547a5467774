import { execFile } from 'node:child_process';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { describe, expect, test } from 'vitest';
import { callerFor, newAdmin } from '../support/callers.js';
import { send } from '../support/dataFlow.js';
import { serverForTests } from '../support/server.js';

const server = serverForTests();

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
