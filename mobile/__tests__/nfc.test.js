import { Platform } from 'react-native';
import NfcManager, { Ndef, NfcError } from 'react-native-nfc-manager';
import { nfc } from '../device/nfc.js';

// The library's records and errors are real. Only its calls to the phone are replaced.
jest.mock('react-native-nfc-manager', () => {
  const { NativeModules } = jest.requireActual('react-native');
  NativeModules.NfcManager = { addListener() {}, removeListeners() {} };
  return { ...jest.requireActual('react-native-nfc-manager'), __esModule: true, default: {} };
});

beforeEach(() => {
  Object.assign(NfcManager, {
    start: async () => {},
    isEnabled: async () => true,
    ndefHandler: { getNdefStatus: jest.fn(async () => ({ status: 1, capacity: 0 })) },
    requestTechnology: jest.fn(async () => 'Ndef'),
    cancelTechnologyRequest: jest.fn(async () => {}),
  });
});

function read(tag, signal = new AbortController().signal) {
  NfcManager.getTag = async () => ({ id: '04a1b2c3', ...tag });
  return nfc.readTag({ prompt: 'Hold the phone against the tag.', signal });
}

const settled = () => new Promise((resolve) => setImmediate(resolve));

afterEach(settled);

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

test('on iOS, a tag pulled away before its records were read is not taken for its id', async () => {
  NfcManager.ndefHandler.getNdefStatus.mockRejectedValue(new NfcError.TagConnectionLost());

  expect(await read()).toEqual(
    Platform.select({ ios: { problem: 'failed' }, android: { text: '04A1B2C3' } }),
  );
});

test('NFC that is switched off is named as the problem', async () => {
  NfcManager.isEnabled = async () => false;

  expect(await read()).toEqual({ problem: 'off' });
});

test.each([
  ['cancelled', new NfcError.UserCancel()],
  ['failed', new NfcError.TagConnectionLost()],
])('a read that was %s says so', async (problem, error) => {
  NfcManager.requestTechnology.mockRejectedValue(error);

  expect(await read()).toEqual({ problem });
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
