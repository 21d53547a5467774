import Big from 'big.js';
import { readGs1Fields } from './gs1.js';
import { checkDigitHolds, withCheckDigit } from './gtin.js';

/** The prefix 20 to 29 or 02 (a UPC-A leaves out its zero), the item, the amount, a check digit. */
const SCALE_LABEL = /^((?:2\d|0?2)\d{5})(\d{5})\d$/;
const NO_AMOUNT = '00000';
const WEIGHT_DECIMALS = 3;
const PRICE_DECIMALS = 2;

const UNITS_IN_CARTON = '37';
const VARIABLE_COUNT = '30';
/** Net kilograms, metres, square metres, litres, cubic metres or pounds, and their decimals. */
const NET_MEASURE = /^(?:310|311|314|315|316|320)(\d)$/;

/**
 * Reads a label from a shop's scale. `item` is its barcode with the amount at zero, as databases
 * hold it. The label does not say whether the amount is a `weight` or a `price`, so both are given.
 *
 * @returns {{ item: string, weight: string, price: string } | null}
 */
export function readScaleLabel(value) {
  const [digits, start, amount] = SCALE_LABEL.exec(value.trim()) ?? [];
  if (!digits || amount === NO_AMOUNT || !checkDigitHolds(digits)) return null;
  return {
    item: withCheckDigit(start + NO_AMOUNT),
    weight: withDecimals(amount, WEIGHT_DECIMALS),
    price: withDecimals(amount, PRICE_DECIMALS),
  };
}

/** How much a GS1 label says that it stands for, such as "12" or "0.75". Null if it does not say. */
export function quantityInCode({ value, gs1 }) {
  const fields = gs1 ?? readGs1Fields(value) ?? {};
  const measure = Object.keys(fields).find((id) => NET_MEASURE.test(id));
  // A scan posted by a script can carry any text in its fields.
  const id = [UNITS_IN_CARTON, VARIABLE_COUNT, measure].find((one) => /^\d+$/.test(fields[one]));
  if (!id) return null;
  const [, decimals = 0] = NET_MEASURE.exec(id) ?? [];
  return withDecimals(fields[id], decimals);
}

function withDecimals(digits, decimals) {
  return new Big(digits).div(10 ** decimals).toFixed();
}
