import { spellTagId } from '@scanstead/core/reads.js';
import { createTurns } from '@scanstead/core/turns.js';
import { Platform } from 'react-native';
import NfcManager, { Ndef, NfcAdapter, NfcError, NfcTech } from 'react-native-nfc-manager';

const TECHNOLOGIES = [NfcTech.Ndef, NfcTech.NfcA, NfcTech.NfcB, NfcTech.NfcV, NfcTech.IsoDep];
/** Outside reader mode, Android pauses the app at each tag and plays a sound of its own. */
const READER_MODE = {
  isReaderModeEnabled: true,
  readerModeFlags:
    NfcAdapter.FLAG_READER_NFC_A |
    NfcAdapter.FLAG_READER_NFC_B |
    NfcAdapter.FLAG_READER_NFC_V |
    NfcAdapter.FLAG_READER_NO_PLATFORM_SOUNDS,
};
/** The parts of a text record's first byte. */
const UTF_16_FLAG = 0x80;
const LANGUAGE_LENGTH_MASK = 0x3f;

// A request made before the last one is cancelled is refused.
const inTurn = createTurns();
let isStarted = false;

export const nfc = {
  isSupported: () => NfcManager.isSupported(),

  /** Waits for one tag. Gives `{ text }`, or a `{ problem }`: cancelled, off or failed. */
  readTag({ prompt, signal }) {
    const reading = inTurn(() => read(prompt, signal).catch(asProblem));
    // Cancelling takes Android a second, which the scan need not wait for.
    inTurn(cancel);
    return reading;
  },
};

function cancel() {
  return NfcManager.cancelTechnologyRequest();
}

async function read(alertMessage, signal) {
  if (!isStarted) await NfcManager.start();
  isStarted = true;
  if (!(await NfcManager.isEnabled())) return { problem: 'off' };
  if (signal.aborted) return { problem: 'cancelled' };

  await Promise.race([
    NfcManager.requestTechnology(TECHNOLOGIES, { alertMessage, ...READER_MODE }),
    new Promise((resolve) => signal.addEventListener('abort', resolve)),
  ]);
  if (signal.aborted) return { problem: 'cancelled' };

  const tag = await NfcManager.getTag();
  if (!tag.ndefMessage && Platform.OS === 'ios') await checkStillThere();
  const text = tag.ndefMessage?.map(textOfRecord).find(Boolean) ?? (tag.id && spellTagId(tag));
  return text ? { text } : { problem: 'failed' };
}

/** iOS gives a tag that was pulled away too soon as one without records, whose id would be scanned. */
async function checkStillThere() {
  try {
    await NfcManager.ndefHandler.getNdefStatus();
  } catch (error) {
    const { TagConnectionLost, TagNotConnected } = NfcError;
    if (error instanceof TagConnectionLost || error instanceof TagNotConnected) throw error;
  }
}

function asProblem(error) {
  const wasLeft = error instanceof NfcError.UserCancel || error instanceof NfcError.Timeout;
  return { problem: wasLeft ? 'cancelled' : 'failed' };
}

function textOfRecord(record) {
  const isA = (type) => Ndef.isType(record, Ndef.TNF_WELL_KNOWN, type);
  if (isA(Ndef.RTD_URI)) return Ndef.uri.decodePayload(record.payload);
  if (!isA(Ndef.RTD_TEXT)) return null;

  const [status, ...rest] = record.payload;
  if (status & UTF_16_FLAG) return fromUtf16(rest.slice(status & LANGUAGE_LENGTH_MASK));
  return Ndef.text.decodePayload(record.payload);
}

/** The library takes every text record for UTF-8. */
function fromUtf16(bytes) {
  const view = new DataView(Uint8Array.from(bytes).buffer);
  const isLittleEndian = bytes[0] === 0xff && bytes[1] === 0xfe;
  const units = Array.from({ length: bytes.length / 2 }, (_, index) =>
    view.getUint16(2 * index, isLittleEndian),
  );
  return String.fromCharCode(...units).replace(/^\uFEFF/, '');
}
