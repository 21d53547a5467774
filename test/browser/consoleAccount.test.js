import { describe, expect, test } from 'vitest';
import { newAdmin, newOperator, PASSWORD } from '../support/callers.js';
import { serverForTests } from '../support/server.js';
import { fillIn, pagesForTests, press, textOn } from './pages.js';

const server = serverForTests({
  settings: { PAID_PLAN_PRICE: 'EUR 49 a month', PAID_PLAN_TERMS: 'Cancel at any time.' },
});
const { openConsole } = pagesForTests(server);

describe('Sign-in', () => {
  async function typeSignIn({ user }, password) {
    const page = await openConsole(null, '/databases');
    await fillIn(page, { 'E-mail or username': user.username, Password: password });
    return page;
  }

  test('leads to the page that was asked for', async () => {
    const page = await typeSignIn(await newAdmin(server), PASSWORD);

    await press(page, 'Sign in');

    await expect.poll(() => page.url()).toBe(`${server.url}/console/databases`);
  });

  test('says when the password is wrong', async () => {
    const page = await typeSignIn(await newAdmin(server), 'not the password');

    await press(page, 'Sign in');

    expect(await page.getByRole('alert').innerText()).toMatch(/password/);
  });

  test('sends an operator to the phone app', async () => {
    const page = await typeSignIn(await newOperator(server, await newAdmin(server), []), PASSWORD);

    await press(page, 'Sign in');

    await expect.poll(textOn(page)).toContain('The console is for administrators');
  });
});

test('Organisation saves a new name', async () => {
  const admin = await newAdmin(server);
  const page = await openConsole(admin, '/organisation');
  await fillIn(page, { 'Organisation name': 'Quay Festival' });

  await page.getByRole('button', { name: /^Save/ }).first().click();

  await expect.poll(() => admin.get('/organisation')).toMatchObject({ name: 'Quay Festival' });
});

describe('Plan', () => {
  async function openOrderForm() {
    const page = await openConsole(await newAdmin(server, { plan: 'free' }), '/plan');
    await press(page, 'Order the paid plan');
    return page;
  }

  test('shows the price and terms before Place order', async () => {
    const page = await openOrderForm();

    expect(await page.getByRole('dialog').innerText()).toMatch(
      /EUR 49 a month\s+Cancel at any time\..*Place order/s,
    );
  });

  test('confirms an order', async () => {
    const page = await openOrderForm();
    await fillIn(page, { 'Contact person': 'Ada', 'Billing address': '1 Quay' });

    await press(page, 'Place order');

    await expect.poll(textOn(page)).toContain('Ordered on');
  });

  test("a correction starts from the order's details", async () => {
    const page = await openOrderForm();
    await fillIn(page, { 'Contact person': 'Ada', 'Billing address': '1 Quay' });
    await press(page, 'Place order');

    await press(page, 'Send other billing details');

    expect(await page.getByLabel('Billing address').inputValue()).toBe('1 Quay');
  });

  test('shows no old order after a return to the free plan', async () => {
    const admin = await newAdmin(server, { plan: 'free' });
    await admin.post('/plan-orders', {
      company: 'Harbour',
      contactName: 'Ada',
      email: 'ada@example.com',
      address: '1 Quay',
    });
    await server.setPlan(admin.organisation.id, 'paid');
    await server.setPlan(admin.organisation.id, 'free');

    const page = await openConsole(admin, '/plan');

    await page.getByText('EUR 49 a month').waitFor();
    expect(await textOn(page)()).not.toContain('Ordered on');
  });
});
