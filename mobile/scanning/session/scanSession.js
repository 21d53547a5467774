import { createStore } from 'zustand/vanilla';
import { watchService } from '../../sync/triggers.js';
import { createCamera } from '../camera.js';
import { createLiveReader } from '../liveReader.js';
import { createRecentCodes } from '../recentCodes.js';
import { clearResult, showProblem } from './card.js';
import { startingInputs } from './inputs.js';
import { watchForVisitorLeaving } from './kioskVisit.js';
import { watchOpenRun } from './openRun.js';
import { scanRead } from './scanRead.js';
import { isCameraArmed, modeOf } from './selectors.js';
import { initialState } from './state.js';
import { watchTags } from './tags.js';
import { createTally } from './tally.js';
import { startTimers } from './timers.js';
import { runWhile } from './watchStore.js';

/**
 * All that one open Scan screen holds. The other files of this folder take it as `session`, and
 * every reader leads to `scanRead`.
 *
 * @typedef {object} ScanSession
 * @property {object} phone
 * @property {object} store A zustand store of what state.js lists.
 * @property {ScanScreenActions} screen
 * @property {object} camera From `createCamera`.
 * @property {object} liveReader From `createLiveReader`. The camera's frames go to it.
 * @property {object} recentCodes From `createRecentCodes`.
 * @property {object} tally From `createTally`.
 */

/**
 * What only the screen can do.
 *
 * @typedef {object} ScanScreenActions
 * @property {(words: string) => void} speak Tells a screen reader.
 * @property {(asking: { serviceId, scanIds, askAt }) => void} openQuestions
 * @property {() => void} bringToFront Closes the screens that lie over Scan.
 */

/**
 * `view` is the size of the camera's picture until that has been measured.
 *
 * @returns {ScanSession}
 */
export function createScanSession(phone, { service, screen, view }) {
  const store = createStore(() => ({
    ...initialState(phone, service),
    inputs: startingInputs(phone, service),
  }));
  const camera = createCamera(phone, view);
  const recentCodes = createRecentCodes();
  const liveReader = createLiveReader({
    now: phone.device.now,
    camera,
    recentCodes,
    getAim: () => aimOf(store.getState()),
    isArmed: () => isCameraArmed(store.getState()),
    onRead: (read) => scanRead(session, read),
    onProblem: (problem) => showProblem(session, problem),
  });

  const session = { phone, store, screen, camera, liveReader, recentCodes, tally: createTally() };
  return session;
}

function aimOf(state) {
  return { service: state.service, mode: modeOf(state), window: state.window };
}

/** Starts what runs while Scan is open. Returns the function that stops it. */
export function startScanSession(session) {
  const { phone, store } = session;
  const stops = [
    watchService(phone, store.getState().service.id),
    phone.device.location.watch(
      (place) => store.setState({ place }),
      (error) => reportError(phone, error),
    ),
    runWhile(store, ({ inFront, service }) => inFront || service.kiosk, phone.device.stayAwake),
    watchOpenRun(session),
    watchTags(session),
    ...startTimers(session),
    ...watchForVisitorLeaving(session),
  ];
  return () => {
    for (const stop of stops) stop();
    clearResult(session);
  };
}
