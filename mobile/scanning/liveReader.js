import { boxInView } from '@scanstead/core/boxes.js';
import { createLookout, OUT_OF_VIEW_MS } from '@scanstead/core/lookout.js';
import { objectionTo, searchedArea } from '@scanstead/core/modes.js';
import { createStore } from 'zustand/vanilla';

const NOTHING_IN_VIEW = { codes: [], objection: null };

const latestLookouts = new WeakMap();

/**
 * Turns camera frames into reads to scan, and takes a still when frames are not enough.
 *
 * `sights` is a store of what is in view, so that a frame redraws only what is drawn from it.
 * A `secondary` reader shares the repeat rule with the Scan screen behind it, so that neither takes
 * the code that is still in view from the other.
 */
export function createLiveReader(device, { secondary }) {
  if (!secondary || !latestLookouts.has(device)) latestLookouts.set(device, createLookout());
  const lookout = latestLookouts.get(device);
  const sights = createStore(() => NOTHING_IN_VIEW);
  let setting = null;
  let fading = null;
  let isTakingStill = false;
  let lastStillFailed = false;
  let isRunning = false;

  function sightOf(reads) {
    const { aim, isArmed } = setting;
    return { aim, reads, now: device.now(), armed: isRunning && isArmed() };
  }

  function show({ aim, reads, now }, objection) {
    const seen = reads
      .filter(({ box }) => box)
      .map((read) => ({ ...read, wanted: !objectionTo(aim, read), seenAt: now }));
    const recent = sights.getState().codes.filter(({ seenAt }) => now - seenAt < OUT_OF_VIEW_MS);
    const byValue = new Map([...recent, ...seen].map((code) => [code.value, code]));
    sights.setState({ codes: [...byValue.values()], objection });

    clearTimeout(fading);
    fading = setTimeout(() => sights.setState(NOTHING_IN_VIEW), OUT_OF_VIEW_MS);
  }

  function onReads(reads) {
    const sight = sightOf(reads);
    const { read, objection, wantsStill } = lookout.see(sight);
    show(sight, objection);
    if (read) setting.onRead(read);
    if (wantsStill) lookAtStill();
  }

  async function readsInStill({ aim, camera }) {
    const picture = await camera.takeStill(searchedArea(aim));
    const { codes } = await camera.readCodes(picture, { quick: true });
    return codes.map((code) => ({
      ...code,
      captureType: 'camera',
      box: boxInView(code.box, aim.view, picture),
    }));
  }

  async function lookAtStill() {
    if (isTakingStill || !setting.isArmed()) return;
    isTakingStill = true;
    try {
      const { read } = lookout.seeStill(sightOf(await readsInStill(setting)));
      if (lastStillFailed) setting.onProblem(null);
      lastStillFailed = false;
      if (read) setting.onRead(read);
    } catch (error) {
      lastStillFailed = true;
      if (isRunning) setting.onProblem(error.message);
    } finally {
      isTakingStill = false;
    }
  }

  /** Call when the camera starts. Returns what to call when it stops. */
  function start() {
    isRunning = true;
    lookout.resume(device.now());
    return () => {
      isRunning = false;
      clearTimeout(fading);
      sights.setState(NOTHING_IN_VIEW);
    };
  }

  /** Takes the screen's present `{ aim, camera, isArmed, onRead, onProblem }`. */
  function follow(newSetting) {
    setting = newSetting;
  }

  return { sights, follow, start, onReads, lookAtStill };
}
