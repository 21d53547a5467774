import { gunzipSync } from 'node:zlib';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { DEMO_LOGINS } from '../../dev/demo/index.js';
import { letDaysPass } from '../support/accounts.js';
import { callerFor } from '../support/callers.js';
import { SMALL_POOL } from '../support/server.js';
import { startServer } from '../support/startServer.js';
import { releasedFile } from './released.js';

/** The release left its token to an administrator who disabled themselves. */
const BEFORE_THE_UPGRADE = `
  insert into public.users (org_id, username, username_key, is_email, display_name, role, status)
  select org_id, status.name, status.name, false, '', 'admin', status.name
  from public.users, unnest(array['active', 'disabled']) as status(name)
  where username = '${DEMO_LOGINS.admin.username}';
  insert into public.tokens (hash, user_id)
  select sha256(convert_to('token-of-' || username, 'utf8')), id from public.users
  where username = status;
  update public.tokens set created_at = now() - interval '10 years';`;

let server;
beforeAll(async () => {
  const dump = gunzipSync(releasedFile('server.sql.gz')) + BEFORE_THE_UPGRADE;
  server = await startServer({ dump, settings: SMALL_POOL });
});
afterAll(() => server.stop());

test("a phone's old token still works 89 days after the upgrade", async () => {
  const { token, user } = JSON.parse(releasedFile('phone.json')).account.state;

  letDaysPass(89);

  expect((await callerFor(server, { token }).get('/account')).user.id).toBe(user.id);
});

test('an old token lapses if it is unused for 90 days after the upgrade', async () => {
  const caller = callerFor(server, { token: 'token-of-active' });

  letDaysPass(90);

  await expect(caller.get('/account')).rejects.toMatchObject({ kind: 'signedOut' });
});

test('the old token of a disabled user does not come back with the user', async () => {
  const admin = callerFor(server, await callerFor(server).post('/auth/login', DEMO_LOGINS.admin));
  const { id } = (await admin.get('/users')).users.find(({ username }) => username === 'disabled');

  await admin.patch(`/users/${id}`, { status: 'active' });

  const reading = callerFor(server, { token: 'token-of-disabled' }).get('/account');
  await expect(reading).rejects.toMatchObject({ kind: 'signedOut' });
});
