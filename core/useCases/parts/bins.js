import { sumOf } from '../../common/money.js';
import { isSameName } from './verdicts.js';

/** How one cell holds an item's several bins: "Floor = 3; Back = 2". Reports read it in SQL too. */
export const SEVERAL_BINS =
  /^[^;]+= *-?[0-9]{1,9}([.,][0-9]+)? *(;[^;]+= *-?[0-9]{1,9}([.,][0-9]+)? *)+$/;

/**
 * Where a row's item is kept, and how many should be there. A row without a bin has one with no name.
 *
 * @returns {Array<{ name: string, expected: number | null }>}
 */
export function binsOf({ bin = '', expected }) {
  if (!SEVERAL_BINS.test(bin)) {
    return [{ name: bin.trim(), expected: expected ? Number(expected) : null }];
  }
  return bin.split(';').map((part) => {
    const sign = part.lastIndexOf('=');
    const quantity = part.slice(sign + 1).replace(',', '.');
    return { name: part.slice(0, sign).trim(), expected: Number(quantity) };
  });
}

/** One row's columns for two lines of an item in different bins, or null for any other two. */
export function mergeBins(columns, laterColumns) {
  const [bins, laterBins] = [binsOf(columns), binsOf(laterColumns)];
  const all = [...bins, ...laterBins];
  const isRepeat = laterBins.some((later) => bins.some(({ name }) => isSameName(name, later.name)));
  if (isRepeat || all.some(({ name }) => name === '' || name.includes(';'))) return null;

  const filled = Object.entries(columns).filter(([, cell]) => cell !== '');
  return {
    ...laterColumns,
    ...Object.fromEntries(filled),
    bin: all.map(({ name, expected }) => `${name} = ${expected ?? 0}`).join('; '),
    expected: asCell(sumOf(all.map(({ expected }) => expected ?? 0))),
  };
}

/** Exactly three decimals could be read as thousands, so they get a fourth. */
function asCell(quantity) {
  return quantity.toFixed().replace(/\.\d{3}$/, '$&0');
}
