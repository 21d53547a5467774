import { KB, MB } from './limits.js';

const SYMBOL_FOR_NUL = '\u2400';
const REPLACEMENT_CHARACTER = '\uFFFD';
const SURROGATE_PAIR_OR_HALF = /[\uD800-\uDBFF][\uDC00-\uDFFF]|[\uD800-\uDFFF]/g;
const NUL_OR_SURROGATE = /[\0\uD800-\uDFFF]/;

/**
 * Binary barcodes can hold a NUL or half a surrogate pair. PostgreSQL refuses both and SQLite cuts
 * text at a NUL, so each becomes a visible character.
 */
export function storableText(text) {
  if (!NUL_OR_SURROGATE.test(text)) return text;
  return text
    .replaceAll('\0', SYMBOL_FOR_NUL)
    .replace(SURROGATE_PAIR_OR_HALF, (found) =>
      found.length === 2 ? found : REPLACEMENT_CHARACTER,
    );
}

/** 100000 as "100,000". */
export function formatCount(count) {
  return count.toLocaleString('en-US');
}

/** "1 scan", "2,500 scans". */
export function countOf(count, singular, plural = `${singular}s`) {
  return `${formatCount(count)} ${count === 1 ? singular : plural}`;
}

/** A limit in bytes as "64 KB" or "50 MB". */
export function describeByteLimit(bytes) {
  return bytes < MB ? `${bytes / KB} KB` : `${bytes / MB} MB`;
}
