import { namedSymbologies } from '@scanstead/core/barcodes/rules.js';
import { needsStills } from '@scanstead/core/barcodes/symbologies.js';
import { createStore } from 'zustand/vanilla';
import { boxInView } from './boxes.js';
import { isRunning } from './camera.js';
import { searchedArea, skipReasonFor } from './modes.js';
import { createReadPicker, OUT_OF_VIEW_MS } from './readPicker.js';

const NOTHING_IN_VIEW = { codes: [], skipReason: null };
/** How often a still is taken for a service with types that the live camera cannot read. */
const STILL_INTERVAL_MS = 1_000;

/**
 * Turns the camera's live frames into reads for `onRead`. When frames are not enough it takes a still:
 * a full-size photo, in which the app's own decoder finds every code.
 * `getAim` gives the present `{ service, mode, window }`, and `isArmed` whether a read is wanted now.
 *
 * `codesInView` is a store of its own, so that a frame redraws only the boxes and the hint.
 */
export function createLiveReader({ now, camera, recentCodes, getAim, isArmed, onRead, onProblem }) {
  const readPicker = createReadPicker(recentCodes);
  const codesInView = createStore(() => NOTHING_IN_VIEW);
  const cameraRuns = () => isRunning(camera.store.getState());
  let clearTimer = null;
  let isTakingStill = false;
  let lastStillFailed = false;

  function currentAim() {
    const { service, mode, window } = getAim();
    return { service, mode, window, view: camera.store.getState().view };
  }

  function frameOf(reads) {
    return { aim: currentAim(), reads, now: now(), armed: cameraRuns() && isArmed() };
  }

  /** Takes the reads of one live frame. */
  function onReads(reads) {
    const frame = frameOf(reads);
    const { read, skipReason, wantsStill } = readPicker.see(frame);
    showInView(frame, skipReason);
    if (read) onRead(read);
    if (wantsStill) readStill();
  }

  function showInView(frame, skipReason) {
    const seen = frame.reads.map((read) => ({
      value: read.value,
      box: read.isTurned ? null : read.box,
      wanted: !skipReasonFor(frame.aim, read),
      seenAt: frame.now,
    }));
    const { codes } = codesInView.getState();
    const recent = codes.filter(({ seenAt }) => frame.now - seenAt < OUT_OF_VIEW_MS);
    const byValue = new Map([...recent, ...seen].map((code) => [code.value, code]));
    codesInView.setState({ codes: [...byValue.values()], skipReason });

    clearTimeout(clearTimer);
    clearTimer = setTimeout(() => codesInView.setState(NOTHING_IN_VIEW), OUT_OF_VIEW_MS);
  }

  async function readStill() {
    if (isTakingStill || !cameraRuns() || !isArmed()) return;
    isTakingStill = true;
    try {
      const { read } = readPicker.seeStill(frameOf(await readsInStill(camera, currentAim())));
      if (lastStillFailed) onProblem(null);
      lastStillFailed = false;
      if (read) onRead(read);
    } catch (error) {
      lastStillFailed = true;
      if (cameraRuns()) onProblem(error.message);
    } finally {
      isTakingStill = false;
    }
  }

  /** Call when the camera starts. Returns what to call when it stops. */
  function start() {
    readPicker.resume(now());
    const stills = setInterval(() => {
      if (needsStills(namedSymbologies(getAim().service))) readStill();
    }, STILL_INTERVAL_MS);
    return () => {
      readPicker.pause(now());
      clearInterval(stills);
      clearTimeout(clearTimer);
      codesInView.setState(NOTHING_IN_VIEW);
    };
  }

  return { codesInView, start, onReads };
}

async function readsInStill(camera, aim) {
  const picture = await camera.takeStill(searchedArea(aim));
  const { codes } = await camera.readCodes(picture, aim.service);
  return codes.map((code) => ({
    ...code,
    captureType: 'camera',
    box: boxInView(code.box, aim.view, picture),
  }));
}
