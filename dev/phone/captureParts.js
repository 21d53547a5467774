import { SOUNDS } from '@scanstead/mobile/device/sounds.js';
import { showLabels } from './camera/scene.js';
import { StandInCamera } from './camera/StandInCamera.js';

const PLACE = { lat: 52.52, lng: 13.405, accuracyM: 12 };
/** Lets the screen show that it is waiting before the browser's dialog freezes the page. */
const TAG_DELAY_MS = 1_000;

// Browser tests choose what the camera sees through this.
globalThis.standInCamera = { show: showLabels };

function readTag({ signal }) {
  return new Promise((resolve) => {
    setTimeout(() => {
      const text =
        !signal.aborted && prompt('Stand-in tag reader: what does the tag hold?', 'A100');
      resolve(text ? { text } : { problem: 'cancelled' });
    }, TAG_DELAY_MS);
  });
}

/** A browser refuses sound while offline, and until the page has been clicked. */
function playSound(tone) {
  if (navigator.onLine) Promise.allSettled([new Audio(SOUNDS[tone]).play()]);
}

const nothing = () => {};

export const captureParts = {
  Camera: StandInCamera,
  nfc: { isSupported: async () => true, readTag },
  location: {
    watch(listener) {
      listener(PLACE);
      return nothing;
    },
  },
  feedback: { sound: playSound, haptic: nothing },
  stayAwake: () => nothing,
  openSystemSettings: nothing,
  hasFocusedField: () => document.activeElement.matches('input:not([type=file]), textarea, select'),
};
