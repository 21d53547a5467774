import { act, fireEvent, screen } from '@testing-library/react-native';
import { SectionList } from 'react-native';
import { refuse } from '../../../test/fakeApi/refuse.js';
import { newOperator } from '../../../test/support/callers.js';
import { startSession } from '../../state/session.js';
import { openTab } from '../support/openTab.js';
import { letTimePass, renderApp, tap, typeInto } from '../support/renderApp.js';

describe('History', () => {
  test('an offline scan is pending', async () => {
    const { scan, setConnected } = await openTab('/history');
    await setConnected(false);

    await scan('A100');

    expect(await screen.findByText('Pending')).toBeOnTheScreen();
  });

  test('three offline scans are synced once each after reconnecting', async () => {
    const { server, scan, setConnected } = await openTab('/history');
    await setConnected(false);
    for (const value of ['A100', 'B200', 'C300']) await scan(value);

    await setConnected(true);

    expect(await screen.findAllByText('Synced')).toHaveLength(3);
    expect(server.data.scans.map(({ value }) => value)).toEqual(['A100', 'B200', 'C300']);
  });

  test('a GS1 separator in a value can be seen', async () => {
    const { scan } = await openTab('/history');

    await scan('10L7\x1d21S');

    expect(await screen.findByText('10L7‹GS›21S')).toBeOnTheScreen();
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

  test("an operator cannot open someone else's scan by its link", async () => {
    const { server, admin, phone, scan } = await openTab('/history');
    const { id } = await scan('A100');
    screen.unmount();
    await startSession(phone, (await newOperator(server, admin, [])).session);

    await renderApp(phone, `/scans/${id}`);

    expect(await screen.findByText('Scan not found')).toBeOnTheScreen();
  });

  test('the value can be copied', async () => {
    const { phone } = await openDetails();

    await tap('Copy value');

    expect(phone.device.copyText).toHaveBeenCalledWith('A100');
  });
});
