import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { tablesHolding } from '../../support/accounts.js';
import { newAdmin, newService, scanOf } from '../../support/callers.js';
import { ALLOW_LOOPBACK, startCustomerServer } from '../../support/customerServer.js';
import { postPicture } from '../../support/dataFlow.js';
import { erase, PHOTO, picturesKept, valuesListed, valuesScanned } from '../../support/erasures.js';
import { serverForTests } from '../../support/server.js';

const server = serverForTests({ settings: ALLOW_LOOPBACK });

const SHOWN_OFFLINE = { offline: true, result: 'recorded' };

/** Met twice: by her listed badge and by her card. Every text about her holds `word`. */
async function leadMetTwice() {
  const word = `eva${randomUUID().slice(0, 8)}`;
  const email = `${word}@acme.example`;
  const badge = `BADGE-${word}`;
  const admin = await newAdmin(server);
  const service = await admin.post('/services/from-use', { use: 'leads' });
  await admin.patch(`/services/${service.id}`, { questions: [...service.questions, PHOTO] });
  await admin.post(`/databases/${service.databaseId}/values`, {
    values: [{ value: badge, response: word, columns: { email } }, { value: 'BADGE-2' }],
  });

  const answers = [{ questionId: 'notes', value: `Call ${word}` }];
  const card = scanOf(service, `MECARD:N:${word};EMAIL:${email};;`, {
    ...SHOWN_OFFLINE,
    answers,
    lat: 52.5,
    lng: 13.4,
  });
  await admin.postScans([scanOf(service, badge), card, scanOf(service, 'BADGE-2')]);
  await postPicture(admin, { scanId: card.id });
  return { admin, service, word, email, badge, card };
}

describe('erasing a lead', () => {
  test.each([
    ['her e-mail address', ({ email }) => email],
    ['her address in capitals', ({ email }) => email.toUpperCase()],
    ['her badge', ({ badge }) => badge],
    ['her whole card', ({ card }) => card.value],
  ])('by %s leaves nothing about her in any table', async (_, valueOf) => {
    const lead = await leadMetTwice();

    await erase(lead.admin, valueOf(lead));

    expect(await tablesHolding(server, lead.word)).toEqual([]);
  });

  test('removes her pictures', async () => {
    const { admin, email } = await leadMetTwice();

    await erase(admin, email);

    expect(await picturesKept(server, admin)).toBe(0);
  });

  test('leaves the other visitors', async () => {
    const { admin, service, email } = await leadMetTwice();

    await erase(admin, email);

    expect(await valuesScanned(admin)).toEqual(['BADGE-2', 'Erased', 'Erased']);
    expect(await valuesListed(admin, service)).toEqual(['BADGE-2']);
  });

  test('also removes a row of hers that was deleted earlier', async () => {
    const { admin, service, word, badge } = await leadMetTwice();
    await admin.post(`/databases/${service.databaseId}/values/delete`, { values: [badge] });

    await erase(admin, badge);

    expect(await tablesHolding(server, word)).toEqual([]);
  });

  test('takes her out of the report', async () => {
    const { admin, service, email } = await leadMetTwice();

    await erase(admin, email);

    expect((await admin.get(`/services/${service.id}/report`)).table.total).toBe(1);
  });

  test('a preview says what would go, and changes nothing', async () => {
    const { admin, word, email, badge } = await leadMetTwice();

    const { matches } = await admin.post('/erasures/preview', { value: email });

    expect(matches).toMatchObject([{ rows: [{ value: badge }], scans: 2, pictures: 1 }]);
    expect(await tablesHolding(server, word)).toHaveLength(2);
  });

  test("another organisation's admin erases nothing of her", async () => {
    const { admin, email } = await leadMetTwice();

    await erase(await newAdmin(server), email);

    expect(await valuesScanned(admin)).not.toContain('Erased');
  });
});

describe('the feeds', () => {
  test('bring her scans again, emptied', async () => {
    const { admin, email } = await leadMetTwice();
    const { cursor } = await admin.get('/scans/changes');

    await erase(admin, email);

    const emptied = { erased: true, value: 'Erased', answers: [], lat: null };
    expect((await admin.get('/scans/changes', { params: { cursor } })).scans).toMatchObject([
      emptied,
      emptied,
    ]);
  });

  test("start the database's values over, without hers", async () => {
    const { admin, service, email } = await leadMetTwice();
    const path = `/databases/${service.databaseId}/values`;
    const { cursor } = await admin.get(path);

    await erase(admin, email);

    expect(await admin.get(path, { params: { cursor } })).toMatchObject({
      fromStart: true,
      rowCount: 1,
      values: [{ value: 'BADGE-2' }],
    });
  });

  test("a postback tells the customer's server", async () => {
    const customer = await startCustomerServer();
    const admin = await newAdmin(server);
    const { id } = await admin.scan(await newService(admin, { postbackUrl: customer.url }), 'P1');

    await erase(admin, 'P1');

    expect((await customer.heard('scan.voided')).body).toMatchObject({ id, erased: true });
  });
});

describe('after an erasure', () => {
  async function erasedLead() {
    const lead = await leadMetTwice();
    await erase(lead.admin, lead.email);
    return lead;
  }

  test('a scan that is sent again, with newer answers, stays erased', async () => {
    const { admin, word, card } = await erasedLead();

    const [reply] = await admin.postScans([{ ...card, answeredAt: new Date().toISOString() }]);

    expect(reply).toMatchObject({ erased: true });
    expect(await tablesHolding(server, word)).toEqual([]);
  });

  test.each([
    ['card', ({ card }) => card.value],
    ['badge', ({ badge }) => badge],
  ])(
    'an earlier scan of her %s from a phone that was offline arrives erased',
    async (_, valueOf) => {
      const lead = await erasedLead();

      const [reply] = await lead.admin.postScans([
        { ...lead.card, id: randomUUID(), value: valueOf(lead) },
      ]);

      expect(reply).toMatchObject({ erased: true });
      expect(await tablesHolding(server, lead.word)).toEqual([]);
    },
  );

  test('a late picture is not kept', async () => {
    const { admin, card } = await erasedLead();

    await postPicture(admin, { scanId: card.id });

    expect(await picturesKept(server, admin)).toBe(0);
  });

  test('a new meeting is recorded, also offline', async () => {
    const { admin, service, card } = await erasedLead();

    expect(await admin.scan(service, card.value, SHOWN_OFFLINE)).toMatchObject({
      value: card.value,
      erased: false,
    });
  });
});
