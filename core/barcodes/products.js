import { readGs1Fields } from './gs1.js';
import { gtinsOf, spellingsOfGtin } from './gtin.js';
import { readScaleLabel } from './quantities.js';

/** How the digits stand under the bars, by their number. Eight are an EAN-8 or a UPC-E. */
const PRINTED_GROUPS = {
  8: [/(.{4})(.{4})/, /(.)(.{6})(.)/],
  12: [/(.)(.{5})(.{5})(.)/],
  13: [/(.)(.{6})(.{6})/],
  14: [/(.)(..)(.{5})(.{5})(.)/],
};
const PRINTED_GAPS = [' ', '-'];
/** A shorter number is more likely a shop's own item number than a barcode that lost its zeros. */
const FEWEST_DIGITS_WITHOUT_ZEROS = 7;

/** The ways in which a database may spell the product in this value, the usual one first. */
export function spellingsOfProduct(value) {
  const scaleLabel = readScaleLabel(value);
  const gtins = [...gtinsOf(productNumberIn(value)), ...gtinsOf(scaleLabel?.item ?? '')];
  const plain = gtins.flatMap(spellingsOfGtin);
  return [...plain, ...plain.flatMap(asPrinted), ...plain.flatMap(withoutLeadingZeros)];
}

/** A GS1 label names a product in (01), and a carton names what it holds in (02). */
function productNumberIn(value) {
  const fields = readGs1Fields(value);
  return fields?.['01'] ?? fields?.['02'] ?? value;
}

function asPrinted(digits) {
  const groupings = PRINTED_GROUPS[digits.length].map((groups) => groups.exec(digits).slice(1));
  return groupings.flatMap((groups) => PRINTED_GAPS.map((gap) => groups.join(gap)));
}

/** As a spreadsheet leaves a number. */
function withoutLeadingZeros(digits) {
  const number = digits.replace(/^0+/, '');
  return number.length >= FEWEST_DIGITS_WITHOUT_ZEROS ? [number] : [];
}
