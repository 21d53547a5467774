import pLimit from 'p-limit';
import { Platform } from 'react-native';
import NfcManager, { NfcAdapter, NfcError, NfcEvents, NfcTech } from 'react-native-nfc-manager';
import { resultOfTag } from './nfcTags.js';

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

// A request must have ended before the next begins.
const oneAtATime = pLimit(1);
let isStarted = false;

/** Android reads tags for as long as an app listens. iOS reads one for each sheet that it shows. */
export const nfc = {
  isSupported: () => NfcManager.isSupported(),
  ...(Platform.OS === 'android' ? { watchTags } : { readTag }),
};

async function startOnce() {
  if (!isStarted) await NfcManager.start();
  isStarted = true;
}

/** Holds reader mode until the returned function is called. */
function watchTags({ onTag, onSwitched }) {
  const inTurn = (step) => oneAtATime(step).catch((cause) => onTag({ problem: 'failed', cause }));

  async function holdReaderMode() {
    await startOnce();
    await NfcManager.registerTagEvent(READER_MODE);
    onSwitched(await NfcManager.isEnabled());
  }

  NfcManager.setEventListener(NfcEvents.DiscoverTag, (tag) => onTag(resultOfTag(tag)));
  NfcManager.setEventListener(NfcEvents.StateChanged, () => inTurn(holdReaderMode));
  inTurn(holdReaderMode);
  return () => {
    NfcManager.setEventListener(NfcEvents.DiscoverTag, null);
    NfcManager.setEventListener(NfcEvents.StateChanged, null);
    inTurn(() => NfcManager.unregisterTagEvent());
  };
}

function readTag({ prompt, signal }) {
  const reading = oneAtATime(() => readBehindSheet(prompt, signal).catch(asProblem));
  oneAtATime(() => NfcManager.cancelTechnologyRequest());
  return reading;
}

async function readBehindSheet(alertMessage, signal) {
  await startOnce();
  if (signal.aborted) return { problem: 'cancelled' };

  await Promise.race([
    NfcManager.requestTechnology(TECHNOLOGIES, { alertMessage }),
    new Promise((resolve) => signal.addEventListener('abort', resolve)),
  ]);
  if (signal.aborted) return { problem: 'cancelled' };

  const tag = await NfcManager.getTag();
  if (!tag.ndefMessage) await checkTagIsNear();
  return resultOfTag(tag);
}

/** iOS gives a tag that was pulled away too soon as one without records, whose id would be scanned. */
async function checkTagIsNear() {
  try {
    await NfcManager.ndefHandler.getNdefStatus();
  } catch (error) {
    // Any other error only says that this tag cannot hold records.
    const { TagConnectionLost, TagNotConnected } = NfcError;
    if (error instanceof TagConnectionLost || error instanceof TagNotConnected) throw error;
  }
}

function asProblem(cause) {
  const wasLeft = cause instanceof NfcError.UserCancel || cause instanceof NfcError.Timeout;
  return wasLeft ? { problem: 'cancelled' } : { problem: 'failed', cause };
}
