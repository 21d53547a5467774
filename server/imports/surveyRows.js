import { setImmediate } from 'node:timers/promises';
import { MAX_IMPORT_ROWS } from '@scanstead/core/common/limits.js';
import { mergeLines } from '@scanstead/core/useCases/setup.js';
import { indexKeyOfValue } from '../databases/rowQueries.js';
import { tooManyRows } from './files/refusals.js';
import { readRows } from './readRows.js';
import { cellsProblem, codeProblem, EMPTY_VALUE, quoted, skipReason } from './skipReason.js';

/**
 * Goes through a file once before anything is stored, because a later line can overrule an earlier
 * one. It keeps no rows, which would not fit in memory, and lets other requests in between pieces.
 *
 * @returns {Promise<object>}
 * - `lines`: for each key, what `readRows` found on the line that counts, but for its texts;
 * - `otherLines`: for the key of each other code, the line whose row it finds;
 * - `skipped`, each `{ line, reason }`, and the `skippedKeys` on those lines;
 * - `statusWords`: for each word, its `{ word, status, count }`.
 */
export async function surveyRows(file) {
  const survey = {
    lines: new Map(),
    otherLines: new Map(),
    skipped: [],
    skippedKeys: [],
    statusWords: new Map(),
  };
  const emptyLines = [];
  let rowCount = 0;
  let lastFilledLine = 0;

  for (const rows of readRows(file)) {
    for (const row of rows) {
      if (!row.isEmpty) {
        rowCount += 1;
        lastFilledLine = row.line;
        noteRow(survey, row, file);
      } else if (emptyLines.length < MAX_IMPORT_ROWS) {
        emptyLines.push(row.line);
      }
    }
    if (rowCount > MAX_IMPORT_ROWS) throw tooManyRows();
    await setImmediate();
  }

  noteOtherValues(survey);
  for (const line of emptyLines) {
    if (line < lastFilledLine) survey.skipped.push({ line, reason: EMPTY_VALUE });
  }
  survey.skipped.sort((one, other) => one.line - other.line);
  return survey;
}

function noteRow(survey, row, file) {
  const { lines, skipped, skippedKeys } = survey;
  const { line, value, otherValue, status, reason, useCaseCells } = row;
  if (value) countWords(survey.statusWords, row.statusWords);

  const key = indexKeyOfValue(value);
  const ofCells = cellsProblem(row, file);
  // Skipping a refund for the sake of another cell would leave its ticket valid.
  const problem = skipReason(row, file) ?? (status === 'invalid' ? undefined : ofCells);
  if (problem) {
    skipped.push({ line, reason: problem });
    skippedKeys.push(key, indexKeyOfValue(otherValue));
    return;
  }
  if (ofCells) {
    skipped.push({ line, reason: `Stored as invalid, without its further columns. ${ofCells}` });
  }

  const hasBadCell = Boolean(ofCells);
  const later = { key, line, value, otherValue, status, reason, useCaseCells, hasBadCell };
  lines.set(key, lines.has(key) ? settleRepeat(lines.get(key), later, skipped, file) : later);
}

function countWords(counted, words) {
  for (const { word, status } of words) {
    if (!counted.has(word)) counted.set(word, { word, status, count: 0 });
    counted.get(word).count += 1;
  }
}

/** Of two lines with one value the first counts, unless only the later one says that it is invalid. */
function settleRepeat(first, later, skipped, { services }) {
  const invalid = [first, later].filter(({ status }) => status === 'invalid');
  if (invalid.length === 1) {
    const [counting] = invalid;
    const { line } = counting === first ? later : first;
    skipped.push({
      line,
      reason: `Clashes with line ${counting.line}, where this value is invalid. It is stored as invalid.`,
    });
    return counting;
  }
  const useCaseCells = mergeLines(services, first.useCaseCells, later.useCaseCells);
  if (useCaseCells) return { ...first, useCaseCells };
  skipped.push({ line: later.line, reason: `Repeats the value on line ${first.line}.` });
  return first;
}

/** A serial such as "Unknown" that several rows share, or that is another row's value, finds none. */
function noteOtherValues({ lines, otherLines, skipped }) {
  const holders = [];
  const counts = new Map();
  for (const [key, { line, otherValue }] of lines) {
    const otherKey = otherValue && indexKeyOfValue(otherValue);
    if (!otherKey || otherKey === key) continue;
    holders.push({ line, otherValue, otherKey });
    counts.set(otherKey, (counts.get(otherKey) ?? 0) + 1);
  }
  for (const { line, otherValue, otherKey } of holders) {
    const isShared = counts.get(otherKey) > 1 || lines.has(otherKey);
    const problem = isShared
      ? `${quoted(otherValue)} is on another row too.`
      : codeProblem(otherValue);
    if (problem) skipped.push({ line, reason: `Stored without its second code: ${problem}` });
    else otherLines.set(otherKey, line);
  }
}
