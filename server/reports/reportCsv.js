import { createTimeWriter } from '../exports/times.js';
import { presentRow } from './rows.js';
import { newStatement, prepareForReport, rowsSql } from './statement.js';

const ROWS_PER_FETCH = 2_000;
const HOUR_MINUTES = 60;

export function csvHeader({ view }) {
  return [...view.columns.map(({ label }) => label), 'Correction', 'Run id'];
}

/** Every row of the subject's view, in batches for `sendCsv`. A refusal comes before the download. */
export function csvBatches(pool, subject, linkTo) {
  const scope = newStatement(subject);
  const statement = scope.finish(`select * from (${rowsSql(subject.view, scope)}) as found`);
  return asCells(fetchRows(pool, statement, subject.timeZone), subject, linkTo);
}

async function* asCells(batches, subject, linkTo) {
  const writeTime = createTimeWriter(subject.timeZone);
  function cellOf({ type, blank = '' }, value) {
    if (value === null) return blank;
    if (type === 'time') return writeTime(Date.parse(value));
    return type === 'minutes' ? asHoursAndMinutes(value) : value;
  }

  for await (const rows of batches) {
    yield rows.map((row) => {
      const { cells, correction, runId } = presentRow(row, subject, linkTo);
      return [
        ...subject.view.columns.map((column) => cellOf(column, cells[column.key])),
        correction,
        runId,
      ];
    });
  }
}

async function* fetchRows(pool, { text, values }, timeZone) {
  const db = await pool.connect();
  try {
    await db.query('begin; set local cursor_tuple_fraction = 1');
    await prepareForReport(db, timeZone);
    await db.query(`declare report no scroll cursor for ${text}`, values);
    let rows;
    do {
      ({ rows } = await db.query(`fetch ${ROWS_PER_FETCH} from report`));
      yield rows;
    } while (rows.length === ROWS_PER_FETCH);
  } finally {
    // Closing the connection ends its transaction, however the download ended.
    db.release(true);
  }
}

/** "7:05", which a spreadsheet takes for a duration and can add up. */
function asHoursAndMinutes(minutes) {
  return `${Math.floor(minutes / HOUR_MINUTES)}:${String(minutes % HOUR_MINUTES).padStart(2, '0')}`;
}
