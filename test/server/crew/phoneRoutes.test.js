import { CONSOLE_HEADERS } from '@scanstead/core/common/consoleHeaders.js';
import { describe, expect, test } from 'vitest';
import { apiKeyOf, letDaysPass } from '../../support/accounts.js';
import {
  adminWithService,
  callerFor,
  newAdmin,
  newOperator,
  PASSWORD,
} from '../../support/callers.js';
import { phoneFor } from '../../support/phone.js';
import { serverForTests } from '../../support/server.js';

const server = serverForTests();

const listPhones = async (admin) =>
  (await admin.get('/phones', { headers: CONSOLE_HEADERS })).phones;

/** Two phones that are signed in as one operator. */
async function twoGates() {
  const { admin, service } = await adminWithService(server);
  const operator = await newOperator(server, admin, [service]);
  const credentials = { username: operator.user.username, password: PASSWORD };
  const again = callerFor(server, await callerFor(server).post('/auth/login', credentials));
  const north = await phoneFor(server, operator, { station: 'North gate' });
  const south = await phoneFor(server, again, { station: 'South gate' });

  async function signOutNorth() {
    const { id } = (await listPhones(admin)).find(({ station }) => station === 'North gate');
    await admin.delete(`/phones/${id}`);
  }
  return { admin, service, operator, north, south, signOutNorth };
}

describe('the list of phones', () => {
  test('names the user and station of each, and leaves the console out', async () => {
    const { admin, operator } = await twoGates();
    const { username } = operator.user;

    expect(await listPhones(admin)).toMatchObject([
      { username, station: 'North gate' },
      { username, station: 'South gate' },
    ]);
  });

  test('shows one that has never synced', async () => {
    const admin = await newAdmin(server);

    const { user } = await newOperator(server, admin, []);

    expect(await listPhones(admin)).toMatchObject([{ username: user.username, syncedAt: null }]);
  });

  test('leaves out one whose token has lapsed', async () => {
    const { admin } = await twoGates();
    letDaysPass(50);
    await admin.get('/account');

    letDaysPass(50);

    expect(await listPhones(admin)).toEqual([]);
  });
});

describe('signing one phone out', () => {
  test("leaves the user's other phone signed in", async () => {
    const { north, south, signOutNorth } = await twoGates();

    await signOutNorth();

    await Promise.all([north.sync(), south.sync()]);
    expect([north.status().sessionEnded, south.status().sessionEnded]).toEqual([true, false]);
  });

  test('leaves its unsent scans on it', async () => {
    const { service, north, signOutNorth } = await twoGates();
    await north.goOffline();
    await north.scan(service, 'A1');

    await signOutNorth();

    await north.goOnline();
    expect(await north.storedScans()).toMatchObject([{ value: 'A1', syncState: 'pending' }]);
  });

  test("is refused to the API key if it is an administrator's", async () => {
    const script = await apiKeyOf(server, await newAdmin(server));
    const [{ id }] = await listPhones(script);

    await expect(script.delete(`/phones/${id}`)).rejects.toMatchObject({ code: 'people_only' });
  });
});
