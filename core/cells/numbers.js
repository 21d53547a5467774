import Big from 'big.js';
import { formatPrice } from '../common/money.js';

const LARGEST_NUMBER = 1e9;
const CURRENCY = /^(?:[A-Z]{0,2}[$€£¥₹]|[A-Z]{3}|kr\.?|Fr\.) ?| ?(?:[$€£¥₹]|[A-Z]{3}|kr\.?|zł|Kč)$/;
const NO_CENTS = /[.,][-–]$/;
const THOUSANDS_OR_DECIMALS = /^-?[1-9]\d{0,2}[.,]\d{3}$/;

/** Each finds the whole part and the decimals. */
const SPELLINGS = [
  /^(-?\d+)$/,
  /^(-?\d*)[.,](\d+)$/,
  /^(-?\d{1,3}(?:,\d{2,3})*,\d{3})(?:\.(\d+))?$/,
  /^(-?\d{1,3}(?:\.\d{3})+)(?:,(\d+))?$/,
  /^(-?\d{1,3}(?:[ '’]\d{3})+)(?:[.,](\d+))?$/,
];

export function readNumber(text) {
  const { amount, problem } = readAmount(text);
  return problem ? { problem } : { value: unmistakable(amount.toFixed()) };
}

export function readSignedNumber(text) {
  const { amount, problem } = readAmount(text, { mayBeNegative: true });
  return problem ? { problem } : { value: unmistakable(amount.toFixed()) };
}

export function readWholeNumber(text) {
  const { amount, problem } = readAmount(text);
  if (problem) return { problem };
  return amount.eq(amount.round())
    ? { value: amount.toFixed() }
    : { problem: 'is not a whole number.' };
}

export function readPrice(text) {
  const { amount, problem } = readAmount(text.replace(CURRENCY, '').replace(NO_CENTS, ''));
  return problem ? { problem } : { value: unmistakable(formatPrice(amount)) };
}

/** Degrees never reach a thousand, so 52.520 has one meaning. */
export function readDegrees(text, most) {
  const degrees = parseDigits(text.replace(/ ?°$/, ''));
  if (degrees?.abs().lte(most)) return { value: degrees.toFixed() };
  return { problem: `is not a number of degrees from -${most} to ${most}, such as 52.5200.` };
}

function readAmount(text, { mayBeNegative = false } = {}) {
  const amount = parseDigits(text);
  if (!amount) return { problem: 'is not a number. Write it like 12 or 2.50.' };
  if (amount.lt(0) && !mayBeNegative) return { problem: 'is below zero.' };
  if (amount.gte(LARGEST_NUMBER)) return { problem: 'is too large.' };
  if (!THOUSANDS_OR_DECIMALS.test(text.replace(/^[+−]/, ''))) return { amount };
  const meanings = `${text.replace(/[.,]/, '')} or ${unmistakable(amount.toFixed())}`;
  return { problem: `could mean thousands or decimals. Write ${meanings}.` };
}

function parseDigits(text) {
  const signed = text.replace(/^\+/, '').replace(/^−/, '-');
  const found = SPELLINGS.find((spelling) => spelling.test(signed))?.exec(signed);
  if (!found) return null;
  const [, whole, decimals = '0'] = found;
  return new Big(`${whole.replace(/[^-\d]/g, '')}.${decimals}`);
}

/** 1.234 is written 1.2340, so that it is not taken for thousands when it is read again. */
export function unmistakable(digits) {
  return THOUSANDS_OR_DECIMALS.test(digits) ? `${digits}0` : digits;
}
