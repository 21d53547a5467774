/** Questions about a scan session's state, for its own code and for `useScanState`. */

import { findUseCase } from '@scanstead/core/useCases/index.js';
import { inputsOf } from '@scanstead/core/useCases/inputs.js';
import { isHandsFree } from '../modes.js';
import { needsChoice } from '../outcomeFacts.js';
import { PHASE } from './state.js';

/** Nobody stands by a kiosk to press a trigger or close a list. */
export function modeOf({ service, chosenMode }) {
  if (!service.kiosk) return chosenMode;
  return isHandsFree(service.defaultMode) ? service.defaultMode : 'single';
}

export function captureTypeOf({ service, chosenCaptureType }) {
  return service.kiosk ? 'camera' : chosenCaptureType;
}

/** The camera's mode, or else the capture type. It decides the hint and the big button. */
export function readMethodOf(state) {
  const captureType = captureTypeOf(state);
  return captureType === 'camera' ? modeOf(state) : captureType;
}

export function usesCamera(state) {
  return ['camera', 'ocr'].includes(captureTypeOf(state));
}

/** A kiosk reads tags beside its camera. */
export function usesTags(state) {
  const isChosen = state.service.kiosk || captureTypeOf(state) === 'nfc';
  return isChosen && state.tagReader !== 'unsupported';
}

export function isCovered({ inFront, sheet }) {
  return !inFront || sheet !== null;
}

export function lacksRun({ service, run }) {
  return Boolean(findUseCase(service)?.run) && !run;
}

/** An order or a hand-over is one visitor's. A count or a route is the staff's, and outlasts any pause. */
export function hasVisitorRuns({ service }) {
  const run = findUseCase(service)?.run;
  return Boolean(run?.cancelsWhenLeft || run?.closesWhenLeft);
}

/** Whether a run must be started, or a gate picked, before anything is scanned. */
export function needsSetUp(state) {
  const isMissing = ({ name, staffOnly }) => staffOnly && !state.inputs[name];
  return lacksRun(state) || inputsOf(state.service).some(isMissing);
}

export function isReady(state) {
  return state.phase === PHASE.ready && !isCovered(state) && !needsSetUp(state);
}

/** Whether a code in the camera's live picture is to be scanned now. */
export function isCameraArmed(state) {
  const readMethod = readMethodOf(state);
  if (readMethod === 'triggering') return state.phase === PHASE.searching && !isCovered(state);
  return isHandsFree(readMethod) && isReady(state) && !state.isAskingStillThere;
}

/** Whether the card asks for Record anyway, Retry or Skip. */
export function awaitsChoice({ service, outcome }) {
  return outcome !== null && needsChoice(service, outcome);
}

/** Whether the camera re-arms after this card without a press. A kiosk's always does. */
export function hasAutoNext(state) {
  return state.service.kiosk || (state.service.autoNext && !awaitsChoice(state));
}
