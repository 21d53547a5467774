/** The operator's controls: the mode, the capture type and the big button. */

import { strings } from '../../locales/index.js';
import { TEXT_GUIDE } from '../modes.js';
import { settleText } from '../settleText.js';
import { findManyCodes } from './batch.js';
import { clearResult, showProblem } from './card.js';
import { readMethodOf } from './selectors.js';
import { openSheet } from './sheets.js';
import { PHASE } from './state.js';
import { stopReadingTags } from './tags.js';

export function chooseMode(session, chosenMode) {
  clearResult(session);
  session.store.setState({ chosenMode, sheet: null });
}

export function chooseCaptureType(session, chosenCaptureType) {
  stopReadingTags(session);
  clearResult(session);
  session.store.setState({ chosenCaptureType });
}

/** `resize` gets the size of Framing's window, and returns the new one. */
export function resizeWindow({ store }, resize) {
  store.setState(({ window }) => ({ window: resize(window) }));
}

/** What the big button does, by read method. Tags have a button of their own. */
const TRIGGERS = {
  triggering: ({ store }) => store.setState({ phase: PHASE.searching }),
  batch: (session) => searchPicture(session, findManyCodes),
  selecting: (session) => searchPicture(session, findManyCodes),
  ocr: (session) => searchPicture(session, findPrintedText),
  keyboard: (session) => openSheet(session, { kind: 'text', text: '', captureType: 'manual' }),
};

export function pressTrigger(session) {
  clearResult(session);
  const trigger = TRIGGERS[readMethodOf(session.store.getState())];
  return trigger(session);
}

/** Runs `search` with a signal that is aborted as soon as the operator has moved on. */
async function searchPicture(session, search) {
  const { store } = session;
  const stop = new AbortController();
  store.setState({ phase: PHASE.searching });
  const unsubscribe = store.subscribe(({ phase, batch }) => {
    const isAwaited = batch ? !batch.finished : phase === PHASE.searching;
    if (!isAwaited) stop.abort();
  });
  await search(session, stop.signal);
  unsubscribe();
}

async function findPrintedText(session, signal) {
  const { text, problem } = await readGuideBox(session);
  if (signal.aborted) return;
  clearResult(session);
  if (text) openSheet(session, { kind: 'text', text, captureType: 'ocr' });
  else showProblem(session, problem ?? strings.scan.problems.noText);
}

async function readGuideBox(session) {
  const { camera } = session;
  try {
    const { text } = await camera.readText(await camera.takeStill(TEXT_GUIDE));
    return { text: await likeliestSpelling(session, text) };
  } catch (error) {
    return { problem: error.message };
  }
}

/** The operator checks the text next, so it can stand as it was read if the look-up fails. */
async function likeliestSpelling({ phone, store }, text) {
  try {
    return await settleText(phone, store.getState().service, text);
  } catch (error) {
    reportError(phone, error);
    return text;
  }
}

/** Another screen that comes over Scan ends a search, since the camera stops. */
export function setInFront(session, inFront) {
  const { phase, batch } = session.store.getState();
  if (!inFront && (batch || phase === PHASE.searching)) clearResult(session);
  session.store.setState({ inFront });
}
