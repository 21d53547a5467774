import { afterAll, describe, expect, test } from 'vitest';
import { startMailbox } from '../../dev/standIns/mailbox.js';
import { startOpenIdProvider } from '../../dev/standIns/openIdProvider.js';
import { startSamlProvider } from '../../dev/standIns/samlProvider.js';
import { publicSettings } from '../support/accounts.js';
import { newAdmin, PASSWORD } from '../support/callers.js';
import { serverForTests } from '../support/server.js';
import { fillIn, pagesForTests, press, textOn } from './pages.js';

const googleAccounts = [];
const settings = await publicSettings();
const mailbox = await startMailbox();
const openId = await startOpenIdProvider(googleAccounts);
const saml = await startSamlProvider(settings.PUBLIC_URL, []);
const server = serverForTests({
  settings: { ...settings, ...mailbox.settings, ...openId.settings },
  externals: { google: openId.google },
});
const { openConsole } = pagesForTests(server);
afterAll(() => Promise.all([mailbox.stop(), openId.stop(), saml.stop()]));

const knownEmail = async () => (await newAdmin(server)).user.username;

async function pressForCode(page, button, email) {
  const [{ source }] = await Promise.all([mailbox.nextMessageTo(email), press(page, button)]);
  return /Your code is (\S+)/.exec(source)[1];
}

describe('the first Google sign-in', () => {
  async function backFromGoogle(path) {
    const email = await knownEmail();
    googleAccounts.push(email);
    const page = await openConsole(null, path);
    await press(page, 'Google');
    await press(page, email);
    return page;
  }

  test('names the organisation', async () => {
    const page = await backFromGoogle();

    await expect.poll(textOn(page)).toContain('has an account in “Harbour Events”');
  });

  test("leads to the Overview with the account's password", async () => {
    const page = await backFromGoogle();
    await fillIn(page, { "This account's password": PASSWORD });

    await press(page, 'Continue');

    await expect.poll(() => page.title()).toMatch(/^Overview/);
  });

  test('leads to the page that was asked for', async () => {
    const page = await backFromGoogle('/databases');
    await fillIn(page, { "This account's password": PASSWORD });

    await press(page, 'Continue');

    await expect.poll(() => page.url()).toBe(`${server.url}/console/databases`);
  });
});

test('an address that a stranger registered is taken back while registering', async () => {
  const email = await knownEmail();
  const page = await openConsole(null, '/register');
  await fillIn(page, { 'Organisation name': 'Quay Market', 'E-mail': email, Password: PASSWORD });
  await press(page, 'Create account');
  await fillIn(page, { 'Code from the e-mail': await pressForCode(page, 'E-mail a code', email) });

  await press(page, 'Create account');

  await expect.poll(() => page.title()).toMatch(/^Overview/);
  await expect.poll(textOn(page)).toContain('Quay Market');
});

test('a reset code can still be entered after going Back', async () => {
  const email = await knownEmail();
  const page = await openConsole(null, '/sign-in');
  await fillIn(page, { 'E-mail or username': email });
  await page.getByRole('link', { name: 'Forgot password?' }).click();
  const code = await pressForCode(page, 'Send code', email);
  await page.goBack();
  await page.getByText('Welcome back').waitFor();
  await page.goForward();
  await press(page, 'I already have a code');
  await fillIn(page, { Code: code, 'New password': 'a brand new password' });

  await press(page, 'Set password and sign in');

  await expect.poll(() => page.title()).toMatch(/^Overview/);
});

test("the console's token is marked to lapse sooner", async () => {
  const admin = await newAdmin(server);
  const readTokens = () =>
    server.db.query('select in_console from tokens where user_id = $1', [admin.user.id]);

  await openConsole(admin);

  await expect.poll(async () => (await readTokens()).rows).toEqual([{ in_console: true }]);
});

describe('single sign-on', () => {
  async function pasteMetadata() {
    const metadata = await (await fetch(saml.metadataUrl)).text();
    const page = await openConsole(await newAdmin(server), '/organisation');
    await fillIn(page, { Domain: 'harbour.example', 'Or the metadata file': metadata });
    return page;
  }

  test('takes pasted metadata', async () => {
    const page = await pasteMetadata();

    await press(page, 'Save connection');

    await expect.poll(textOn(page)).toContain('Prove that the domain is yours');
  });

  test('says that it was saved', async () => {
    const page = await pasteMetadata();

    await press(page, 'Save connection');

    await expect.poll(textOn(page)).toContain('Connection saved');
  });
});
