import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { tablesHolding } from '../../support/accounts.js';
import { newAdmin, newService, scanOf, serviceWithRows } from '../../support/callers.js';
import { ALLOW_LOOPBACK } from '../../support/customerServer.js';
import { closed, postPicture, postRun, runOf } from '../../support/dataFlow.js';
import { erase, PHOTO, picturesKept, valuesListed, valuesScanned } from '../../support/erasures.js';
import { serverForTests } from '../../support/server.js';

const server = serverForTests({ settings: ALLOW_LOOPBACK });

describe('whose data it is', () => {
  test('a second code for the same row is erased with it', async () => {
    const admin = await newAdmin(server);
    const service = await serviceWithRows(admin, [
      'E1',
      { value: 'FOB-9', columns: { sameAs: 'E1' } },
      'E10',
    ]);
    await admin.postScans(['E1', 'FOB-9', 'E10'].map((value) => scanOf(service, value)));

    await erase(admin, 'E1');

    expect(await valuesListed(admin, service)).toEqual(['E10']);
    expect(await valuesScanned(admin)).toEqual(['E10', 'Erased', 'Erased']);
  });

  test("a tag's id as it was read takes the row that spells it another way", async () => {
    const admin = await newAdmin(server);
    const service = await serviceWithRows(admin, ['04:7c:19:2e:6a:51:80']);
    await admin.scan(service, '047C192E6A5180', { captureType: 'nfc' });

    await erase(admin, '047C192E6A5180');

    expect(await valuesListed(admin, service)).toEqual([]);
  });

  test('two cards with one name and phone number are one lead', async () => {
    const admin = await newAdmin(server);
    const service = await admin.post('/services/from-use', { use: 'leads' });
    const [card, otherCard, namesake] = ['+1 555 0100', '+15550100;ORG:Acme', '+15550199'].map(
      (rest) => `MECARD:N:Lind,Ada;TEL:${rest};;`,
    );
    await admin.postScans([card, otherCard, namesake].map((value) => scanOf(service, value)));

    await erase(admin, card);

    expect(await valuesScanned(admin)).toEqual(['Erased', 'Erased', namesake]);
  });

  test('visitors whose address is listed as "none" are not one lead', async () => {
    const admin = await newAdmin(server);
    const service = await admin.post('/services/from-use', { use: 'leads' });
    const values = ['B1', 'B2'].map((value) => ({ value, columns: { email: 'none' } }));
    await admin.post(`/databases/${service.databaseId}/values`, { values });
    await admin.postScans(values.map(({ value }) => scanOf(service, value)));

    await erase(admin, 'B1');

    expect(await valuesScanned(admin)).toEqual(['B2', 'Erased']);
  });

  test("a fob's former holder is left alone", async () => {
    const admin = await newAdmin(server);
    const service = await serviceWithRows(admin, [
      'E1',
      'E2',
      { value: 'FOB-9', columns: { sameAs: 'E1' } },
    ]);
    await admin.postScans(['E1', 'FOB-9'].map((value) => scanOf(service, value)));
    await admin.post(`/databases/${service.databaseId}/values`, {
      values: [{ value: 'FOB-9', columns: { sameAs: 'E2' } }],
    });

    await erase(admin, 'E2');

    expect(await valuesListed(admin, service)).toEqual(['E1']);
    expect(await valuesScanned(admin)).toContain('E1');
  });

  test('a database in which the code means something else can be left out', async () => {
    const admin = await newAdmin(server);
    const staff = await serviceWithRows(admin, ['1001']);
    const tools = await serviceWithRows(admin, ['1001']);

    await erase(admin, '1001', { except: [tools.databaseId] });

    expect(await valuesListed(admin, staff)).toEqual([]);
    expect(await valuesListed(admin, tools)).toEqual(['1001']);
  });

  async function signedFor(values) {
    const admin = await newAdmin(server);
    const service = await newService(admin, { questions: [PHOTO] });
    const recipient = randomUUID();
    const run = runOf(service, { answers: [{ questionId: 'recipient', value: recipient }] });
    await admin.postScans(values.map((value) => scanOf(service, value, { runId: run.id })));
    await postRun(admin, closed(run, values.length));
    await postPicture(admin, { runId: run.id });
    return { admin, recipient };
  }

  test('a run of that code alone loses its answers and its signature', async () => {
    const { admin, recipient } = await signedFor(['P1']);

    await erase(admin, 'P1');

    expect(await tablesHolding(server, recipient)).toEqual([]);
    expect(await picturesKept(server, admin)).toBe(0);
  });

  test('a run with other codes keeps its signature', async () => {
    const { admin } = await signedFor(['P1', 'P2']);

    await erase(admin, 'P1');

    expect(await picturesKept(server, admin)).toBe(1);
  });
});

test('a link that was refused before its service had a match pattern goes with its code', async () => {
  const admin = await newAdmin(server);
  const service = await serviceWithRows(admin, ['Q1', 'Q12']);
  await admin.postScans([scanOf(service, '?id=Q1&name=Uwe'), scanOf(service, '?id=Q12&name=Eva')]);
  await admin.patch(`/services/${service.id}`, { matchOn: 'pattern', matchPattern: 'id=(\\w+)' });

  await erase(admin, 'Q1');

  expect(await valuesScanned(admin)).toEqual(['?id=Q12&name=Eva', 'Erased']);
});
