import { fitsFormat } from './gs1Formats.js';
import { GS1_IDENTIFIERS, LINK_KEYS } from './gs1Table.js';
import { checkDigitHolds } from './gtin.js';

/** Ends a field whose length can vary. */
export const GROUP_SEPARATOR = '\u001D';

const GS1_MARKERS = [']C1', ']e0', ']d2', ']Q3', ']z1', ']J1', GROUP_SEPARATOR];
const IDENTIFIER_LENGTHS = [2, 3, 4];
const PARCEL_OR_PRODUCT = ['00', '01', '02'];
/** After any other number in brackets, a space is more likely that of a phone number. */
const BRACKETED_START = /^\(0[0-2]\)|^\(\d{2,4}\)\S/;
const BRACKETED_IDENTIFIER = /\((\d{2,4})\)/;
const LINK = /^https?:\/\/[^/?#]+\/([^?#]*)(?:\?([^#]*))?/i;
const COMPANY_PREFIX = /^\d{4}/;

/**
 * Reads scan data (with or without an AIM prefix), bracketed text or a Digital Link.
 *
 * @returns {Record<string, string> | null} raw values by identifier, or null if this is not GS1
 */
export function readGs1Fields(text) {
  const pairs = splitIntoPairs(text.trim());
  if (!pairs?.length) return null;

  const fields = {};
  for (const [id, value] of pairs) {
    const identifier = GS1_IDENTIFIERS.get(id);
    if (!identifier || !fitsFormat(identifier, value)) return null;
    if (id in fields && fields[id] !== value) return null;
    fields[id] = value;
  }
  return fields;
}

/** Without a marker, only a sound parcel or product number tells GS1 from a ticket number. */
export function isGs1ScanData(text) {
  if (markerOf(text)) return true;
  const pairs = splitScanData(text) ?? [];
  return pairs.some(([id, value]) => PARCEL_OR_PRODUCT.includes(id) && checkDigitHolds(value));
}

/** GS1 data without the prefix, brackets or separators on which readers differ. Other text stays. */
export function withoutGs1Punctuation(text) {
  if (BRACKETED_START.test(text) && readGs1Fields(text)) {
    return splitBracketed(text).flat().join('');
  }
  if (!text.startsWith(']') && !text.includes(GROUP_SEPARATOR)) return text;
  const data = text.slice(markerOf(text).length);
  return readGs1Fields(GROUP_SEPARATOR + data) ? data.replaceAll(GROUP_SEPARATOR, '') : text;
}

/** Undoes `%20` escapes, and leaves a stray percent sign as it is. */
export function withoutEscapes(text) {
  try {
    return decodeURIComponent(text);
  } catch {
    return text;
  }
}

function markerOf(text) {
  return GS1_MARKERS.find((marker) => text.startsWith(marker)) ?? '';
}

function splitIntoPairs(text) {
  if (isGs1ScanData(text)) return splitScanData(text.slice(markerOf(text).length));
  if (BRACKETED_START.test(text)) return splitBracketed(text);
  return splitLink(text.replace(/^\][A-Za-z]\d/, ''));
}

/** Labels are printed with spaces around their fields, and between the digits of a long number. */
function splitBracketed(text) {
  return inPairs(text.split(BRACKETED_IDENTIFIER).slice(1)).map(([id, value]) => {
    const isNumber = GS1_IDENTIFIERS.get(id)?.setLength !== undefined;
    return [id, isNumber ? value.replaceAll(' ', '') : value.trim()];
  });
}

function splitScanData(data) {
  const pairs = [];
  for (let rest of data.split(GROUP_SEPARATOR)) {
    while (rest) {
      const id = leadingIdentifier(rest);
      if (!id) return null;
      const end = id.length + (GS1_IDENTIFIERS.get(id).setLength ?? rest.length);
      pairs.push([id, rest.slice(id.length, end)]);
      rest = rest.slice(end);
    }
  }
  return pairs;
}

function leadingIdentifier(data) {
  const starts = IDENTIFIER_LENGTHS.map((length) => data.slice(0, length));
  return starts.find((start) => GS1_IDENTIFIERS.has(start));
}

/** The path ends in a key and its qualifiers. Numeric query parameters are fields too. */
function splitLink(text) {
  const [, path, query = ''] = LINK.exec(text) ?? [];
  if (!path) return null;

  const segments = path.replace(/\/$/, '').split('/');
  let keyAt = segments.length - 2;
  while (keyAt >= 0 && !LINK_KEYS.includes(segments[keyAt])) keyAt -= 2;
  if (keyAt < 0 || !COMPANY_PREFIX.test(segments[keyAt + 1])) return null;

  const parameters = [...query.matchAll(/(?:^|&)(\d+)=([^&]*)/g)].map((match) => match.slice(1));
  const pairs = [...inPairs(segments.slice(keyAt)), ...parameters];
  return pairs.map(([id, value]) => [id, withoutEscapes(value)]);
}

function inPairs(parts) {
  const pairs = [];
  for (let index = 0; index < parts.length; index += 2) pairs.push(parts.slice(index, index + 2));
  return pairs;
}
