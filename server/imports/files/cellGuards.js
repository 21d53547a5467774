/** Shops write ="00123" or '00123, so that a spreadsheet leaves the digits alone. */
const AS_FORMULA = /^="([^"]*)"$/;
const APOSTROPHE_BEFORE_NUMBER = /^'(?=[+-]?\d[\d .,-]*$)/;
const APOSTROPHE_BEFORE_CODE = /^'(?=\d[^']*$)/;
/** A Japanese or Chinese keyboard types these, whereas the barcode holds plain ones. */
const FULL_WIDTH_DIGITS = /^[０-９]+$/;
/** What people and programs write where they have no code, date or number. */
const PLACEHOLDER = /^(?:[-–—_.?`]+|n\/a|null)$/i;

/** A cell without the spaces around it, and without a guard against spreadsheets. */
export function asTyped(cell) {
  const text = cell.trim();
  if (text.startsWith('=')) return text.replace(AS_FORMULA, '$1').trim();
  return text.startsWith("'") ? text.replace(APOSTROPHE_BEFORE_NUMBER, '') : text;
}

/** A code such as '12E5 is guarded too, whereas in other cells '90s is a word. */
export function asTypedCode(cell) {
  if (FULL_WIDTH_DIGITS.test(cell)) return cell.normalize('NFKC');
  return withoutPlaceholder(cell).replace(APOSTROPHE_BEFORE_CODE, '');
}

export function withoutPlaceholder(cell) {
  return PLACEHOLDER.test(cell) ? '' : cell;
}
