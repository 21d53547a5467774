import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { SectionList } from 'react-native';
import { refuse } from '../../../test/fakeApi/refuse.js';
import { newOperator } from '../../../test/support/callers.js';
import { answerScans } from '../../scanning/changeScans.js';
import { startSession } from '../../state/session.js';
import { syncNow } from '../../sync/triggers.js';
import { ask } from '../support/ask.js';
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

  test('the Conflicts chip leaves only the conflicts', async () => {
    const { admin, service, scan, setConnected } = await openTab('/history');
    await setConnected(false);
    await scan('A100', 'B200');
    await admin.scan(service, 'A100', { scannedAt: '2026-01-01T00:00:00Z' });
    await setConnected(true);

    fireEvent.press(await screen.findByText('Conflicts'));

    await waitFor(() => expect(screen.queryByText('B200')).toBeNull());
    expect(screen.getByText('A100')).toBeOnTheScreen();
  });

  test('a GS1 separator in a value can be seen', async () => {
    const { scan } = await openTab('/history');

    await scan('10L7\x1d21S');

    expect(await screen.findByText('10L7‹GS›21S')).toBeOnTheScreen();
  });

  test('a contact card is listed by whose it is', async () => {
    const { scan } = await openTab('/history');

    await scan('BEGIN:VCARD\nVERSION:3.0\nN:Müller;Eva\nORG:Acme\nEND:VCARD');

    expect(await screen.findByText('Eva Müller, Acme')).toBeOnTheScreen();
  });

  test('a refused scan shows why, and Retry sends it again', async () => {
    const { server, scan } = await openTab('/history', { duplicates: 'allow' });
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

describe('a service that has been taken away', () => {
  const questions = [{ id: 'seat', type: 'text', prompt: 'Which seat?' }];

  async function takeAway({ admin, service, phone }) {
    await admin.patch(`/services/${service.id}`, { archived: true });
    await act(() => syncNow(phone));
  }

  test('lets its open questions be finished', async () => {
    const asked = await ask(questions);
    await typeInto(/Which seat/, '12F');
    await takeAway(asked);

    await tap('Submit');

    expect(await asked.answers()).toMatchObject([{ value: '12F' }]);
  });

  test('keeps its name and prompts in the details of its scans', async () => {
    const opened = await openTab('/history', { questions });
    const { id } = await opened.scan('A100');
    const answers = [{ questionId: 'seat', value: '12F' }];
    await act(() => answerScans(opened.phone, [id], questions, answers));
    await takeAway(opened);

    await tap(/A100/);

    expect(await screen.findByText('Which seat?')).toBeOnTheScreen();
    expect(screen.getByText('Main gate')).toBeOnTheScreen();
  });
});

describe('a picture that the phone has removed', () => {
  const questions = [{ id: 'photo', type: 'photo', prompt: 'Damage' }];

  async function historyWithRemovedPicture() {
    const opened = await openTab('/history', { questions });
    const { id } = await opened.scan('A100');
    const answers = [{ questionId: 'photo', value: '', mediaPath: '1.jpg' }];
    await act(() => answerScans(opened.phone, [id], questions, answers));
    await opened.phone.db.runAsync('update media set on_phone = 0');
    return opened;
  }

  test('is fetched from the server', async () => {
    const { server } = await historyWithRemovedPicture();
    server.calls['GET /media/:id/photo'] = () => 'BYTES';
    global.FileReader = class {
      readAsDataURL(bytes) {
        this.result = `data:${bytes}`;
        this.onload();
      }
    };

    await tap(/A100/);

    await waitFor(() =>
      expect(screen.getByLabelText('Damage').props.source.uri).toMatch(/^data:.*BYTES/),
    );
  });

  test('says offline where it is', async () => {
    const { setConnected } = await historyWithRemovedPicture();
    await setConnected(false);

    await tap(/A100/);
    await letTimePass(10_000);

    expect(await screen.findByText(/kept only on the server/)).toBeOnTheScreen();
  });
});
