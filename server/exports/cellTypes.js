/** A spreadsheet keeps 15 digits of a number, and drops its leading zeros. */
const EXACT_NUMBER = /^-?(?!0\d)(?=(?:\.?\d){1,15}$)\d+(\.\d+)?$/;
const INSTANT = /^[12]\d{3}-\d\d-\d\dT\d\d:\d\d(:\d\d(\.\d+)?)?(Z|[+-]\d\d:\d\d)$/;
const DAY = /^\d{4}-\d\d-\d\d$/;
const WEB_ADDRESS = /^https?:\/\/[^\s"]+$/;

const isNumber = (cell) => typeof cell === 'number' || EXACT_NUMBER.test(cell);

const FITS = {
  text: () => true,
  number: isNumber,
  money: isNumber,
  percent: isNumber,
  minutes: (cell) => Number.isInteger(cell) && cell >= 0,
  time: (cell) => typeof cell === 'number' || INSTANT.test(cell),
  day: (cell) => DAY.test(cell),
  link: (cell) => WEB_ADDRESS.test(cell),
};

/** The column's type, or `text` for a cell such as "Not listed" among numbers, or `empty`. */
export function typeOfCell(cell, { type = 'text' }) {
  if (cell === null || cell === undefined || cell === '') return 'empty';
  return FITS[type](cell) ? type : 'text';
}
