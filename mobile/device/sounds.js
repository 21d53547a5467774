import bad from '../assets/sounds/bad.wav';
import caution from '../assets/sounds/caution.wav';
import good from '../assets/sounds/good.wav';
import neutral from '../assets/sounds/neutral.wav';

/** By the tone of a result. */
export const SOUNDS = { good, caution, bad, neutral };
