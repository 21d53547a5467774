import { Readable } from 'node:stream';
import { ZipFile } from 'yazl';
import { typeOfCell } from '../cellTypes.js';
import { createWallClock } from '../times.js';
import { cellXml } from './cells.js';
import { FIXED_PARTS, SHEET_END, SHEET_PATH, sheetStart } from './workbookParts.js';

const LETTERS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';
const FASTEST = { compressionLevel: 1 };

/**
 * A stream of XLSX with one sheet. Each batch is a list of rows of cells. The sheet's XML is our own:
 * exceljs takes 18 times as long as CSV, and xlsx-write-stream does not wait for a slow reader.
 */
export function writeXlsx(table, batches) {
  const sheet = Readable.from(sheetXml(table, batches), { objectMode: false });
  const zip = new ZipFile();
  for (const [path, xml] of Object.entries(FIXED_PARTS)) zip.addBuffer(Buffer.from(xml), path);
  zip.addReadStream(sheet, SHEET_PATH, FASTEST);
  zip.end();

  // yazl passes neither a failure forwards nor the reader's leaving backwards.
  sheet.on('error', (error) => zip.outputStream.destroy(error));
  zip.outputStream.on('close', () => sheet.destroy());
  return zip.outputStream;
}

async function* sheetXml({ columns, timeZone }, batches) {
  const readWallClock = createWallClock(timeZone);
  const letters = columns.map((_, index) => columnLetters(index));
  let rowNumber = 0;

  function nextRow(cells, typeOf) {
    rowNumber += 1;
    const xml = cells.map((cell, index) =>
      cellXml(letters[index] + rowNumber, typeOf(cell, columns[index]), cell, readWallClock),
    );
    return `<row r="${rowNumber}">${xml.join('')}</row>`;
  }

  const headings = columns.map(({ heading }) => heading);
  yield sheetStart(columns) + nextRow(headings, () => 'heading');
  for await (const rows of batches) yield rows.map((cells) => nextRow(cells, typeOfCell)).join('');
  yield SHEET_END;
}

/** 0 is "A", and 26 is "AA". */
function columnLetters(index) {
  const before =
    index < LETTERS.length ? '' : columnLetters(Math.floor(index / LETTERS.length) - 1);
  return before + LETTERS[index % LETTERS.length];
}
