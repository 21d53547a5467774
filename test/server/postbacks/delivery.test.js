import { HOUR_MS } from '@scanstead/core/common/days.js';
import { Webhook } from 'standardwebhooks';
import { describe, expect, test } from 'vitest';
import { deleteOldPostbacks } from '../../../server/postbacks/queueQueries.js';
import { newAdmin, newService, scanOf } from '../../support/callers.js';
import {
  ALLOW_LOOPBACK,
  answerWith,
  eventually,
  neverAnswer,
  startCustomerServer,
} from '../../support/customerServer.js';
import { postPicture, send } from '../../support/dataFlow.js';
import { serverForTests } from '../../support/server.js';

const server = serverForTests({ settings: ALLOW_LOOPBACK });
const questions = [{ id: 'seat', type: 'text', prompt: 'Seat' }];
const WITH_PHOTO = {
  questions: [{ id: 'photo', type: 'photo', prompt: 'Photo', askAt: 'request' }],
};
const answers = [{ questionId: 'seat', value: '4A', prompt: 'Seat' }];

async function connected({ answer, ...fields } = {}) {
  const customer = await startCustomerServer(answer);
  const admin = await newAdmin(server);
  const service = await newService(admin, { postbackUrl: customer.url, ...fields });
  const log = async () => (await admin.get('/postbacks')).postbacks;
  const events = async () => (await log()).map(({ event }) => event).reverse();
  const afterTries = (count) =>
    eventually(async () => (await log()).find(({ tries }) => tries === count));
  return { customer, admin, service, log, events, afterTries };
}

async function skipTheWait(entry) {
  await server.db.query('update postbacks set next_at = now() where id = $1', [entry.id]);
}

test('a scan arrives exactly, with a signature that the standardwebhooks package verifies', async () => {
  const { customer, admin, service } = await connected();
  const { signingSecret } = await admin.get('/developer');

  const scan = await admin.scan(service, '=1+1 <script>Zoë</script>');

  const { raw, headers } = await customer.heard('scan.created');
  expect(new Webhook(signingSecret).verify(raw, headers)).toMatchObject(scan);
});

test('a scan that is posted twice has one postback', async () => {
  const { admin, service, events } = await connected();
  const scan = scanOf(service, 'A1');
  await admin.postScans([scan]);

  await admin.postScans([{ ...scan, offline: true, result: 'recorded' }]);

  expect(await events()).toEqual(['scan.created']);
});

test('a service without an address queues nothing', async () => {
  const { admin, service, events } = await connected({ postbackUrl: null });

  await admin.scan(service, 'A1');

  expect(await events()).toEqual([]);
});

test('a burst of scans is delivered in full, each once', async () => {
  const { customer, admin, service } = await connected();

  const scans = await admin.postScans(Array.from({ length: 80 }, () => scanOf(service, 'A1')));

  await eventually(
    async () => (await admin.get('/postbacks?state=pending')).postbacks.length === 0,
  );
  expect(customer.calls.map(({ body }) => body.id).sort()).toEqual(
    scans.map(({ id }) => id).sort(),
  );
});

describe('waiting for answers', () => {
  test('the postback of an unanswered scan waits an hour', async () => {
    const { admin, service, log } = await connected({ questions });

    await admin.scan(service, 'A1');

    const [{ createdAt, nextAt }] = await log();
    expect(Date.parse(nextAt) - Date.parse(createdAt)).toBe(HOUR_MS);
  });

  test('the answers send it off, as one postback', async () => {
    const { customer, admin, service, events } = await connected({ questions });
    const scan = await admin.scan(service, 'A1');

    await admin.postScans([{ ...scan, answers }]);

    expect((await customer.heard('scan.created')).body.answers).toEqual(answers);
    expect(await events()).toEqual(['scan.created']);
  });

  test('answers that come after the hour get a follow-up', async () => {
    const { customer, admin, service, log } = await connected({ questions });
    const scan = await admin.scan(service, 'A1');
    await skipTheWait((await log())[0]);
    await customer.heard('scan.created');

    await admin.postScans([{ ...scan, answers }]);

    expect((await customer.heard('scan.updated')).body.answers).toEqual(answers);
  });
});

describe('follow-ups', () => {
  test('a picture is announced with a link that opens it', async () => {
    const { customer, admin, service } = await connected(WITH_PHOTO);
    const { id } = await admin.scan(service, 'A1');

    await postPicture(admin, { scanId: id });

    const { body } = await customer.heard('scan.media');
    expect((await send(server, null, body.media[0].url)).status).toBe(200);
  });

  test('a picture that is sent twice is announced once', async () => {
    const { admin, service, events } = await connected(WITH_PHOTO);
    const { id } = await admin.scan(service, 'A1');
    await postPicture(admin, { scanId: id });

    await postPicture(admin, { scanId: id });

    expect(await events()).toEqual(['scan.created', 'scan.media']);
  });

  test("an admin's void is announced", async () => {
    const { customer, admin, service } = await connected();
    const { id } = await admin.scan(service, 'A1');

    await admin.post(`/scans/${id}/void`, { reason: 'Wrong guest' });

    expect((await customer.heard('scan.voided')).body).toMatchObject({
      id,
      voided: { reason: 'Wrong guest' },
    });
  });

  test("a phone's result that replaces the server's is announced", async () => {
    const { customer, admin, service } = await connected();
    const scan = await admin.scan(service, 'A1');

    await admin.postScans([{ ...scan, offline: true, result: 'invalid' }]);

    expect((await customer.heard('scan.updated')).body.result).toBe('invalid');
  });
});

describe('a customer whose server fails', () => {
  test('a postback is retried five times over 24 hours, and then marked failed', async () => {
    const { customer, admin, service, afterTries } = await connected({ answer: answerWith(503) });
    await admin.scan(service, 'A1');

    let waited = 0;
    for (const tries of [1, 2, 3, 4, 5]) {
      const entry = await afterTries(tries);
      waited += Date.parse(entry.nextAt) - Date.parse(entry.lastAt);
      await skipTheWait(entry);
    }

    expect(await afterTries(6)).toMatchObject({ state: 'failed', status: 503, nextAt: null });
    expect(waited).toBe(24 * HOUR_MS);
    expect(new Set(customer.calls.map(({ headers }) => headers['webhook-id'])).size).toBe(1);
  });

  test('Resend goes to the corrected address', async () => {
    const { admin, service, afterTries } = await connected({ answer: answerWith(404) });
    await admin.scan(service, 'A1');
    const { id } = await afterTries(1);
    const { url } = await startCustomerServer();
    await admin.patch(`/services/${service.id}`, { postbackUrl: url });

    expect(await admin.post(`/postbacks/${id}/resend`)).toMatchObject({
      url,
      state: 'delivered',
      tries: 2,
    });
  });

  test.each([
    ['success', answerWith(204), { state: 'delivered', status: 204, problem: '' }],
    [
      'a redirect',
      answerWith(302),
      { state: 'failed', problem: expect.stringMatching(/redirect/) },
    ],
    [
      'success with a long reply',
      answerWith(200, 'x'.repeat(65_537)),
      { state: 'delivered', problem: '' },
    ],
  ])('Send a test reports %s', async (_, answer, entry) => {
    const { admin, service } = await connected({ answer });

    expect(await admin.post('/postbacks/test', { serviceId: service.id })).toMatchObject(entry);
  });

  test("one that hangs on 200 postbacks does not delay another customer's", async () => {
    const slow = await connected({ answer: neverAnswer });
    const quick = await connected();
    await slow.admin.postScans(Array.from({ length: 200 }, () => scanOf(slow.service, 'A1')));
    await slow.customer.heard('scan.created');

    await quick.admin.scan(quick.service, 'B1');

    await quick.customer.heard('scan.created');
    expect(slow.customer.calls.length).toBeLessThanOrEqual(8);
  });
});

describe('the log', () => {
  const makeOlder = ({ id }, days) =>
    server.db.query(
      "update postbacks set created_at = now() - $2 * interval '1 day' where id = $1",
      [id, days],
    );

  test.each([
    [29, 1],
    [31, 0],
  ])('holds a delivered postback of %i days ago %i times', async (days, count) => {
    const { admin, service, log, afterTries } = await connected();
    await admin.scan(service, 'A1');
    await makeOlder(await afterTries(1), days);

    await deleteOldPostbacks(server.db);

    expect(await log()).toHaveLength(count);
  });

  test('keeps a postback that is still to be sent, however old', async () => {
    const { admin, service, log } = await connected({ questions });
    await admin.scan(service, 'A1');
    await makeOlder((await log())[0], 31);

    await deleteOldPostbacks(server.db);

    expect(await log()).toHaveLength(1);
  });
});
