import { join } from 'node:path';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { PhoneProviders } from '../../contexts/PhoneProviders.js';
import { openPhone } from '../../state/openPhone.js';
import { startSession } from '../../state/session.js';
import { syncNow } from '../../sync/triggers.js';
import { testDevice } from './testDevice.js';

// The router's testing library swaps in a mock that lacks parts of Reanimated.
jest.dontMock('react-native-reanimated');

/** A phone on the fake API, signed in as `caller` and synced if there is one. */
export async function testPhone(server, caller, parts) {
  const phone = await openPhone(await testDevice(server, parts));
  if (caller) {
    await startSession(phone, caller.session);
    await syncNow(phone);
  }
  return phone;
}

/** Shows the whole app at `path`. Jest's fake timers are on from here. */
export async function renderApp(phone, path = '/') {
  const wrapper = ({ children }) => <PhoneProviders phone={phone}>{children}</PhoneProviders>;
  const view = renderRouter(join(__dirname, '../../app'), { initialUrl: path, wrapper });
  await letTimePass(0);
  return view;
}

export function letTimePass(milliseconds) {
  return act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

export async function tap(name, role = 'button') {
  const target = await screen.findByRole(role, { name });
  await act(async () => {
    fireEvent.press(target);
  });
  await letTimePass(0);
}

export async function typeInto(label, text) {
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(input, text));
}
