import { passesRules } from '@scanstead/core/barcodes/rules.js';
import { createStore } from 'zustand/vanilla';
import { strings } from '../locales/index.js';
import { createCamera } from './camera.js';
import { giveFeedback } from './giveFeedback.js';
import { createLiveReader } from './liveReader.js';
import { createRecentCodes } from './recentCodes.js';

/**
 * The camera and reader for a question that is answered with a code. Each read that the service's rules
 * allow goes to the listener, and none is saved. `store` holds the `problem` to show.
 */
export function createSecondaryScan(phone, { service, view, recentCodes = createRecentCodes() }) {
  const store = createStore(() => ({ read: null, problem: null }));
  const camera = createCamera(phone, view);

  function take(read) {
    const passes = passesRules(service, read);
    giveFeedback(phone, passes ? 'neutral' : 'bad');
    store.setState(
      passes ? { read, problem: null } : { problem: strings.scan.skipReasons.filtered },
    );
  }

  /** Returns the function that stops it. */
  function listen(onRead) {
    return store.subscribe(({ read }, before) => {
      if (read !== before.read) onRead(read);
    });
  }

  const liveReader = createLiveReader({
    now: phone.device.now,
    camera,
    recentCodes,
    getAim: () => ({ service, mode: 'single' }),
    isArmed: () => true,
    onRead: take,
    onProblem: (problem) => store.setState({ problem }),
  });
  return { store, camera, liveReader, take, listen };
}
