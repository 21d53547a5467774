import { expect, test } from 'vitest';
import { newAdmin } from '../support/callers.js';
import { serverForTests } from '../support/server.js';
import { fillIn, pagesForTests, press, textOn } from './pages.js';

const server = serverForTests();
const { openConsole } = pagesForTests(server);

async function openLeads() {
  const admin = await newAdmin(server);
  const service = await admin.post('/services/from-use', { use: 'leads' });
  await admin.scan(service, 'MECARD:N:Müller,Eva;TEL:+44 20 7946 0000;EMAIL:eva@acme.example;;');
  return openConsole(admin, `/reports/${service.id}`);
}

async function makeLink(page) {
  await press(page, 'Link');
  await press(page, 'Make a link');
  return page.getByRole('textbox', { name: 'Link' }).inputValue();
}

test('a link gives the table on screen as CSV', async () => {
  const url = await makeLink(await openLeads());

  expect(await (await fetch(url)).text()).toContain('eva@acme.example,+44 20 7946 0000');
});

test('a link can be revoked', async () => {
  const page = await openLeads();
  const url = await makeLink(page);
  await press(page, 'Revoke');

  await press(page, 'Yes, revoke');

  await expect.poll(async () => (await fetch(url)).status).toBe(404);
});

test('a table that is wider than the page says that it has more columns', async () => {
  await expect.poll(textOn(await openLeads())).toContain('More columns');
});

test('days in the wrong order get a message at the field', async () => {
  const page = await openLeads();
  await fillIn(page, { From: '2027-03-02' });
  await page.waitForURL(/from=/);

  await fillIn(page, { To: '2027-03-01' });

  await expect.poll(textOn(page)).toMatch(/To\s+The last day cannot be before the first\./);
  expect(await textOn(page)()).not.toContain('Could not load');
});
