import { TOP_LINES } from '@scanstead/core/schemas/import.js';
import pLimit from 'p-limit';
import { checkWorkbookSize, tooLargeUnpacked } from './checkWorkbookSize.js';
import { readInOwnProcess } from './readInOwnProcess.js';
import { unreadableWorkbook } from './refusals.js';

const ZIP_START = Buffer.from('PK\x03\x04');
const READERS_AT_ONCE = 2;

const inTurn = pLimit(READERS_AT_ONCE);

export function isWorkbook(bytes) {
  return ZIP_START.equals(bytes.subarray(0, ZIP_START.length));
}

/** @returns {Promise<import('./openTable.js').Reading[]>} one for each sheet that shows anything */
export async function readWorkbook(bytes) {
  await checkWorkbookSize(bytes);
  const { sheets, isTooLarge, error } = await inTurn(() => readInOwnProcess(bytes));
  if (isTooLarge) throw tooLargeUnpacked();
  if (error) throw unreadableWorkbook(error);

  return sheets.map(({ name, pieces }) => ({
    sheet: name,
    top: JSON.parse(pieces[0]).slice(0, TOP_LINES),
    *piecesAfter(headerLine) {
      for (const piece of pieces) yield JSON.parse(piece).filter(({ line }) => line > headerLine);
    },
    asStored: (cell) => cell,
  }));
}
