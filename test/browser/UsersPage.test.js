import { describe, expect, test } from 'vitest';
import { allowPreview } from '../../dev/allowPreview.js';
import { newAdmin, newEmail, newOperator, PASSWORD, serviceWithRows } from '../support/callers.js';
import { serverForTests } from '../support/server.js';
import { fillIn, pagesForTests, press, textOn } from './pages.js';

const server = serverForTests({ externals: { plugins: [allowPreview] } });
const { openConsole, openPhone } = pagesForTests(server);

async function usersPage() {
  const admin = await newAdmin(server);
  const crew = await newOperator(server, admin, [await serviceWithRows(admin, ['A100'])]);
  return { admin, crew, page: await openConsole(admin, '/users') };
}

describe('a join code', () => {
  async function shownJoinCode() {
    const { admin, page } = await usersPage();
    await press(page, 'Make a join code');
    await fillIn(page, { 'Station (optional)': 'North gate' });
    await press(page, 'Show the code');
    return { admin, page };
  }

  test('photographed off the console gives a fresh phone its first Valid card in two taps', async () => {
    const { admin, page } = await shownJoinCode();
    const buffer = await page.getByRole('img', { name: 'QR code' }).screenshot();
    const phone = await openPhone(null);
    const beforeCamera = phone.locator('.scene-picker');

    await press(phone, 'Scan a join code');
    await beforeCamera
      .getByLabel('A picture file')
      .setInputFiles({ name: 'code.png', mimeType: 'image/png', buffer });
    await phone.getByText('Ready offline').click();
    await beforeCamera.getByText('A QR code').dispatchEvent('click');

    await phone.getByRole('heading', { name: 'Valid', exact: true }).waitFor();
    expect((await admin.get('/scans')).scans).toMatchObject([
      { value: 'A100', station: 'North gate' },
    ]);
  });

  test('is withdrawn after a question', async () => {
    const { admin, page } = await shownJoinCode();
    await press(page, 'Withdraw');

    await press(page, 'Yes, withdraw');

    await expect.poll(() => admin.get('/join-codes')).toEqual({ joinCodes: [] });
  });
});

test('one phone is signed out after a question', async () => {
  const { crew, page } = await usersPage();
  await press(page.getByRole('group', { name: crew.user.username }), 'Sign out');

  await press(page, 'Yes, sign out');

  await expect.poll(textOn(page)).toContain('No phone is signed in.');
  await expect(crew.get('/account')).rejects.toMatchObject({ kind: 'signedOut' });
});

test('a user is deleted after a question', async () => {
  const { admin, crew, page } = await usersPage();
  await page.getByRole('cell', { name: crew.user.username }).click();
  await press(page, 'Delete user');

  await press(page, 'Yes, delete user');

  await expect.poll(() => admin.get('/users')).toEqual({ users: [admin.user] });
});

describe('disabling oneself', () => {
  async function saveSelfAsDisabled() {
    const { admin, page } = await usersPage();
    await admin.post('/users', { username: newEmail(), password: PASSWORD, role: 'admin' });
    await page.getByRole('cell', { name: admin.user.username }).click();
    await page.getByRole('combobox', { name: 'Status' }).click();
    await page.getByRole('option', { name: /Disabled/ }).click();
    await press(page, 'Save');
    return { admin, page };
  }

  test('asks first', async () => {
    const { admin, page } = await saveSelfAsDisabled();

    await expect.poll(textOn(page)).toContain('Disable your own account?');
    expect((await admin.get('/account')).user.status).toBe('active');
  });

  test('ends at Sign-in once confirmed', async () => {
    const { page } = await saveSelfAsDisabled();

    await press(page, 'Disable my account');

    await expect.poll(textOn(page)).toContain('You were signed out.');
  });
});
