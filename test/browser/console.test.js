import { Webhook } from 'standardwebhooks';
import { expect, test } from 'vitest';
import {
  callerFor,
  newAdmin,
  newEmail,
  newService,
  PASSWORD,
  serviceWithRows,
} from '../support/callers.js';
import { ALLOW_LOOPBACK, eventually, startCustomerServer } from '../support/customerServer.js';
import { eventWithTickets } from '../support/event.js';
import { serverForTests } from '../support/server.js';
import { fillIn, pagesForTests, press, textOn } from './pages.js';

const server = serverForTests({ settings: ALLOW_LOOPBACK });
const { openConsole } = pagesForTests(server);

test('an organisation registers on the web', async () => {
  const page = await openConsole(null, '/register');
  await fillIn(page, { 'Organisation name': 'Harbour', 'E-mail': newEmail(), Password: PASSWORD });

  await press(page, 'Create account');

  await expect.poll(textOn(page)).toContain('Overview');
});

test('a file is imported after its preview, and its blank row is reported', async () => {
  const admin = await newAdmin(server);
  const { id } = await admin.post('/databases', { name: 'Tickets' });
  const page = await openConsole(admin, `/databases/${id}`);
  const buffer = Buffer.from(
    'value,response,status\nA100,Ada,valid\n,Nobody,valid\nA200,Alan,valid\n',
  );
  page.on('filechooser', (chooser) =>
    chooser.setFiles({ name: 'tickets.csv', mimeType: 'text/csv', buffer }),
  );
  await press(page, 'Import a file');
  await press(page, 'Choose a file');

  await press(page, 'Import 2 values');

  await expect.poll(textOn(page)).toContain('2 values added, 0 changed, 1 skipped.');
});

test('a service is created from the gallery', async () => {
  const admin = await newAdmin(server);
  const page = await openConsole(admin, '/services/new');
  await page.getByRole('link', { name: 'Ticket checks' }).click();
  await fillIn(page, { 'Service name': 'Main gate' });

  await press(page, 'Create service');

  await expect
    .poll(() => admin.get('/services'))
    .toMatchObject({ services: [{ name: 'Main gate', use: 'tickets' }] });
});

test('an operator who is added can sign in and has their service', async () => {
  const admin = await newAdmin(server);
  const service = await newService(admin);
  const page = await openConsole(admin, '/users');
  await press(page, 'Add a user');
  await fillIn(page, { 'Username or e-mail': 'gate-1', Password: PASSWORD });
  await page.getByRole('checkbox', { name: service.name }).check();

  await press(page, 'Save');

  await page.getByRole('dialog').waitFor({ state: 'hidden' });
  const { user } = await callerFor(server).post('/auth/login', {
    username: 'gate-1',
    password: PASSWORD,
  });
  expect(user.serviceIds).toEqual([service.id]);
});

test("an operator's scan appears in Scans by itself, as text", async () => {
  const { admin, service, north } = await eventWithTickets(server, ['A100']);
  await north.scan(service, 'A100');
  const page = await openConsole(admin, '/scans');
  await page.getByText('A100').waitFor();

  await north.scan(service, '<script>alert(1)</script>');

  await expect.poll(textOn(page)).toContain('<script>alert(1)</script>');
});

test("a scan's postback is signed with the secret that the Developer page shows", async () => {
  const customer = await startCustomerServer();
  const { admin, service, north } = await eventWithTickets(server, ['A100'], {
    postbackUrl: customer.url,
  });
  const page = await openConsole(admin, '/developer');
  await press(page, 'Show the secret');
  const secret = await page.getByRole('textbox', { name: 'Signing secret' }).inputValue();

  await north.scan(service, 'A100');

  const { raw, headers } = await eventually(() => customer.calls[0]);
  expect(new Webhook(secret).verify(raw, headers)).toMatchObject({
    value: 'A100',
    result: 'valid',
  });
});

test('a page first opened offline says so, and loads on a retry', async () => {
  const admin = await newAdmin(server);
  await admin.post('/databases', { name: 'Tickets' });
  const page = await openConsole(admin, '/plan');
  await page.route('**', (route) => route.abort('internetdisconnected'));
  await page.getByRole('link', { name: 'Databases' }).click();
  await page.getByRole('heading', { name: 'Databases' }).waitFor();
  await page.getByText('Cannot reach the server').waitFor();
  await page.unrouteAll();

  await press(page, 'Try again');

  await expect.poll(textOn(page)).toContain('Tickets');
});

test('a long name is shown whole', async () => {
  const admin = await newAdmin(server);
  const name = 'Harbour Summer Festival 2027, main entrance by the old lighthouse, Saturday';
  await newService(admin, { name });

  const page = await openConsole(admin, '/services');

  const hiddenWidth = (link) => link.scrollWidth - link.clientWidth;
  expect(await page.getByRole('button', { name }).evaluate(hiddenWidth)).toBe(0);
});

test('Escape on a confirmation leaves the dialog under it open', async () => {
  const admin = await newAdmin(server);
  const { databaseId } = await serviceWithRows(admin, ['A100']);
  const page = await openConsole(admin, `/databases/${databaseId}`);
  await press(page, 'A100');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Delete/ })
    .click();
  const confirm = page.getByRole('button', { name: /^Yes, delete/ });
  await confirm.waitFor();

  await page.keyboard.press('Escape');

  await confirm.waitFor({ state: 'hidden' });
  expect(await page.getByRole('dialog').count()).toBe(1);
});
