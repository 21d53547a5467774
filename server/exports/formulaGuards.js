/**
 * Where a spreadsheet may see a formula begin: at a cell's start, and after each character that it
 * may split on in place of the comma. Some take the full-width signs for the plain ones.
 */
const BEFORE_FORMULA = /(^|[;\t\r\n])(?=['"]*[=+\-@＝＋－＠])/g;
const GUARD = /(^|[;\t\r\n])'(?=['"]*[=+\-@＝＋－＠])/g;

const AMOUNT = /^-\d+\.\d{2,}$/;
const PHONE_NUMBER = /^\+\d[\d ()./-]{6,}$/;

/** Puts an apostrophe before whatever a spreadsheet would run when it opens a CSV file. */
export function withFormulaGuards(text) {
  const isHarmless =
    text.search(BEFORE_FORMULA) < 0 || AMOUNT.test(text) || PHONE_NUMBER.test(text);
  return isHarmless ? text : text.replace(BEFORE_FORMULA, "$1'");
}

/** Gives back the text that `withFormulaGuards` was given. */
export function withoutFormulaGuards(text) {
  return text.replace(GUARD, '$1');
}
