import { sendCsv } from '../exports/csv.js';
import { createTimeWriter } from '../exports/times.js';
import { connectFor, fetchRows } from './downloads.js';
import { presentRow } from './rows.js';
import { newStatement, rowsSql } from './statement.js';

const HOUR_MINUTES = 60;

/** Streams every row of the subject's view. Whatever can refuse comes before the first byte. */
export async function sendReportCsv(pool, reply, subject, linkTo) {
  const { service, view, period, timeZone } = subject;
  const scope = newStatement(subject);
  const statement = scope.finish(`select * from (${rowsSql(view, scope)}) as found`);
  const db = await connectFor(reply, pool);

  const fileName = `${service.name}-${view.id}-${period.asOfDay}.csv`;
  const header = [...view.columns.map(({ label }) => label), 'Correction', 'Run id'];
  const batches = asCells(fetchRows(db, statement, timeZone), subject, linkTo);
  return sendCsv(reply, fileName, header, batches);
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

/** "7:05", which a spreadsheet takes for a duration and can add up. */
function asHoursAndMinutes(minutes) {
  return `${Math.floor(minutes / HOUR_MINUTES)}:${String(minutes % HOUR_MINUTES).padStart(2, '0')}`;
}
