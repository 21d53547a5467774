import { act, fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl, SectionList } from 'react-native';
import { createFakeServer } from '../../test/fakeApi/index.js';
import { refuse } from '../../test/fakeApi/refuse.js';
import { newAdmin, newOperator, PASSWORD, serviceWithRows } from '../../test/support/callers.js';
import { answerScans } from '../scanning/changeScans.js';
import { openTab } from './support/openTab.js';
import { letTimePass, renderApp, tap, testPhone, typeInto } from './support/renderApp.js';

async function pullToRefresh() {
  await act(async () => fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh'));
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
    expect(screen.getByText('2 unsynced scans')).toBeOnTheScreen();
    expect(screen.getByText('Ready offline')).toBeOnTheScreen();
    expect(screen.getByText('Updated 2 minutes ago')).toBeOnTheScreen();
  });

  test('a download that broke off shows how far it came', async () => {
    const { server, admin } = await openTab('/');
    await serviceWithRows(admin, ['T1']);
    const values = [{ value: 'T1', response: '', status: 'valid', columns: {}, deleted: false }];
    const firstPage = { values, rowCount: 1000, cursor: '1', more: true, fromStart: true };
    server.data.services.shift();
    server.calls['GET /databases/:id/values'] = ({ query }) =>
      query.cursor ? refuse(503, 'busy', 'Busy.') : firstPage;

    await pullToRefresh();

    expect(await screen.findByText('Download paused · 1 of 1,000')).toBeOnTheScreen();
  });

  test('a photo that the server could not take yet is shown as waiting', async () => {
    const { server, phone, scan } = await openTab('/');
    server.calls['POST /media'] = () => refuse(503, 'busy', 'Busy.');
    const { id } = await scan('A100');
    const photo = { questionId: 'q', value: '', mediaPath: '1.jpg' };

    await act(() => answerScans(phone, [id], [], [photo]));
    await letTimePass(0);

    expect(screen.getByText('1 photo waiting')).toBeOnTheScreen();
  });
});

describe('History', () => {
  test('three offline scans are pending, then synced once each after reconnecting', async () => {
    const { server, scan, setConnected } = await openTab('/history');
    await setConnected(false);
    for (const value of ['A100', 'B200', 'C300']) await scan(value);
    expect(await screen.findAllByText('Pending')).toHaveLength(3);

    await setConnected(true);

    expect(await screen.findAllByText('Synced')).toHaveLength(3);
    expect(server.data.scans.map(({ value }) => value)).toEqual(['A100', 'B200', 'C300']);
  });

  test('a refused scan shows why, and Retry sends it again', async () => {
    const { server, scan } = await openTab('/history');
    const takeScans = server.calls['POST /scans'];
    server.calls['POST /scans'] = () => refuse(400, 'bad_request', 'The station is too long.');
    await scan('A100');
    await screen.findByText('The station is too long.');
    server.calls['POST /scans'] = takeScans;

    await tap('Retry');

    expect(await screen.findByText('Synced')).toBeOnTheScreen();
  });

  test('a ticket that another gate let in meanwhile is marked as a conflict', async () => {
    const { admin, service, scan, setConnected } = await openTab('/history');
    await setConnected(false);
    await admin.scan(service, 'A100');
    await scan('A100');

    await setConnected(true);

    expect(await screen.findByText('Conflict')).toBeOnTheScreen();
  });

  test('a search without matches differs from having no scans', async () => {
    const { scan } = await openTab('/history');
    await screen.findByText('No scans yet');
    await scan('A100');

    await typeInto('Search codes and names', 'Z9');

    expect(await screen.findByText('No matching scans')).toBeOnTheScreen();
  });

  test('older scans load at the end of the list', async () => {
    const { scan } = await openTab('/history');
    await scan(...Array.from({ length: 60 }, (_, index) => `T${index}`));
    await screen.findByText('T59');
    const list = screen.UNSAFE_getByType(SectionList);

    await act(async () => fireEvent(list, 'endReached'));
    await letTimePass(0);

    expect(list.props.sections[0].data).toHaveLength(60);
  });
});

describe('scan details', () => {
  async function openDetails(read) {
    const opened = await openTab('/history');
    await opened.scan({ value: 'A100', ...read });
    await tap(/A100/);
    await screen.findByText('Scanned by');
    return opened;
  }

  test('details say who scanned, how, and that there was no location', async () => {
    const { admin } = await openDetails();

    expect(screen.getByText(admin.user.username)).toBeOnTheScreen();
    expect(screen.getByText('Camera · Single')).toBeOnTheScreen();
    expect(screen.getByText('No location')).toBeOnTheScreen();
  });

  test("GS1 fields are shown in people's words", async () => {
    await openDetails({ gs1: { 17: '271231' } });

    expect(screen.getByText('31 December 2027')).toBeOnTheScreen();
  });

  test('the place opens in the maps app', async () => {
    const { phone } = await openDetails({ place: { lat: 52.52, lng: 13.405 } });

    await tap(/Open in Maps/, 'link');

    expect(phone.device.showOnMap).toHaveBeenCalledWith({ lat: 52.52, lng: 13.405 });
  });

  test('the value can be copied', async () => {
    const { phone } = await openDetails();

    await tap('Copy value');

    expect(phone.device.copyText).toHaveBeenCalledWith('A100');
  });
});

describe('Settings', () => {
  test('Sync now says why it failed', async () => {
    const { server } = await openTab('/settings');
    server.calls['GET /services'] = () => refuse(400, 'bad_request', 'Update the app.');

    await tap(/Sync now/);

    expect(await screen.findByText('Update the app.')).toBeOnTheScreen();
  });

  test('the station name goes with the next scan', async () => {
    const { scan } = await openTab('/settings');
    await tap(/Station name/);

    await typeInto('Gate, store or desk', ' North gate ');
    await tap('Save');

    expect(await scan('A100')).toMatchObject({ station: 'North gate' });
  });

  test('a character that lots can hold is refused as the GS1 separator', async () => {
    await openTab('/settings');
    await tap(/GS1 separator/);

    await typeInto('Separator character', '-');
    await tap('Save');

    expect(await screen.findByText(/Use one symbol/)).toBeOnTheScreen();
  });

  test('sound can be switched off', async () => {
    const { phone } = await openTab('/settings');

    await act(async () => fireEvent(screen.getByLabelText('Sound'), 'valueChange', false));

    expect(phone.preferences.getState()).toMatchObject({ sound: false, haptics: true });
  });

  test('signing out with unsent work warns first', async () => {
    const { phone, scan, setConnected } = await openTab('/settings');
    await setConnected(false);
    await scan('A100');

    await tap('Sign out');
    expect(screen.getByText(/^1 unsynced scan. This work stays/)).toBeOnTheScreen();

    await tap('Sign out anyway');
    expect(phone.account.getState().user).toBeNull();
  });
});
