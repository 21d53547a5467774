import { screen } from '@testing-library/react-native';
import { createFakeServer } from '../../../test/fakeApi/index.js';
import { newAdmin, newOperator, PASSWORD } from '../../../test/support/callers.js';
import { letTimePass, renderApp, tap, testPhone } from '../support/renderApp.js';

/** Users, as Ada sees it. Ben is an administrator too, and "crew" is an operator with a phone. */
async function usersScreen() {
  const server = createFakeServer();
  const admin = await newAdmin(server, { email: 'ada@example.com' });
  await admin.post('/users', { username: 'ben', password: PASSWORD, role: 'admin' });
  const crew = await newOperator(server, admin, [], 'crew');
  await renderApp(await testPhone(server, admin), '/manage/users');
  return { server, crew, ada: server.data.users[0] };
}

async function saveOwn(label, option) {
  await tap(/ada@example.com/);
  await tap(new RegExp(`^${label}:`));
  await tap(new RegExp(option), 'radio');
  await tap('Save');
}

async function showJoinCode() {
  await tap(/Join codes/);
  await tap('Make a join code');
  await tap('Show the code');
}

test.each([
  ['Status', 'Disabled', 'Disable your own account?'],
  ['Role', 'Operator', 'Stop being an administrator?'],
])("changing one's own %s to %s asks first", async (label, option, question) => {
  const { ada } = await usersScreen();

  await saveOwn(label, option);

  expect(screen.getByText(question)).toBeOnTheScreen();
  expect(ada).toMatchObject({ role: 'admin', status: 'active' });
});

test('a confirmed demotion is saved', async () => {
  const { ada } = await usersScreen();
  await saveOwn('Role', 'Operator');

  await tap('Make me an operator');

  expect(ada.role).toBe('operator');
});

test('a confirmed deletion takes the user off the list', async () => {
  await usersScreen();
  await tap(/^ben/);
  await tap('Delete user');

  await tap('Yes, delete user');

  expect(await screen.findByText('User deleted')).toBeOnTheScreen();
  expect(screen.queryByText('ben')).toBeNull();
});

test('a join code for the only operator is shown with nothing to fill in', async () => {
  const { server, crew } = await usersScreen();

  await showJoinCode();

  expect(await screen.findByLabelText('QR code')).toBeOnTheScreen();
  expect(server.data.joinCodes).toMatchObject([{ userId: crew.user.id }]);
});

test('a join code leaves the screen once it has expired', async () => {
  const { server } = await usersScreen();
  await showJoinCode();
  await screen.findByLabelText('QR code');
  server.data.joinCodes = [];

  await letTimePass(6_000);

  expect(screen.queryByLabelText('QR code')).toBeNull();
});

test('one phone is signed out after a question', async () => {
  const { server, crew } = await usersScreen();
  await tap(/Signed-in phones/);
  await tap(/^crew/);

  await tap('Yes, sign out');

  expect([...server.data.tokens.values()]).toMatchObject([{ username: 'ada@example.com' }]);
  await expect(crew.get('/account')).rejects.toMatchObject({ kind: 'signedOut' });
});
