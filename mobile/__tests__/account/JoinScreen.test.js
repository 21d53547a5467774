import { JOIN_CODE_PREFIX } from '@scanstead/core/schemas/joinCode.js';
import { screen } from '@testing-library/react-native';
import { createFakeServer } from '../../../test/fakeApi/index.js';
import { newAdmin, newOperator, serviceWithRows } from '../../../test/support/callers.js';
import { showToCamera } from '../support/camera.js';
import { findCard } from '../support/openScan.js';
import { renderApp, tap, testPhone } from '../support/renderApp.js';

const WITH_GATES = { use: 'tickets', settings: { gates: 'North Gate; South Gate' } };

/** A fresh install at Sign-in, and a join code for the operator of "Main gate". */
async function volunteerWithCode(serviceFields) {
  const server = createFakeServer();
  const admin = await newAdmin(server);
  const service = await serviceWithRows(admin, ['T1'], serviceFields);
  const { user } = await newOperator(server, admin, [service]);
  const { code } = await admin.post('/join-codes', { userId: user.id, station: 'North gate' });
  const phone = await testPhone(server);
  await renderApp(phone);
  return { server, service, phone, code };
}

test.each([
  ['a plain service', {}],
  ['an event with several gates', WITH_GATES],
])(
  "from a fresh install, a volunteer's first Valid card takes two taps on %s",
  async (_, fields) => {
    const { server, code } = await volunteerWithCode(fields);

    await tap('Scan a join code');
    await showToCamera(code);
    await tap(/Main gate/);
    await showToCamera('T1');

    expect(await findCard('Valid')).toBeOnTheScreen();
    expect(server.data.scans).toMatchObject([{ value: 'T1', station: 'North gate' }]);
  },
);

test("a code's station replaces the gate that the phone had on an earlier day", async () => {
  const { service, phone, code } = await volunteerWithCode(WITH_GATES);
  await phone.preferences.setState({ rememberedInputs: { [service.id]: { gate: 'South Gate' } } });
  await tap('Scan a join code');
  await showToCamera(code);

  await tap(/Main gate/);

  expect(await screen.findByLabelText('Gate: North Gate')).toBeOnTheScreen();
});

test('any other QR code gets a clear message, and is sent nowhere', async () => {
  const { server } = await volunteerWithCode();
  const join = jest.spyOn(server.calls, 'POST /auth/join');
  await tap('Scan a join code');

  await showToCamera('T1');

  expect(await screen.findByText(/That is not a join code/)).toBeOnTheScreen();
  expect(join).not.toHaveBeenCalled();
});

test('a code that has expired says so', async () => {
  await volunteerWithCode();
  await tap('Scan a join code');

  await showToCamera(`${JOIN_CODE_PREFIX}old`);

  expect(await screen.findByText(/expired or was withdrawn/)).toBeOnTheScreen();
});

test('a code that was read without a connection need not be shown again', async () => {
  const { phone, code } = await volunteerWithCode();
  await tap('Scan a join code');
  phone.device.network.connected = false;
  await showToCamera(code);
  phone.device.network.connected = true;

  await tap('Retry');

  expect(await screen.findByText('Main gate')).toBeOnTheScreen();
});
