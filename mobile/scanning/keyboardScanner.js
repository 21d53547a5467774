import { createStore } from 'zustand/vanilla';
import { createLineCutter, LINE_END } from './typedLines.js';

/** A scanner's keys follow each other faster than this, and a person's do not. */
export const SCANNER_KEY_MS = 80;
/** A scanner that has been silent for this long has sent its whole code. */
export const PAUSE_MS = 300;

/**
 * Follows the field that a keyboard scanner types into, and gives each whole line to its listener.
 *
 * A line with no ending is whole after a pause. Until the operator has agreed to that, such lines are
 * `waiting` in `store`. A kiosk has no operator to ask.
 */
export function createKeyboardScanner({ device, preferences }) {
  const cutter = createLineCutter();
  const store = createStore(() => ({ waiting: [] }));
  let listener = null;
  let lineStartedAt = null;
  let pauseTimer = null;
  let hasJustPaused = false;
  let keysAfterTab = 0;

  /** Passes on the finished lines, and waits for a pause if a scanner is in the middle of another. */
  function onKeys(lines) {
    clearTimeout(pauseTimer);
    hasJustPaused = false;
    for (const line of lines) listener(line);

    const keyCount = cutter.unfinished().length;
    if (lines.length > 0 || keyCount === 0) lineStartedAt = null;
    if (keyCount === 0) return;
    lineStartedAt ??= device.now();
    const isScanner = device.now() - lineStartedAt < (keyCount - 1) * SCANNER_KEY_MS;
    if (isScanner) pauseTimer = setTimeout(onPause, PAUSE_MS);
  }

  function onPause() {
    const { scannerEndsOnPause, kioskServiceId } = preferences.getState();
    const lines = cutter.ended();
    if (scannerEndsOnPause || kioskServiceId) {
      onKeys(lines);
      return;
    }
    lineStartedAt = null;
    hasJustPaused = lines.length > 0;
    store.setState(({ waiting }) => ({ waiting: [...waiting, ...lines] }));
  }

  /** An ending that comes alone after a pause belongs to the line before that pause. */
  function onEnding(lines) {
    onKeys(lines.length === 0 && hasJustPaused ? takeWaiting(1) : lines);
  }

  function takeWaiting(count) {
    const { waiting } = store.getState();
    store.setState({ waiting: waiting.slice(0, -count) });
    return waiting.slice(-count);
  }

  return {
    store,
    /** Returns the function that stops it. */
    listen(onLine) {
      listener = onLine;
      return () => clearTimeout(pauseTimer);
    },
    changed(text) {
      if (LINE_END.test(text.slice(-1))) onEnding(cutter.changed(text));
      else onKeys(cutter.changed(text));
    },
    submitted: (text) => onEnding(cutter.submitted(text)),
    tabbed: () => onEnding(cutter.ended()),
    /** The next code can begin in the field that Tab moved to, before the focus is back. */
    changedAfterTab(text) {
      cutter.missed(text.slice(keysAfterTab));
      keysAfterTab = text.length;
      onKeys([]);
    },
    /** The rest of a line that was unfinished when the focus left went to another field. */
    focused() {
      cutter.interrupted();
      if (!cutter.unfinished()) lineStartedAt = null;
    },
    /** The operator agrees: the waiting lines are passed on, and later ones will not wait. */
    endOnPause() {
      preferences.setState({ scannerEndsOnPause: true });
      onKeys(takeWaiting(Infinity));
    },
    mayClear: cutter.mayClear,
  };
}
