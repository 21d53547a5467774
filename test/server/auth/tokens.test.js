import { CONSOLE_HEADERS } from '@scanstead/core/common/consoleHeaders.js';
import { describe, expect, test } from 'vitest';
import { letDaysPass, letMinutesPass } from '../../support/accounts.js';
import { adminWithService, callerFor, newAdmin, PASSWORD } from '../../support/callers.js';
import { phoneFor } from '../../support/phone.js';
import { serverForTests } from '../../support/server.js';
import { scansOnServer } from '../../support/stored.js';

const SIGNED_OUT = { kind: 'signedOut' };

const server = serverForTests();

async function signInAgain({ user }) {
  const credentials = { username: user.username, password: PASSWORD };
  return callerFor(server, await callerFor(server).post('/auth/login', credentials));
}

/** PostgreSQL gives a row a new `xmin` with every write. */
async function tokenRowsOf({ user }) {
  return (await server.db.query('select xmin from tokens where user_id = $1', [user.id])).rows;
}

describe('a token', () => {
  test('lapses after 90 days unused', async () => {
    const admin = await newAdmin(server);

    letDaysPass(90);

    await expect(admin.get('/account')).rejects.toMatchObject(SIGNED_OUT);
  });

  test('lasts for as long as it is used', async () => {
    const admin = await newAdmin(server);
    letDaysPass(89);
    await admin.get('/account');

    letDaysPass(89);

    expect(await admin.get('/account')).toMatchObject({ user: admin.user });
  });

  test('is not written to by each scan', async () => {
    const { admin, service } = await adminWithService(server);
    const before = await tokenRowsOf(admin);
    letMinutesPass(30);

    await admin.scan(service, 'A1');

    expect(await tokenRowsOf(admin)).toEqual(before);
  });

  test("that has lapsed is removed at its user's next sign-in", async () => {
    const admin = await newAdmin(server);
    letDaysPass(90);

    await signInAgain(admin);

    expect(await tokenRowsOf(admin)).toHaveLength(1);
  });
});

describe('a token that the console has used', () => {
  async function adminInConsole() {
    const admin = await newAdmin(server);
    await admin.get('/account', { headers: CONSOLE_HEADERS });
    return admin;
  }

  test('lapses after 7 days unused', async () => {
    const admin = await adminInConsole();

    letDaysPass(7);

    await expect(admin.get('/account')).rejects.toMatchObject(SIGNED_OUT);
  });

  test('gets no more time by being used elsewhere', async () => {
    const admin = await adminInConsole();
    letDaysPass(6);
    await admin.get('/account');

    letDaysPass(7);

    await expect(admin.get('/account')).rejects.toMatchObject(SIGNED_OUT);
  });
});

describe('a phone whose token lapsed while it was offline', () => {
  async function lapsedPhoneWithScan() {
    const { admin, service } = await adminWithService(server);
    const handset = await phoneFor(server, admin);
    await handset.goOffline();
    await handset.scan(service, 'A1');
    letDaysPass(100);
    return { admin, service, handset };
  }

  test('is signed out, and keeps its unsent scan', async () => {
    const { handset } = await lapsedPhoneWithScan();

    await handset.goOnline();

    expect(handset.status().sessionEnded).toBe(true);
    expect(await handset.storedScans()).toMatchObject([{ value: 'A1', syncState: 'pending' }]);
  });

  test('sends the scan after the next sign-in', async () => {
    const { admin, service, handset } = await lapsedPhoneWithScan();
    await handset.goOnline();

    await handset.signIn(await signInAgain(admin));

    expect(await scansOnServer(server, service)).toMatchObject([{ value: 'A1' }]);
  });
});
