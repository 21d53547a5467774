import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { createFakeServer } from '../../../test/fakeApi/index.js';
import { rowsOf } from '../../../test/fakeApi/lists.js';
import { newAdmin, PASSWORD, serviceWithRows } from '../../../test/support/callers.js';
import { renderApp, tap, testPhone, typeInto } from '../support/renderApp.js';

/** An administrator with the service "Main gate", whose database lists T1. */
async function adminAt(path) {
  const server = createFakeServer();
  server.calls['GET /databases/:id/search'] = ({ data, id }) => {
    const values = rowsOf(data, id);
    return { values, total: values.length, cursor: null, more: false };
  };
  const admin = await newAdmin(server);
  const service = await serviceWithRows(admin, ['T1']);
  const phone = await testPhone(server, admin);
  await renderApp(
    phone,
    path.replace(':service', service.id).replace(':database', service.databaseId),
  );
  return {
    server,
    admin,
    service,
    device: phone.device,
    rows: () => rowsOf(server.data, service.databaseId),
    saved: () => admin.get(`/services/${service.id}`),
  };
}

async function choose(label, option) {
  await tap(new RegExp(`^${label}:`));
  await tap(new RegExp(option), 'radio');
}

async function addQuestion(prompt) {
  await tap(/Add a question/);
  await typeInto('Question', prompt);
  await tap('Done');
}

test('a blank service makes its database and leads on to filling it', async () => {
  const { server } = await adminAt('/manage/services/new');
  await tap('Blank');
  await typeInto('Service name', 'Side door');

  await tap('Create service');

  expect(await screen.findByText('No values yet')).toBeOnTheScreen();
  expect(server.data.services[1].databaseId).toBe(server.data.databases[1].id);
});

test('a new record-only service allows duplicates', async () => {
  const { server } = await adminAt('/manage/services/new');
  await tap('Blank');
  await typeInto('Service name', 'Log');
  await choose('Validation', 'Record only');

  await tap('Create service');

  expect(server.data.services[1]).toMatchObject({ duplicates: 'allow', databaseId: null });
});

test('a bad mask gets its message and stays as typed', async () => {
  await adminAt('/manage/services/:service');
  await choose('Validation', 'Match a pattern');
  await typeInto('Scan mask', 'TKT(');

  await tap('Save');

  expect(screen.getByText(/This pattern cannot be read/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Scan mask')).toHaveDisplayValue('TKT(');
});

test('questions are saved in the order they were moved to', async () => {
  const { saved } = await adminAt('/manage/services/:service');
  await tap(/^Questions/);
  await addQuestion('Seat?');
  await addQuestion('Name?');
  await tap('Move up: Name?');

  await tap('Save');

  expect((await saved()).questions.map(({ prompt }) => prompt)).toEqual(['Name?', 'Seat?']);
});

test('saving a service keeps what a colleague changed meanwhile', async () => {
  const { admin, service, saved } = await adminAt('/manage/services/:service');
  await typeInto('Service name', 'North gate');
  await admin.patch(`/services/${service.id}`, { autoNext: true });

  await tap('Save');

  expect(await saved()).toMatchObject({ name: 'North gate', autoNext: true });
});

test('a value that could not be saved offline stays in its form', async () => {
  const { device } = await adminAt('/manage/databases/:database');
  await tap('Add a value');
  await typeInto('Value', 'T2');
  device.network.connected = false;

  await tap('Save');

  expect(await screen.findByText(/Cannot reach the server/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Value')).toHaveDisplayValue('T2');
});

test('editing a response does not revive a ticket refunded meanwhile', async () => {
  const { admin, service, rows } = await adminAt('/manage/databases/:database');
  await tap(/T1/);
  await typeInto('Response', 'Ada');
  await admin.post(`/databases/${service.databaseId}/values`, {
    values: [{ value: 'T1', status: 'invalid' }],
  });

  await tap('Save');

  expect(rows()).toMatchObject([{ response: 'Ada', status: 'invalid' }]);
});

test('a new operator gets the ticked service', async () => {
  const { server, service } = await adminAt('/manage/users');
  await tap('Add a user');
  await typeInto('Username or e-mail', 'gate-1');
  await typeInto('Password', PASSWORD);
  await tap(/^Assigned services/);
  await tap(/Main gate/, 'checkbox');
  await tap('Done');

  await tap('Save');

  expect(server.data.users[1]).toMatchObject({ username: 'gate-1', serviceIds: [service.id] });
});

test("one service's export goes to the share sheet", async () => {
  const { device, service } = await adminAt('/manage/export');
  await choose('Service', 'Main gate');

  await tap('Export CSV');

  expect(device.files.shareDownload.mock.lastCall[0].url).toBe(
    `https://scanstead.test/export?serviceId=${service.id}&format=csv`,
  );
});

test('a list is read again on return to the app', async () => {
  AppState.addEventListener.mockClear();
  const { admin } = await adminAt('/manage/databases');
  await admin.post('/databases', { name: 'Late guests' });

  for (const state of ['background', 'active']) {
    const listeners = AppState.addEventListener.mock.calls.map(([, listener]) => listener);
    await act(async () => listeners.forEach((listener) => listener(state)));
  }

  expect(await screen.findByText('Late guests')).toBeOnTheScreen();
});
