const BASE_32 = '0123456789BCDFGHJKLMNPQRSTUVWXYZ';
const CODE_32_BARS = new RegExp(`^[${BASE_32}]{6}$`);
const CODE_32_DIGITS = 9;
const PZN_BARS = /^-\d{7,8}$/;
const PZN_DIGITS = 8;
const PZN_MODULUS = 11;

/**
 * Italy's Code 32 and Germany's PZN are printed as Code 39. About one ordinary Code 39 of their
 * shape in ten passes their check by chance, so they count only where `symbologies` names them.
 *
 * @returns {{ value: string, symbology: string } | null}
 */
export function asPharmacyCode(value, symbologies) {
  if (symbologies.includes('pzn') && isPzn(value)) return { value, symbology: 'pzn' };
  const digits = symbologies.includes('code32') && code32Digits(value);
  return digits ? { value: `A${digits}`, symbology: 'code32' } : null;
}

function isPzn(value) {
  if (!PZN_BARS.test(value)) return false;
  const digits = [...value.slice(1).padStart(PZN_DIGITS, '0')].map(Number);
  const check = digits.pop();
  const sum = digits.reduce((total, digit, index) => total + digit * (index + 1), 0);
  return sum % PZN_MODULUS === check;
}

function code32Digits(value) {
  if (!CODE_32_BARS.test(value)) return null;
  let number = 0;
  for (const character of value) number = number * BASE_32.length + BASE_32.indexOf(character);
  const digits = String(number).padStart(CODE_32_DIGITS, '0');
  return digits.length === CODE_32_DIGITS && code32CheckHolds(digits) ? digits : null;
}

/** Every second digit is doubled, and the check digit ends the sum of all resulting digits. */
function code32CheckHolds(text) {
  const digits = [...text].map(Number);
  const check = digits.pop();
  const weighted = digits.map((digit, index) => (index % 2 === 1 ? digit * 2 : digit)).join('');
  const sum = [...weighted].reduce((total, digit) => total + Number(digit), 0);
  return sum % 10 === check;
}
