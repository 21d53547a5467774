import { GROUP_SEPARATOR, isGs1ScanData, readGs1Fields } from './gs1.js';
import { isPaddedUpcA } from './gtin.js';
import { asPharmacyCode } from './pharmacyCodes.js';
import { symbologyIdOf, UNKNOWN_SYMBOLOGY } from './symbologies.js';

const GS1_128_PREFIX = ']C1';
const AIM_PREFIX = /^\][A-Za-z][0-9A-Ca-c]/;
const CODABAR_START = /^[A-D]/i;
/** Line ends, and the STX and ETX with which some scanners frame a code. */
const FRAMING = '[\r\n\u0002\u0003]+';
const FRAMING_AT_ENDS = new RegExp(`^${FRAMING}|${FRAMING}$`, 'g');
const EAN_13_LENGTH = 13;
const UPC_BY_LENGTH = { 8: 'upc_e', 12: 'upc_a' };

/** By AIM prefix, or by its first two characters where the third makes no difference. */
const AIM_SYMBOLOGIES = {
  ']A': 'code39',
  ']B': 'telepen',
  ']C': 'code128',
  ']E': 'ean13',
  ']E4': 'ean8',
  ']F': 'codabar',
  ']G': 'code93',
  ']I': 'itf',
  ']L': 'pdf417',
  ']Q': 'qr',
  ']U': 'maxicode',
  ']d': 'datamatrix',
  ']e': 'databar',
  ']z': 'aztec',
  ']zC': 'aztec_rune',
};

/**
 * Gives decoded text the one spelling that it has whichever reader decoded it. `prefix` is the
 * AIM prefix, if the reader gave one. `symbologies` are those that the service names.
 *
 * @returns {{ value: string, symbology: string, gs1: Record<string, string> | null }}
 */
export function spellRead({ text, symbology, prefix = '' }, symbologies = []) {
  const gs1 = readGs1Fields(isGs1ScanData(prefix) ? prefix + text : text);
  const value = text.startsWith(GROUP_SEPARATOR) ? text.slice(1) : text;
  return { ...asPrinted(value, symbology, symbologies), gs1 };
}

/**
 * Spells an event of expo-camera. iOS leaves out Codabar's start and stop letters: such a read is
 * marked `partial`, and only a still gives its whole value.
 */
export function spellCameraRead({ type, data, raw }, symbologies = []) {
  // Apple's names look like org.iso.PDF417.
  const symbology = symbologyIdOf(type.split('.').pop()) ?? UNKNOWN_SYMBOLOGY;
  // On Android, `data` is only a summary for display.
  const content = raw ?? data;
  const isGs1 = symbology === 'code128' && content.startsWith(GS1_128_PREFIX);
  const prefix = isGs1 ? GS1_128_PREFIX : '';
  const text = content.slice(prefix.length);

  const read = spellRead({ text, symbology, prefix }, symbologies);
  const isPartial = symbology === 'codabar' && !CODABAR_START.test(text);
  return isPartial ? { ...read, partial: true } : read;
}

/** Spells a keyboard scanner's line. In GS1 data, `separatorCharacter` stands for the separator. */
export function spellTypedRead(line, separatorCharacter, symbologies = []) {
  const typed = withSeparators(line.replace(FRAMING_AT_ENDS, ''), separatorCharacter);
  const [prefix = ''] = AIM_PREFIX.exec(typed) ?? [];
  const symbology =
    AIM_SYMBOLOGIES[prefix] ?? AIM_SYMBOLOGIES[prefix.slice(0, 2)] ?? UNKNOWN_SYMBOLOGY;
  const content = typed.slice(prefix.length);
  // ]E3 announces a price or issue add-on, which cameras leave out.
  const text = prefix === ']E3' ? withoutAddOn(content) : content;
  return spellRead({ text, symbology, prefix }, symbologies);
}

function withSeparators(typed, separatorCharacter) {
  if (!separatorCharacter) return typed;
  const separated = typed.replaceAll(separatorCharacter, GROUP_SEPARATOR);
  return isGs1ScanData(separated) ? separated : typed;
}

function withoutAddOn(digits) {
  return /^\d{13}(\d{2}|\d{5})$/.test(digits) ? digits.slice(0, EAN_13_LENGTH) : digits;
}

function asPrinted(value, symbology, symbologies) {
  if (symbology === 'code39') return asPharmacyCode(value, symbologies) ?? { value, symbology };
  if (symbology === 'codabar') return { value: value.toUpperCase(), symbology };
  if (symbology !== 'ean13' && symbology !== 'upc_a') return { value, symbology };

  const digits = isPaddedUpcA(value) ? value.slice(1) : value;
  return { value: digits, symbology: UPC_BY_LENGTH[digits.length] ?? symbology };
}
