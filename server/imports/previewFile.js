import { DAY_OR_MONTH_FIRST } from '@scanstead/core/cells/dates.js';
import { storableText } from '@scanstead/core/common/text.js';
import { mergeRows } from '../databases/mergeRows.js';
import { isFilled } from './files/openTable.js';
import { plainWord } from './mapping/statusWords.js';
import { findMissingRows } from './missingRows.js';
import { rowsToStore } from './rowsToStore.js';
import { surveyRows } from './surveyRows.js';

const FIRST_ROWS = 5;
const FIRST_LINES = 10;
const LONGEST_SHOWN_CELL = 80;
/** A column with more words than this holds no status. */
const MOST_STATUS_WORDS = 30;

const NOTHING = {
  added: 0,
  updated: 0,
  unchanged: 0,
  missing: 0,
  skipped: [],
  sample: [],
  missingSample: [],
  statusWords: [],
  needsDateOrder: false,
};

/** What importing a file from `openFile` would do, and all that it takes to choose otherwise. */
export async function previewFile(pool, file) {
  const { table, mapping, layout, question, problem } = file;
  const columns = layout.further.map(({ heading, name }) => ({ heading, name }));
  return {
    ...(problem ? NOTHING : await tryRows(pool, file)),
    columnNames: columns.map(({ name }) => name),
    file: describeTable(table),
    mapping: { ...mapping, columns },
    question,
    problem,
  };
}

async function tryRows(pool, file) {
  const survey = await surveyRows(file);
  const merged = await mergeRows(pool, file.database, rowsToStore(file, survey), {
    isPreview: true,
  });
  const missing = await findMissingRows(pool, file.database, survey);
  return {
    ...merged,
    sample: merged.sample.map(({ key, version, ...row }) => row),
    missing: missing.count,
    missingSample: missing.sample,
    skipped: survey.skipped,
    statusWords: listStatusWords(survey.statusWords),
    needsDateOrder: survey.skipped.some(({ reason }) => reason.includes(DAY_OR_MONTH_FIRST)),
  };
}

/** One entry for all spellings of a word. */
function listStatusWords(statusWords) {
  const words = new Map();
  for (const { word, status, count } of statusWords.values()) {
    const listed = words.get(plainWord(word)) ?? { word, status, count: 0 };
    listed.count += count;
    words.set(plainWord(word), listed);
    if (words.size === MOST_STATUS_WORDS) break;
  }
  return [...words.values()];
}

function describeTable({ sheets, reading, headerLine, columns }) {
  const shortened = (text) => storableText(text.slice(0, LONGEST_SHOWN_CELL));
  return {
    sheets,
    lines: reading.top
      .filter(isFilled)
      .filter(({ line }, index) => index < FIRST_LINES || line === headerLine)
      .map(({ line, cells }) => ({ line, text: shortened(cells.filter(Boolean).join(', ')) })),
    columns: columns.map(({ heading, cells }) => ({
      heading,
      cells: cells.slice(0, FIRST_ROWS).map(shortened),
    })),
  };
}
