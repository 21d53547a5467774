/** Whether the last digit is the GS1 check digit of those before it. */
export function checkDigitHolds(digits) {
  if (!/^\d{2,}$/.test(digits)) return false;
  let sum = 0;
  for (let place = 0; place < digits.length; place += 1) {
    const digit = Number(digits[digits.length - 1 - place]);
    sum += place % 2 === 1 ? digit * 3 : digit;
  }
  return sum % 10 === 0;
}

/** Whether this is a UPC-A written as an EAN-13, with a zero in front. */
export function isPaddedUpcA(value) {
  return value.length === 13 && value.startsWith('0') && checkDigitHolds(value);
}
