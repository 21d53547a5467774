import { columnsHeaded, findColumn, hasCells, likelyColumns } from './headings.js';
import { BARCODE, CODE, PERHAPS_CODE, SERIAL, SKU } from './headingWords.js';

const AMOUNT = /^([-$€£ ]*|[A-Z]{3} )\d{1,5}([,. ]\d{3})*([.,]\d\d?)?([ $€£%]*| [A-Z]{3})$/;
const ONE_WORD = /^\S+$/;

/**
 * The column that holds the code. Unless it `isSure`, someone has to agree before anything is stored.
 *
 * @returns {{ column: object, isSure: boolean }}
 */
export function proposeValue(columns) {
  const named = likeliestCodeColumns(columns);
  const others = [...named, ...likelyColumns(columns.filter(hasCells), PERHAPS_CODE)];
  const own = findColumn(columns, 'value');
  const isOnlyCandidate = own && others.length === 0 && !holdsMoney(own);
  if (isOnlyCandidate || (own && isOurValue(own, columns))) return { column: own, isSure: true };

  const distinct = named.filter(isDistinct);
  const [best, ...asGood] = fullest(distinct.length > 0 ? distinct : named);
  if (best) {
    const valueMayBeCodes = own && (own === columns[0] || isDistinct(own) || !holdsWorth(own));
    const hasRival = asGood.length > 0 || valueMayBeCodes || hasFullerRival(best, columns);
    return { column: best, isSure: !hasRival };
  }

  const column = others.find(isDistinct) ?? columns.find(looksLikeCodes) ?? columns[0];
  return { column, isSure: false };
}

/** A serial number finds an asset too. A SKU stands in for a barcode that an item lacks. */
export function proposeSecondValue(candidates, value) {
  const [serial] = columnsHeaded(candidates, SERIAL);
  if (serial) return { column: serial, use: 'anotherCode' };
  const [sku] = columnsHeaded([value], BARCODE).length > 0 ? columnsHeaded(candidates, SKU) : [];
  return { column: sku, use: 'fallback' };
}

/** A shop's first items may all lack a barcode, so there an empty column still counts. */
function likeliestCodeColumns(columns) {
  const candidates =
    isShop(columns) || !columns.some(hasCells) ? columns : columns.filter(hasCells);
  const found = CODE.map((pattern) => columnsHeaded(candidates, pattern));
  return found.find(({ length }) => length > 0) ?? [];
}

function isShop(columns) {
  return columnsHeaded(columns, SKU).length > 0;
}

/** Leaves out the columns that are at most half as full as another. */
function fullest(columns) {
  const counts = columns.map(({ cells }) => cells.filter(Boolean).length);
  const most = Math.max(...counts);
  return columns.filter((_, index) => most === 0 || counts[index] > most / 2);
}

function hasFullerRival(column, columns) {
  return !isShop(columns) && !fullest(likelyColumns(columns, CODE)).includes(column);
}

/** Beside a heading such as Code, "Value" may be what a coupon or an asset is worth. */
function isOurValue(value, columns) {
  const isFirst = value === columns[0];
  const isInOurSpelling = value.heading === 'value';
  if (findColumn(columns, 'response') || (isFirst && isInOurSpelling)) return true;
  return !holdsWorth(value) && (isFirst || isInOurSpelling || isDistinct(value));
}

/** Whether most cells are like 10, 2.50 € or "Free coffee". */
function holdsWorth({ cells }) {
  const filled = cells.filter(Boolean);
  const worths = filled.filter((cell) => AMOUNT.test(cell) || /[a-z] | [a-z]/.test(cell));
  return worths.length >= filled.length / 2;
}

/** Whether all cells are like 2.50 or $10, which no code is. */
function holdsMoney(column) {
  const isMoney = (cell) => AMOUNT.test(cell) && /[$€£%]|[.,]\d\d?$/.test(cell);
  return hasCells(column) && column.cells.filter(Boolean).every(isMoney);
}

function isDistinct({ cells }) {
  const filled = cells.filter(Boolean);
  return filled.length > 0 && new Set(filled).size === filled.length;
}

function looksLikeCodes(column) {
  const isCode = (cell) => ONE_WORD.test(cell) && /\d/.test(cell) && !AMOUNT.test(cell);
  return isDistinct(column) && column.cells.every(isCode);
}
