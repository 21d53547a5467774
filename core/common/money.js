import Big from 'big.js';

const CENT_PLACES = 2;

/** An amount as text with two decimals, or more where it has them: "2.50", "0.125". */
export function formatPrice(amount) {
  const price = new Big(amount);
  return price.eq(price.round(CENT_PLACES)) ? price.toFixed(CENT_PLACES) : price.toFixed();
}

/** Rounded half up to the cent: 1.005 is "1.01". */
export function roundToCents(amount) {
  return new Big(amount).toFixed(CENT_PLACES, Big.roundHalfUp);
}

/** An exact sum, as a Big: 0.1 and 0.2 make 0.3. */
export function sumOf(amounts) {
  return amounts.reduce((sum, amount) => sum.plus(amount), new Big(0));
}

/** How far a price is above the expected one: "+0.50", "-0.10" or "0.00". */
export function priceDifference(price, expected) {
  const difference = new Big(price).minus(expected);
  return `${difference.gt(0) ? '+' : ''}${formatPrice(difference)}`;
}
