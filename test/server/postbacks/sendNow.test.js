import { expect, test } from 'vitest';
import { adminWithService } from '../../support/callers.js';
import {
  ALLOW_LOOPBACK,
  answerWith,
  eventually,
  startCustomerServer,
} from '../../support/customerServer.js';
import { serverForTests } from '../../support/server.js';

const server = serverForTests({ settings: ALLOW_LOOPBACK });

async function withDeliveredPostback() {
  const customer = await startCustomerServer();
  const { admin, service } = await adminWithService(server, { postbackUrl: customer.url });
  const log = async (params) => (await admin.get('/postbacks', { params })).postbacks;
  const delivered = () => eventually(async () => (await log({ state: 'delivered' }))[0]);
  await admin.scan(service, 'A1');
  return { customer, admin, service, log, delivered, id: (await delivered()).id };
}

async function withFailedPostback() {
  const made = await withDeliveredPostback();
  made.customer.answer = answerWith(500);
  await made.admin.post(`/postbacks/${made.id}/resend`);
  await made.admin.post('/postbacks/test', { serviceId: made.service.id });
  made.customer.answer = answerWith(200);
  return made;
}

test('a delivered postback whose Resend gets 500 is no longer called delivered', async () => {
  const { customer, admin, id } = await withDeliveredPostback();
  customer.answer = answerWith(500);

  expect(await admin.post(`/postbacks/${id}/resend`)).toMatchObject({
    state: 'failed',
    status: 500,
  });
});

test('the log can be narrowed to what the overview counts as failed', async () => {
  const { admin, log, id } = await withFailedPostback();
  const { failedPostbacks, days } = await admin.get('/overview');

  const listed = await log({ state: 'failed', from: days[0].day, tests: false });

  expect(failedPostbacks).toBe(1);
  expect(listed).toMatchObject([{ id }]);
});

test('Resend all delivers the failed postbacks, and leaves tests alone', async () => {
  const { admin, delivered, id } = await withFailedPostback();

  const reply = await admin.post('/postbacks/resend');

  expect(reply).toEqual({ queued: 1 });
  expect(await delivered()).toMatchObject({ id });
});

test('Resend all leaves those from before its first day', async () => {
  const { admin } = await withFailedPostback();

  expect(await admin.post('/postbacks/resend', { from: '2999-01-01' })).toEqual({ queued: 0 });
});

test("Resend all leaves another organisation's postbacks", async () => {
  await withFailedPostback();
  const { admin } = await adminWithService(server);

  expect(await admin.post('/postbacks/resend')).toEqual({ queued: 0 });
});
