import { act, fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { createFakeServer } from '../../../test/fakeApi/index.js';
import { refuse } from '../../../test/fakeApi/refuse.js';
import { newAdmin, newOperator, PASSWORD, serviceWithRows } from '../../../test/support/callers.js';
import { answerScans } from '../../scanning/changeScans.js';
import { openTab } from '../support/openTab.js';
import { letTimePass, renderApp, tap, testPhone, typeInto } from '../support/renderApp.js';

async function pullToRefresh() {
  fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');
  await letTimePass(0);
}

describe('Services', () => {
  test('a new organisation has no services, a create prompt and a count of 0/50', async () => {
    await renderApp(await testPhone(createFakeServer()), '/register');
    await typeInto('Organisation name', 'Harbour Events');
    await typeInto('E-mail', 'maria@example.com');
    await typeInto('Password', PASSWORD);

    await tap('Create account');

    expect(await screen.findByText('Create your first service')).toBeOnTheScreen();
    expect(screen.getByText('0/50')).toBeOnTheScreen();
  });

  test("the paid plan shows the month's scans too", async () => {
    const { scan } = await openTab('/');
    await scan('A100');

    await pullToRefresh();

    expect(await screen.findByText('Paid plan · 1 scan this month')).toBeOnTheScreen();
  });

  test('an operator with no services is told whom to ask', async () => {
    const server = createFakeServer();
    const operator = await newOperator(server, await newAdmin(server), []);

    await renderApp(await testPhone(server, operator));

    expect(screen.getByText(/Ask your administrator/)).toBeOnTheScreen();
  });

  test("offline, the list's age and the unsynced count show under a banner", async () => {
    const { scan, setConnected } = await openTab('/');
    await setConnected(false);

    await scan('A100', 'B200');
    await letTimePass(120_000);

    expect(screen.getByText(/You are offline/)).toBeOnTheScreen();
    expect(screen.getByText('2 unsent scans')).toBeOnTheScreen();
    expect(screen.getByText('Ready offline')).toBeOnTheScreen();
    expect(screen.getByText('Updated 2 minutes ago')).toBeOnTheScreen();
  });

  async function breakDownloadOff() {
    const { server, admin } = await openTab('/');
    await serviceWithRows(admin, ['T1']);
    const values = [{ value: 'T1', response: '', status: 'valid', columns: {}, deleted: false }];
    const firstPage = { values, rowCount: 1000, cursor: '1', more: true, fromStart: true };
    server.data.services.shift();
    server.calls['GET /databases/:id/values'] = ({ query }) =>
      query.cursor ? refuse(503, 'busy', 'Busy.') : firstPage;
    await pullToRefresh();
    return server;
  }

  test('a download that broke off shows how far it came', async () => {
    await breakDownloadOff();

    expect(await screen.findByText('Download paused · 1 of 1,000')).toBeOnTheScreen();
  });

  test('a download that goes on is no longer shown as paused', async () => {
    const server = await breakDownloadOff();
    server.calls['GET /databases/:id/values'] = () => new Promise(() => {});

    await pullToRefresh();

    expect(await screen.findByText('Downloading · 1 of 1,000')).toBeOnTheScreen();
  });

  test('a photo that the server could not take yet is shown as waiting', async () => {
    const { server, phone, scan } = await openTab('/');
    server.calls['POST /media'] = () => refuse(503, 'busy', 'Busy.');
    const { id } = await scan('A100');
    const photo = { questionId: 'q', value: '', mediaPath: '1.jpg' };

    await act(() => answerScans(phone, [id], [], [photo]));
    await letTimePass(0);

    expect(screen.getByText('1 unsent picture')).toBeOnTheScreen();
  });

  test('a service with an unknown mode says to update the app, and the other stays ready', async () => {
    const { server, service } = await openTab('/');

    server.data.services.push({
      ...service,
      id: 'newer',
      name: 'Car park',
      defaultMode: 'sweeping',
    });
    await letTimePass(1000);

    expect(await screen.findByText('Update the app')).toBeOnTheScreen();
    expect(screen.getByText('Ready offline')).toBeOnTheScreen();
  });

  test("a service counts this phone's conflicts", async () => {
    const { admin, service, scan, setConnected } = await openTab('/');
    await setConnected(false);
    await scan('A100');
    await admin.scan(service, 'A100', { scannedAt: '2026-01-01T00:00:00Z' });

    await setConnected(true);

    expect(await screen.findByText('1 conflict')).toBeOnTheScreen();
  });
});
