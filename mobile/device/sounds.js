import bad from '../assets/sounds/bad.wav';
import good from '../assets/sounds/good.wav';
import neutral from '../assets/sounds/neutral.wav';
import warning from '../assets/sounds/warning.wav';

/** By the tone of a result. */
export const SOUNDS = { good, warning, bad, neutral };
