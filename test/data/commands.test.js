import { spawnSync } from 'node:child_process';
import { join } from 'node:path';
import { describe, expect, test } from 'vitest';
import { newAdmin } from '../support/callers.js';
import { serverForTests } from '../support/server.js';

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
