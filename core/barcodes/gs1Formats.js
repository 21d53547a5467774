import { checkDigitHolds } from './gtin.js';

// The parts of a field's format, as pieces of a regular expression.
export const digits = (count) => `\\d{${count}}`;
export const digitsUpTo = (count) => `\\d{1,${count}}`;
export const characters = (count) => `[ -~]{${count}}`;
export const textUpTo = (count) => `[ -~]{1,${count}}`;
export const optional = (part, times = 1) => `(?:${part}){0,${times}}`;
/** Digits of which the last is a check digit. It is a format's only capturing group. */
export const checked = (count) => `(\\d{${count}})`;

/** The characters of a model number, in the order that gives each its value. */
const MODEL_CHARACTERS =
  '!"%&\'()*+,-./0123456789:;<=>?ABCDEFGHIJKLMNOPQRSTUVWXYZ_abcdefghijklmnopqrstuvwxyz';
const PAIR_CHARACTERS = '23456789ABCDEFGHJKLMNPQRSTUVWXYZ';
const PAIR_WEIGHTS = [
  2, 3, 5, 7, 11, 13, 17, 19, 23, 29, 31, 37, 41, 43, 47, 53, 59, 61, 67, 71, 73, 79, 83,
];
const PAIR_MODULUS = 1021;

/** Whether a value has its identifier's length, digits and check characters. */
export function fitsFormat({ pattern, kind }, value) {
  const match = pattern.exec(value);
  if (!match) return false;
  if (kind === 'model') return checkPairHolds(value);
  const [, checkedDigits] = match;
  return !checkedDigits || checkDigitHolds(checkedDigits);
}

/** A model number ends in two check characters. */
function checkPairHolds(value) {
  const fromRight = [...value.slice(0, -2)].reverse();
  let sum = 0;
  fromRight.forEach((character, place) => {
    sum += MODEL_CHARACTERS.indexOf(character) * PAIR_WEIGHTS[place];
  });
  const check = sum % PAIR_MODULUS;
  const base = PAIR_CHARACTERS.length;
  return value.endsWith(PAIR_CHARACTERS[Math.floor(check / base)] + PAIR_CHARACTERS[check % base]);
}
