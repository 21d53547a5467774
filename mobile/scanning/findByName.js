import { codesOfSearch } from '@scanstead/core/verdict/codesOfSearch.js';
import { findRows } from '../storage/databaseRows.js';
import { searchRows } from '../storage/searchRows.js';

export const MOST_ROWS_FOUND = 30;
const MOST_WORDS = 8;

/** The row whose code was typed, and then those whose value, name or cells hold every word. */
export async function findByName(phone, service, text, signal) {
  const words = text
    .normalize()
    .split(/[\s,]+/)
    .filter(Boolean)
    .slice(0, MOST_WORDS);
  if (words.length === 0) return [];
  const exact = await findRows(phone.db, service.databaseId, await codesOfSearch(text, [service]));
  const rows = await searchRows(phone.db, service.databaseId, words, {
    limit: MOST_ROWS_FOUND,
    signal,
  });
  const others = rows
    .filter((row) => !exact.some(({ value }) => value === row.value))
    .sort((one, other) => one.response.localeCompare(other.response));
  return [...exact, ...others].slice(0, MOST_ROWS_FOUND);
}

/** The read that stands for a row whose code would not scan. */
export function readOfRow({ value }) {
  return { value, captureType: 'manual' };
}
