import { SOUNDS } from '@scanstead/mobile/device/sounds.js';

/** A browser refuses sound while offline, and until the page has been clicked. */
function playSound(tone) {
  if (navigator.onLine) Promise.allSettled([new Audio(SOUNDS[tone]).play()]);
}

export const feedback = { sound: playSound, haptic() {} };
