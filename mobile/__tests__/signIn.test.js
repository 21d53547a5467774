import { screen } from '@testing-library/react-native';
import { createFakeServer } from '../../test/fakeApi/index.js';
import { newAdmin, PASSWORD } from '../../test/support/callers.js';
import { renderApp, tap, testPhone, typeInto } from './support/renderApp.js';

async function signInWith(password) {
  const server = createFakeServer();
  const admin = await newAdmin(server);
  await renderApp(await testPhone(server));
  await typeInto('E-mail or username', admin.user.username);
  await typeInto('Password', password);
  await tap('Sign in');
}

test('signing in leads to Services', async () => {
  await signInWith(PASSWORD);

  expect(await screen.findByRole('heading', { name: 'Services' })).toBeOnTheScreen();
});

test('a wrong password gets a clear message', async () => {
  await signInWith('not the password');

  expect(await screen.findByText('Wrong username or password.')).toBeOnTheScreen();
});
