import { Platform } from 'react-native';
import NfcManager, { Ndef, NfcError, NfcEvents } from 'react-native-nfc-manager';
import { nfc } from '../../device/nfc.js';

// The library's records and errors are real. Only its calls to the phone are replaced.
jest.mock('react-native-nfc-manager', () => {
  const { NativeModules } = jest.requireActual('react-native');
  NativeModules.NfcManager = { addListener() {}, removeListeners() {} };
  return { ...jest.requireActual('react-native-nfc-manager'), __esModule: true, default: {} };
});

const listeners = {};

beforeEach(() => {
  Object.assign(NfcManager, {
    start: async () => {},
    isEnabled: async () => true,
    ndefHandler: { getNdefStatus: jest.fn(async () => ({ status: 1, capacity: 0 })) },
    requestTechnology: jest.fn(async () => 'Ndef'),
    cancelTechnologyRequest: jest.fn(async () => {}),
    registerTagEvent: jest.fn(async () => {}),
    unregisterTagEvent: jest.fn(async () => {}),
    setEventListener: (name, listener) => Object.assign(listeners, { [name]: listener }),
  });
});

const settled = () => new Promise((resolve) => setImmediate(resolve));

afterEach(settled);

async function watch() {
  const heard = { onTag: jest.fn(), onSwitched: jest.fn() };
  const stop = nfc.watchTags(heard);
  await settled();
  return { ...heard, stop };
}

/** Holds a tag to the phone, in the way that this platform reports it. */
async function read(fields, signal = new AbortController().signal) {
  const tag = { id: '04a1b2c3', ...fields };
  if (Platform.OS === 'ios') {
    NfcManager.getTag = async () => tag;
    return nfc.readTag({ prompt: 'Hold the phone against the tag.', signal });
  }
  const { onTag } = await watch();
  listeners[NfcEvents.DiscoverTag](tag);
  return onTag.mock.lastCall[0];
}

test('a text record gives its text', async () => {
  expect(await read({ ndefMessage: [Ndef.textRecord('Tür 3')] })).toEqual({ text: 'Tür 3' });
});

test('a URI record gives its whole address', async () => {
  const text = 'https://example.com/c1';

  expect(await read({ ndefMessage: [Ndef.uriRecord(text)] })).toEqual({ text });
});

test('text in UTF-16 reads the same', async () => {
  const payload = [0x82, ...Buffer.from('en'), ...Buffer.from('\uFEFFTür 3', 'utf16le')];

  const result = await read({ ndefMessage: [{ ...Ndef.textRecord(''), payload }] });

  expect(result).toEqual({ text: 'Tür 3' });
});

test('a tag with neither gives its id', async () => {
  const ndefMessage = [Ndef.androidApplicationRecord('com.example')];

  expect(await read({ ndefMessage })).toEqual({ text: '04A1B2C3' });
});

test('an ISO 15693 tag has one value on both platforms', async () => {
  const tag = Platform.select({
    android: { id: '44332211000104E0', techTypes: ['android.nfc.tech.NfcV'] },
    ios: { id: 'E004010011223344', tech: 'iso15693' },
  });

  expect(await read(tag)).toEqual({ text: 'E004010011223344' });
});

test('an id that changes at every read is refused', async () => {
  expect(await read({ id: '08A1B2C3' })).toEqual({ problem: 'changingId' });
});

test('a tag with such an id is still read by its record', async () => {
  const tag = { id: '08A1B2C3', ndefMessage: [Ndef.textRecord('C1')] };

  expect(await read(tag)).toEqual({ text: 'C1' });
});

test('a phone without NFC says so', async () => {
  NfcManager.isSupported = async () => false;

  expect(await nfc.isSupported()).toBe(false);
});

if (Platform.OS === 'android') {
  test('reader mode is held from one tag to the next', async () => {
    await read();
    await settled();

    expect(NfcManager.registerTagEvent.mock.calls).toMatchObject([[{ isReaderModeEnabled: true }]]);
    expect(NfcManager.unregisterTagEvent).not.toHaveBeenCalled();
  });

  test('reader mode ends with the watch', async () => {
    const { stop } = await watch();

    stop();
    await settled();

    expect(NfcManager.unregisterTagEvent).toHaveBeenCalledTimes(1);
  });

  test('NFC that is off is said to be so, until it is switched on', async () => {
    NfcManager.isEnabled = async () => false;
    const { onSwitched } = await watch();
    NfcManager.isEnabled = async () => true;

    await listeners[NfcEvents.StateChanged]({ state: 'on' });

    expect(onSwitched.mock.calls).toEqual([[false], [true]]);
  });
}

if (Platform.OS === 'ios') {
  test('a tag pulled away before its records were read is not taken for its id', async () => {
    const cause = new NfcError.TagConnectionLost();
    NfcManager.ndefHandler.getNdefStatus.mockRejectedValue(cause);

    expect(await read()).toEqual({ problem: 'failed', cause });
  });

  test.each([
    ['cancelled', new NfcError.UserCancel()],
    ['failed', new NfcError.TagConnectionLost()],
  ])('a read that was %s says so', async (problem, error) => {
    NfcManager.requestTechnology.mockRejectedValue(error);

    expect((await read()).problem).toBe(problem);
  });

  test('stopping a read ends the phone’s request', async () => {
    NfcManager.requestTechnology.mockReturnValue(new Promise(() => {}));
    const stop = new AbortController();
    read({}, stop.signal);
    await settled();

    stop.abort();
    await settled();

    expect(NfcManager.cancelTechnologyRequest).toHaveBeenCalledTimes(1);
  });

  test('the next request waits until the last is cancelled', async () => {
    let finishCancelling;
    NfcManager.cancelTechnologyRequest.mockReturnValue(
      new Promise((resolve) => {
        finishCancelling = resolve;
      }),
    );
    await read();

    read();
    await settled();

    expect(NfcManager.requestTechnology).toHaveBeenCalledTimes(1);
    finishCancelling();
  });
}
