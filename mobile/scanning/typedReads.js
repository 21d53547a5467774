import { spellRead, spellTypedRead } from '@scanstead/core/barcodes/reads.js';
import { namedSymbologies } from '@scanstead/core/barcodes/rules.js';
import { UNKNOWN_SYMBOLOGY } from '@scanstead/core/barcodes/symbologies.js';
import { identifyOnPhone } from './decideOnPhone.js';
import { findLookAlikeRows } from './settleText.js';

/** The Read for one line from a keyboard scanner. */
export function readOfLine({ preferences }, service, line) {
  const { separatorCharacter } = preferences.getState();
  const read = spellTypedRead(line, separatorCharacter, namedSymbologies(service));
  return { ...read, captureType: 'keyboard' };
}

/** The Read for text from no barcode: a tag's, printed text, or a code typed by hand. */
export function readOfText(text, captureType) {
  return { ...spellRead({ text, symbology: UNKNOWN_SYMBOLOGY }), captureType };
}

/** The rows to offer beside a text: the one in another letter case, and printed text's look-alikes. */
export async function rowsToOffer(phone, service, text, captureType) {
  if (!service.databaseId || !text) return [];
  const [{ rowInOtherCase }] = await identifyOnPhone(phone, service, [readOfText(text, 'manual')]);
  if (rowInOtherCase) return [rowInOtherCase];
  const lookAlikes = captureType === 'ocr' ? await findLookAlikeRows(phone, service, text) : [];
  return lookAlikes.filter(({ spelling }) => spelling !== text).map(({ row }) => row);
}
