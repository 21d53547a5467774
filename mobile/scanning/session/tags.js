import { strings } from '../../locales/index.js';
import { reportError } from '../../state/reportError.js';
import { readOfText } from '../typedReads.js';
import { clearResult, showNotSaved, showProblem } from './card.js';
import { scanRead } from './scanRead.js';
import { isReady, usesTags } from './selectors.js';
import { runWhile } from './watchStore.js';

const words = strings.scan.nfc;

/** Reads NFC tags whenever the session wants them. Returns the function that stops it. */
export function watchTags(session) {
  const { phone, store } = session;
  phone.device.nfc.isSupported().then(
    (isSupported) => store.setState({ tagReader: isSupported ? 'idle' : 'unsupported' }),
    (error) => reportError(phone, error),
  );

  return store.getState().tagsNeedPress
    ? runWhile(store, wantsNextTag, () => askForTags(session))
    : runWhile(store, usesTags, () => listenForTags(session));
}

export function startReadingTags(session) {
  clearResult(session);
  session.store.setState({ tagReader: 'waiting' });
}

export function stopReadingTags({ store }) {
  if (store.getState().tagReader === 'waiting') store.setState({ tagReader: 'idle' });
}

/** This goes on behind a card or Questions, since Android opens the browser for a tag that no app takes. */
function listenForTags(session) {
  return session.phone.device.nfc.watchTags({
    onTag: (result) => scanTag(session, result),
    onSwitched: (isOn) => session.store.setState({ tagReader: isOn ? 'waiting' : 'off' }),
  });
}

function wantsNextTag(state) {
  return state.tagReader === 'waiting' && isReady(state);
}

/** With auto-next, asks for tag after tag until the operator stops it or a read fails. */
function askForTags(session) {
  const { phone, store } = session;
  const stop = new AbortController();
  const { signal } = stop;

  async function askForTag() {
    const result = await phone.device.nfc.readTag({ prompt: words.waiting.message, signal });
    if (signal.aborted) return;
    const { autoNext, kiosk } = store.getState().service;
    if (result.problem || !autoNext || kiosk) stopReadingTags(session);
    scanTag(session, result);
    // A tag that made no scan leaves Scan ready.
    if (!signal.aborted) askForTag();
  }

  askForTag();
  return () => stop.abort();
}

function scanTag(session, { text, problem, cause }) {
  if (cause) reportError(session.phone, cause);
  if (problem === 'cancelled') showProblem(session, words.problems.cancelled);
  else if (problem) showNotSaved(session, words.problems[problem]);
  else scanRead(session, readOfText(text, 'nfc'));
}
