import { FIELDS_OF_A_ROW } from '@scanstead/core/cells/readCell.js';
import { formatCount, storableText } from '@scanstead/core/common/text.js';
import { invalidField } from '../../errors.js';
import { asTyped } from './cellGuards.js';
import { findHeader } from './findHeader.js';
import { readCsv } from './readCsv.js';
import { isWorkbook, readWorkbook } from './readWorkbook.js';
import { badFile } from './refusals.js';

const SAMPLE_ROWS = 200;
const SAMPLE_CELLS = 100_000;
const MAX_HEADINGS = 2_000;

/**
 * A sheet of a workbook, or a CSV file as it splits on one delimiter. A row is `{ cells, line }`.
 *
 * @typedef {object} Reading
 * @property {object[]} top its first lines, as rows
 * @property {(line: number, isDownload: boolean) => Iterable<object[]>} piecesAfter rows, some at a time
 * @property {(cell: string) => string} asStored undoes what our download did to a cell
 * @property {string} [sheet]
 * @property {string} [delimiter]
 */

/**
 * Opens a CSV or XLSX file as a table. Its `columns` are `{ heading, label, at, cells }`: `heading`
 * is the `label` in the file, made unique, and `cells` come from the first rows. `pieces()` goes
 * through all rows, and can do so again.
 */
export async function openTable(bytes, given, remembered) {
  const usedHeadings = [given, ...remembered].map((one) => one.valueColumn).filter(Boolean);
  const { readings, ...workbook } = isWorkbook(bytes)
    ? chooseSheet(await readWorkbook(bytes), given, remembered, usedHeadings)
    : { readings: readCsv(bytes), sheets: [] };

  const { reading, ...found } = findHeader(readings, usedHeadings);
  const headerLine = given.headerLine ?? found.headerLine;
  const header = reading.top.find(({ line }) => line === headerLine)?.cells;
  const isDownload = FIELDS_OF_A_ROW.every((field, at) => header?.[at] === field);
  const clean = isDownload ? reading.asStored : asTyped;
  const textOf = (cell = '') => storableText(clean(cell));
  const pieces = () => reading.piecesAfter(headerLine, isDownload);

  const sample = firstRows(pieces());
  const labels = header?.map((cell) => textOf(cell)) ?? numberedLabels(sample);
  const columns = columnsOf(labels).map((column) => ({
    ...column,
    cells: sample.map(({ cells }) => textOf(cells[column.at])),
  }));
  return { ...workbook, reading, headerLine, header, isDownload, columns, textOf, pieces };
}

export function isFilled({ cells }) {
  return cells.some((cell) => cell.trim());
}

function firstRows(pieces) {
  const rows = [];
  let cellCount = 0;
  for (const piece of pieces) {
    for (const row of piece) {
      if (isFilled(row)) rows.push(row);
      cellCount += row.cells.length;
      if (rows.length === SAMPLE_ROWS || cellCount > SAMPLE_CELLS) return rows;
    }
  }
  return rows;
}

/** The sheet that was asked for or used last time, or else the first with a heading for codes. */
function chooseSheet(readings, given, remembered, usedHeadings) {
  if (readings.length === 0) throw emptyFile();
  const sheets = readings.map(({ sheet }) => sheet);
  if (given.sheet && !sheets.includes(given.sheet)) {
    throw invalidField('mapping.sheet', `The workbook's sheets are: ${sheets.join(', ')}.`);
  }
  const wanted = [given, ...remembered].find(({ sheet }) => sheets.includes(sheet));
  if (wanted) return { sheets, readings: [readings[sheets.indexOf(wanted.sheet)]] };

  const withCodes = readings.filter((one) => findHeader([one], usedHeadings).hasCodeHeading);
  return { sheets, readings: [withCodes[0] ?? readings[0]], isSheetUnsure: withCodes.length > 1 };
}

function numberedLabels(rows) {
  const width = Math.max(0, ...rows.map(({ cells }) => cells.findLastIndex(Boolean) + 1));
  if (width > MAX_HEADINGS) throw tooManyHeadings();
  return Array.from({ length: width }, (_, at) => `Column ${at + 1}`);
}

/** A column without a label, such as a spreadsheet's row numbers, is left out. */
function columnsOf(labels) {
  if (labels.filter(Boolean).length > MAX_HEADINGS) throw tooManyHeadings();
  const taken = new Set();
  const columns = [];
  for (const [at, label] of labels.entries()) {
    if (!label) continue;
    const heading = taken.has(label.toLowerCase()) ? `${label} (column ${at + 1})` : label;
    taken.add(heading.toLowerCase());
    columns.push({ heading, label, at });
  }
  if (columns.length === 0) throw emptyFile();
  return columns;
}

function emptyFile() {
  return badFile('This file is empty.');
}

function tooManyHeadings() {
  return badFile(`A file can have at most ${formatCount(MAX_HEADINGS)} columns.`);
}
