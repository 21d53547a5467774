import { isChangingTagId, spellTagId } from '@scanstead/core/barcodes/tagIds.js';
import { Ndef } from 'react-native-nfc-manager';

/** The parts of a text record's first byte. */
const UTF_16_FLAG = 0x80;
const LANGUAGE_LENGTH_MASK = 0x3f;

/**
 * A tag's first text or URI record, or else its id.
 *
 * @returns {import('./types.js').TagResult}
 */
export function resultOfTag(tag) {
  const text = tag.ndefMessage?.map(textOfRecord).find(Boolean);
  if (text) return { text };
  if (!tag.id) return { problem: 'failed' };
  const id = spellTagId(tag);
  return isChangingTagId(id) ? { problem: 'changingId' } : { text: id };
}

function textOfRecord(record) {
  const isA = (type) => Ndef.isType(record, Ndef.TNF_WELL_KNOWN, type);
  if (isA(Ndef.RTD_URI)) return Ndef.uri.decodePayload(record.payload);
  if (!isA(Ndef.RTD_TEXT)) return null;

  const [status, ...rest] = record.payload;
  if (status & UTF_16_FLAG) return fromUtf16(rest.slice(status & LANGUAGE_LENGTH_MASK));
  return Ndef.text.decodePayload(record.payload);
}

/** The library takes every text record for UTF-8. */
function fromUtf16(bytes) {
  const view = new DataView(Uint8Array.from(bytes).buffer);
  const isLittleEndian = bytes[0] === 0xff && bytes[1] === 0xfe;
  const units = Array.from({ length: bytes.length / 2 }, (_, index) =>
    view.getUint16(2 * index, isLittleEndian),
  );
  return String.fromCharCode(...units).replace(/^\uFEFF/, '');
}
