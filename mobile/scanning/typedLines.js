/** CR, LF, Tab, or ETX, which closes the frame that some scanners put around a code. */
// eslint-disable-next-line no-control-regex
export const LINE_END = /[\r\n\t\u0003]/;

/** With this many lines in the field, no new scan can be mistaken for their continuation. */
const LINES_BEFORE_CLEARING = 20;

/**
 * Cuts the text of the field that a keyboard scanner types into, into lines. A phone ignores
 * `clear()` once the next scan has begun, so the field keeps its text and this remembers how much
 * of it is dealt with.
 */
export function createLineCutter() {
  let dealtWith = '';
  let linesInField = 0;
  let unfinished = '';
  let missedKeys = '';

  function unread(text) {
    const isBackspace = text === dealtWith.slice(0, -1);
    if (isBackspace) dealtWith = text;
    if (!text.startsWith(dealtWith)) {
      dealtWith = '';
      linesInField = 0;
    }
    return text.slice(dealtWith.length);
  }

  function cut(text, isSubmitted) {
    const parts = unread(text).split(LINE_END);
    unfinished = isSubmitted ? '' : parts.pop();
    dealtWith = text.slice(0, text.length - unfinished.length);
    if (parts.length === 0) return [];

    parts[0] = missedKeys + parts[0];
    missedKeys = '';
    const lines = parts.filter((line) => line.trim() !== '');
    linesInField += lines.length;
    return lines;
  }

  return {
    /** The new lines that end in the text itself, as when a scanner pastes. */
    changed: (text) => cut(text, false),
    /** The new lines, now that Enter was pressed. */
    submitted: (text) => cut(text, true),
    /** The line being typed, now that Tab or a pause has ended it. */
    ended: () => cut(dealtWith + unfinished, true),
    /** Takes the first keys of a line, which came while the field did not have the focus. */
    missed(keys) {
      missedKeys += keys;
    },
    /** Drops a line that was cut off, so that it cannot join the next. */
    interrupted() {
      dealtWith += unfinished;
      unfinished = '';
    },
    unfinished: () => missedKeys + unfinished,
    mayClear: () => linesInField >= LINES_BEFORE_CLEARING && unfinished === '',
  };
}
