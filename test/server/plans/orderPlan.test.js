import { planOrdersSchema } from '@scanstead/core/schemas/plan.js';
import { expect, test } from 'vitest';
import { newAdmin, newEmail, newOperator } from '../../support/callers.js';
import { eventually } from '../../support/customerServer.js';
import { serverForTests } from '../../support/server.js';

const mails = [];
const server = serverForTests({
  settings: {
    SMTP_URL: 'smtp://mail.invalid',
    MAIL_FROM: 'app@example.com',
    ORDERS_EMAIL: 'sales@example.com',
    PAID_PLAN_PRICE: 'EUR 49 a month',
  },
  externals: { mailer: { sendMail: async (mail) => mails.push(mail) } },
});

const details = {
  company: 'Harbour Ltd',
  contactName: 'Ada',
  email: 'ada@example.com',
  address: '1 Quay',
};

test('an order is stored and leaves the plan as it is', async () => {
  const admin = await newAdmin(server, { plan: 'free' });

  await admin.post('/plan-orders', details);

  expect((await admin.get('/plan-orders')).orders).toMatchObject([details]);
  expect((await admin.get('/account')).organisation.plan).toBe('free');
});

test('an order keeps the price that it was placed at', async () => {
  const admin = await newAdmin(server, { plan: 'free' });

  expect(await admin.post('/plan-orders', details)).toMatchObject({ price: 'EUR 49 a month' });
});

test('an order is mailed as plain text to whoever runs the service', async () => {
  const admin = await newAdmin(server, { plan: 'free' });

  await admin.post('/plan-orders', { ...details, note: '<script>' });

  const mail = await eventually(() => mails.find(({ text }) => text.includes(admin.user.username)));
  expect(mail).toMatchObject({
    to: 'sales@example.com',
    text: expect.stringContaining('Note: <script>'),
  });
  expect(mail.html).toBeUndefined();
});

test('of twenty orders in a row, three are stored', async () => {
  const admin = await newAdmin(server, { plan: 'free' });

  await Promise.allSettled(Array.from({ length: 20 }, () => admin.post('/plan-orders', details)));

  expect((await admin.get('/plan-orders')).orders).toHaveLength(3);
});

test('the console can read an order whose billing contact has been deleted', async () => {
  const admin = await newAdmin(server, { plan: 'free' });
  const { user } = await newOperator(server, admin, [], newEmail());
  await admin.post('/plan-orders', { ...details, email: user.username });

  await admin.delete(`/users/${user.id}`);

  const { orders } = await admin.get('/plan-orders', { schema: planOrdersSchema });
  expect(orders).toMatchObject([{ company: 'Harbour Ltd', email: '' }]);
});
