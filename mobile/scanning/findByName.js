import { searchRows } from '../storage/searchRows.js';

export const MOST_ROWS_FOUND = 30;
const MOST_WORDS = 8;

/** Rows of the phone's list whose value, name or cells hold every word typed. */
export async function findByName(phone, service, text, signal) {
  const words = text
    .normalize()
    .split(/[\s,]+/)
    .filter(Boolean)
    .slice(0, MOST_WORDS);
  if (words.length === 0) return [];
  const rows = await searchRows(phone.db, service.databaseId, words, {
    limit: MOST_ROWS_FOUND,
    signal,
  });
  return rows.sort((one, other) => one.response.localeCompare(other.response));
}

/** The read that stands for a row whose code would not scan. */
export function readOfRow({ value }) {
  return { value, captureType: 'manual' };
}
