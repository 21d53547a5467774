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

export function withCheckDigit(digits) {
  return [...'0123456789'].map((check) => digits + check).find(checkDigitHolds);
}

/** Whether this is a UPC-A written as an EAN-13, with a zero in front. */
export function isPaddedUpcA(value) {
  return value.length === 13 && value.startsWith('0') && checkDigitHolds(value);
}

const GTIN_LENGTHS = [8, 12, 13, 14];
const FULL_LENGTH = 14;
const UPC_A_LENGTH = 12;

/** The 14-digit GTINs that these digits may stand for. Eight digits can be a UPC-E or an EAN-8. */
export function gtinsOf(digits) {
  if (!GTIN_LENGTHS.includes(digits.length)) return [];
  const readings = /^[01]\d{7}$/.test(digits) ? [expandUpcE(digits), digits] : [digits];
  return readings.filter(checkDigitHolds).map((gtin) => gtin.padStart(FULL_LENGTH, '0'));
}

/** Every way in which a 14-digit GTIN is printed, the usual one first. */
export function spellingsOfGtin(gtin) {
  const spellings = GTIN_LENGTHS.map((length) => gtin.slice(-length)).filter(
    (digits) => digits.padStart(FULL_LENGTH, '0') === gtin,
  );
  const upcA = spellings.find(({ length }) => length === UPC_A_LENGTH);
  return upcA ? [...spellings, ...shortenUpcA(upcA)] : spellings;
}

/** The last digit before the check digit says where a UPC-E leaves out its zeros. */
function expandUpcE(upcE) {
  const [system, a, b, c, d, e, place, check] = upcE;
  if (place <= '2') return `${system}${a}${b}${place}0000${c}${d}${e}${check}`;
  if (place === '3') return `${system}${a}${b}${c}00000${d}${e}${check}`;
  if (place === '4') return `${system}${a}${b}${c}${d}00000${e}${check}`;
  return `${system}${a}${b}${c}${d}${e}0000${place}${check}`;
}

function shortenUpcA(upcA) {
  const [system, a, b, c, d, e, , , x, y, z, check] = upcA;
  if (system > '1') return [];
  return [`${x}${y}${z}${c}`, `${c}${y}${z}3`, `${c}${d}${z}4`, `${c}${d}${e}${z}`]
    .map((ending) => `${system}${a}${b}${ending}${check}`)
    .filter((upcE) => expandUpcE(upcE) === upcA);
}
