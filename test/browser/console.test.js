import { text } from 'node:stream/consumers';
import { Webhook } from 'standardwebhooks';
import { expect, test } from 'vitest';
import { callerFor, newAdmin, newEmail, newService, PASSWORD } from '../support/callers.js';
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
  await press(page, 'Import CSV');
  await press(page, 'Choose a file');

  await press(page, 'Import 2 rows');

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

test("an operator's scan is in the export", async () => {
  const { admin, service, north } = await eventWithTickets(server, ['A100']);
  const scan = await north.scan(service, 'A100');
  const page = await openConsole(admin, '/scans');
  await press(page, 'Export');

  const [download] = await Promise.all([page.waitForEvent('download'), press(page, 'Export CSV')]);

  expect(await text(await download.createReadStream())).toContain(scan.id);
});
