import { readContact } from '../barcodes/contact.js';
import { readGs1Fields, withoutEscapes } from '../barcodes/gs1.js';
import { spellingsOfProduct } from '../barcodes/products.js';
import { spellingsOfTagId, tagIdOfDeskNumber } from '../barcodes/tagIds.js';
import { firstGroupIn } from '../common/patterns.js';

const PARCEL_NUMBER = /^\d{18}$/;
const TYPED_CAPTURES = ['keyboard', 'manual'];

/** For each `matchOn`, the ways in which a database may spell that part of a value. */
const SPELLINGS_OF_PART = {
  value: () => [],
  product: spellingsOfProduct,
  parcel(value) {
    const number = PARCEL_NUMBER.test(value) ? value : readGs1Fields(value)?.['00'];
    return number ? [number, `00${number}`] : [];
  },
  contact(value) {
    const email = readContact(value)?.email;
    return email ? [email.toLowerCase(), email] : [];
  },
  pattern(value, { matchPattern }) {
    const part = firstGroupIn(matchPattern, value);
    return part ? [withoutEscapes(part), part] : [];
  },
};

/** The ways in which the service's database may spell what was scanned, the usual one first. */
export function spellingsOf({ value, captureType }, service) {
  const text = value.trim();
  const part = SPELLINGS_OF_PART[service.matchOn](text, service);
  return [...part, value, ...spellingsOfTag(text, captureType)];
}

/** Only for what a tag reader may have read, since the match of a barcode is exact. */
function spellingsOfTag(text, captureType) {
  if (captureType === 'nfc') return spellingsOfTagId(text);
  const id = captureType === 'keyboard' && tagIdOfDeskNumber(text);
  return id ? spellingsOfTagId(id) : [];
}

/** What a typed value would have been with Caps Lock the other way, or all in one case. */
export function inOtherCases({ value, captureType }) {
  if (!TYPED_CAPTURES.includes(captureType)) return [];
  const others = new Set([swapCase(value), value.toUpperCase(), value.toLowerCase()]);
  others.delete(value);
  return [...others];
}

function swapCase(text) {
  const swap = (letter) =>
    letter === letter.toUpperCase() ? letter.toLowerCase() : letter.toUpperCase();
  return [...text].map(swap).join('');
}
