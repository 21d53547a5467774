import { expect, test } from 'vitest';
import { adminWithService, scanOf } from '../support/callers.js';
import {
  ALLOW_LOOPBACK,
  answerWith,
  eventually,
  startCustomerServer,
} from '../support/customerServer.js';
import { serverForTests } from '../support/server.js';
import { pagesForTests, press, textOn } from './pages.js';

const server = serverForTests({ settings: ALLOW_LOOPBACK });
const { openConsole } = pagesForTests(server);

async function withDelivered(values) {
  const customer = await startCustomerServer();
  const { admin, service } = await adminWithService(server, { postbackUrl: customer.url });
  const delivered = async () => (await admin.get('/postbacks?state=delivered')).postbacks;
  await admin.postScans(values.map((value) => scanOf(service, value)));
  await eventually(async () => (await delivered()).length === values.length);
  return { customer, admin, delivered };
}

async function withOneOfTwoFailed() {
  const { customer, admin, delivered } = await withDelivered(['ARRIVED', 'LOST']);
  const { id } = (await delivered()).find(({ value }) => value === 'LOST');
  customer.answer = answerWith(500);
  await admin.post(`/postbacks/${id}/resend`);
  customer.answer = answerWith(200);
  return { admin, delivered };
}

const logOn = (page) => page.getByRole('table', { name: 'Postback log' }).innerText();

test('a Resend that gets 500 says that it was not delivered', async () => {
  const { customer, admin } = await withDelivered(['A1']);
  const page = await openConsole(admin, '/developer');
  customer.answer = answerWith(500);

  await press(page, 'Resend');

  await expect.poll(textOn(page)).toContain('Not delivered. It answered with status 500.');
  expect(await logOn(page)).not.toContain('Delivered');
});

test("Overview's Review lists only the failed postbacks", async () => {
  const page = await openConsole((await withOneOfTwoFailed()).admin);

  await page.locator('main a[href*="/developer"]').click();

  expect((await logOn(page)).match(/ARRIVED|LOST/g)).toEqual(['LOST']);
});

test('Resend all delivers the failed postbacks', async () => {
  const { admin, delivered } = await withOneOfTwoFailed();
  const page = await openConsole(admin, '/developer?state=failed');

  await press(page, 'Resend all');

  await expect.poll(delivered).toHaveLength(2);
});
