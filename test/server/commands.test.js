import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { describe, expect, onTestFinished, test } from 'vitest';
import { readConfig } from '../../server/config.js';
import { newAdmin } from '../support/callers.js';
import { eventually } from '../support/customerServer.js';
import { serverForTests } from '../support/server.js';
import { freePort, isHealthy } from '../support/serverProcess.js';

const server = serverForTests();

function run(script, words, env) {
  const path = join(import.meta.dirname, '../../server', script);
  return spawnSync(process.execPath, [path, ...words], { env, encoding: 'utf8' });
}

const failureSaying = (words) => ({ status: 1, stderr: expect.stringContaining(words) });

describe('npm start', () => {
  test("says what to set when PostgreSQL's address is missing", () => {
    expect(run('index.js', [], {})).toMatchObject(failureSaying('DATABASE_URL: set it to'));
  });

  test('stops cleanly when npm itself is told to', async () => {
    const PORT = await freePort();
    const env = { ...process.env, DATABASE_URL: server.databaseUrl, HOST: '127.0.0.1', PORT };
    const npm = spawn('npm', ['start'], { env, stdio: 'ignore', detached: true });
    const started = { url: `http://127.0.0.1:${PORT}` };
    onTestFinished(async () => (await isHealthy(started)) && process.kill(-npm.pid));
    await eventually(() => isHealthy(started));

    npm.kill('SIGTERM');

    await once(npm, 'exit');
    expect(await isHealthy(started)).toBe(false);
  });

  test('names an allowed address that could match nothing', () => {
    const settings = { DATABASE_URL: server.databaseUrl, OUTBOUND_ALLOW: '10.0.0.0/8, erp:8080' };

    expect(() => readConfig(settings)).toThrow('OUTBOUND_ALLOW: "erp:8080" is not an IP address');
  });

  test('names a proxy that is no address', () => {
    const settings = { DATABASE_URL: server.databaseUrl, TRUST_PROXY: 'loopback, true' };

    expect(() => readConfig(settings)).toThrow('TRUST_PROXY: "true" is not an IP address');
  });

  test('names a setting that another one needs', () => {
    const settings = { DATABASE_URL: server.databaseUrl, SMTP_URL: 'smtp://mail.example' };

    expect(run('index.js', [], settings)).toMatchObject(
      failureSaying('MAIL_FROM: needed with SMTP_URL'),
    );
  });
});

describe('npm run set-plan', () => {
  const setPlan = (...words) => run('setPlan.js', words, { DATABASE_URL: server.databaseUrl });

  test("puts an administrator's organisation on the paid plan", async () => {
    const admin = await newAdmin(server, { plan: 'free' });

    setPlan(admin.user.username, 'paid');

    expect((await admin.get('/account')).organisation.plan).toBe('paid');
  });

  test('refuses an address that no administrator has', () => {
    expect(setPlan('nobody@example.com', 'paid')).toMatchObject(failureSaying('No administrator'));
  });
});
