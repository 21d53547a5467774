import { screen } from '@testing-library/react-native';
import { createFakeServer } from '../../test/fakeApi/index.js';
import { newAdmin } from '../../test/support/callers.js';
import { renderApp, tap, testPhone } from './support/renderApp.js';

test("Sign-in opens the server's privacy policy", async () => {
  const server = createFakeServer();
  const phone = await testPhone(server);
  await renderApp(phone);

  await tap('Privacy policy');

  expect(phone.device.openWebPage).toHaveBeenCalledWith(`${server.url}/privacy`);
});

test("Settings opens the server's privacy policy", async () => {
  const server = createFakeServer();
  const phone = await testPhone(server, await newAdmin(server));
  await renderApp(phone, '/settings');

  await tap('Privacy policy');

  expect(phone.device.openWebPage).toHaveBeenCalledWith(`${server.url}/privacy`);
});

test("a phone with no browser is given the policy's address", async () => {
  const server = createFakeServer();
  const phone = await testPhone(server);
  phone.device.openWebPage.mockRejectedValue(new Error('No activity found'));
  await renderApp(phone);

  await tap('Privacy policy');

  expect(await screen.findByText(`${server.url}/privacy`, { exact: false })).toBeOnTheScreen();
});
