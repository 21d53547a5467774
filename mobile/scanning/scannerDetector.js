import { PAUSE_MS, SCANNER_KEY_MS } from './keyboardScanner.js';
import { LINE_END } from './typedLines.js';

const FEWEST_KEYS = 2;
/** Two thumbs can hit a few keys at a scanner's speed, and with no ending only the length tells. */
const FEWEST_KEYS_WITHOUT_ENDING = 4;

/**
 * Notices a keyboard scanner that types into a field meant for a person, by the speed of its keys.
 * `onText` gets what the person has typed, and `onLine` the scanner's code.
 */
export function createScannerDetector({ now, endsOnPause }) {
  let text = '';
  /** The field's text before the keys that have come at a scanner's speed. */
  let beforeFastKeys = '';
  let lastKeyAt = -Infinity;
  let pauseTimer = null;

  const isFast = () => now() - lastKeyAt < SCANNER_KEY_MS;

  function takeCode(fewestKeys, { onText, onLine }) {
    clearTimeout(pauseTimer);
    const [line] = text.slice(beforeFastKeys.length).split(LINE_END);
    if (!text.startsWith(beforeFastKeys) || line.length < fewestKeys) return false;
    text = beforeFastKeys;
    onText(text);
    onLine(line);
    return true;
  }

  return {
    /** The field went from the text `before` to `after`. */
    changed(before, after, listeners) {
      clearTimeout(pauseTimer);
      if (!isFast()) beforeFastKeys = before;
      text = after;
      lastKeyAt = now();
      if (LINE_END.test(after.slice(-1)) && takeCode(FEWEST_KEYS, listeners)) return;

      listeners.onText(text);
      if (!endsOnPause()) return;
      pauseTimer = setTimeout(() => takeCode(FEWEST_KEYS_WITHOUT_ENDING, listeners), PAUSE_MS);
    },

    /** Enter was pressed, or Tab took the focus away. Returns whether a scanner did it. */
    ended(listeners) {
      if (!isFast()) return false;
      // CRLF ends twice, and the second finds the code already taken.
      return text === beforeFastKeys || takeCode(FEWEST_KEYS, listeners);
    },

    stop: () => clearTimeout(pauseTimer),
  };
}
