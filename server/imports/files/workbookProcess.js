/** The process that readInOwnProcess.js starts. It is sent a workbook's bytes, and answers with its rows. */
import zlib from 'node:zlib';
import { CFB, read } from '@e965/xlsx';
import { MAX_UNPACKED_WORKBOOK_BYTES, MB } from '@scanstead/core/common/limits.js';
import { rowsOfSheet } from './rowsOfSheet.js';

const ROWS_PER_PIECE = 200;
/** A workbook holds a repeated text only once, so its rows can be far larger than its parts. */
const LARGEST_PIECE_BYTES = 32 * MB;
const ONLY_VALUES_AND_FORMATS = {
  dense: true,
  cellNF: true,
  cellText: false,
  cellHTML: false,
  cellFormula: false,
};

CFB.utils.use_zlib(zlib);

process.on('message', (bytes) => {
  try {
    process.send({ ...readSheets(bytes), usedBytes: process.memoryUsage.rss() });
  } catch (error) {
    process.send({ error });
  }
});

/** Each piece is some rows as JSON in a Buffer, which takes no room in the server's heap. */
function readSheets(bytes) {
  const { SheetNames, Sheets, Workbook } = read(bytes, ONLY_VALUES_AND_FORMATS);
  const visibleNames = SheetNames.filter((name, index) => !Workbook?.Sheets?.[index]?.Hidden);
  const sheets = [];
  let size = 0;
  for (const name of visibleNames) {
    const pieces = [];
    for (const rows of rowsOfSheet(Sheets[name], ROWS_PER_PIECE, Workbook?.WBProps)) {
      const piece = Buffer.from(JSON.stringify(rows));
      size += piece.length;
      if (piece.length > LARGEST_PIECE_BYTES || size > MAX_UNPACKED_WORKBOOK_BYTES) {
        return { isTooLarge: true };
      }
      pieces.push(piece);
    }
    if (pieces.length > 0) sheets.push({ name, pieces });
  }
  return { sheets };
}
