const ANDROID_ISO_15693 = 'android.nfc.tech.NfcV';
const TAG_ID = /^(?:[0-9A-F]{2}){4,10}$/;
const CHANGING_TAG_ID = /^08[0-9A-F]{6}$/;
const BYTE_SEPARATORS = ['', ':', '-', ' '];

/** A desk reader types a four-byte id as one number of ten digits, last byte first. */
const DESK_ID_BYTES = 4;
const DESK_NUMBER_DIGITS = 10;
const DESK_NUMBER = /^\d{10}$/;
const HEXADECIMAL = 16;

/** Android gives an ISO 15693 tag's id last byte first. iOS and printed tags start with E0. */
export function spellTagId({ id, techTypes = [] }) {
  const bytes = bytesOf(id.toUpperCase());
  return (techTypes.includes(ANDROID_ISO_15693) ? bytes.reverse() : bytes).join('');
}

/** Phones and bank cards make up a new id for every read, and mark it by its first byte. */
export function isChangingTagId(id) {
  return CHANGING_TAG_ID.test(id);
}

/** The ways in which other programs write this tag's id. None if it is not a tag's id. */
export function spellingsOfTagId(id) {
  if (!TAG_ID.test(id)) return [];
  const bytes = bytesOf(id);
  const inCapitals = BYTE_SEPARATORS.map((separator) => bytes.join(separator));
  const spellings = [...inCapitals, ...inCapitals.map((spelling) => spelling.toLowerCase())];
  return bytes.length === DESK_ID_BYTES ? [...spellings, deskNumberOf(id)] : spellings;
}

/** The id of the tag for which a desk reader types this number, or null if there is none. */
export function tagIdOfDeskNumber(number) {
  if (!DESK_NUMBER.test(number)) return null;
  const digits = Number(number).toString(HEXADECIMAL).toUpperCase();
  const bytes = bytesOf(digits.padStart(2 * DESK_ID_BYTES, '0'));
  return digits.length > 2 * DESK_ID_BYTES ? null : bytes.reverse().join('');
}

function deskNumberOf(id) {
  const number = parseInt(bytesOf(id).reverse().join(''), HEXADECIMAL);
  return String(number).padStart(DESK_NUMBER_DIGITS, '0');
}

function bytesOf(id) {
  return id.match(/../g) ?? [];
}
