import sql from 'sql-template-tag';
import { connectForDownload, streamRows } from '../exports/downloads.js';
import { refuseOverSheetLimit, sendTable } from '../exports/sendTable.js';
import { countSqlOf, presentLine, withPictures } from './lines.js';
import { prepareForReport } from './queries.js';
import { loadSubject } from './subject.js';

/**
 * Streams every line of the view that `query` names. A line about a code ends with its row's own
 * columns, such as a shop's SKU. Whatever can refuse comes before the first byte.
 */
export async function sendReportTable(parts, reply, wanted) {
  const { organisation, service, query, format, linkTo } = wanted;
  const { timeZone } = organisation;
  const subject = await loadSubject(parts.pool, { service, timeZone, query, now: parts.now() });
  const { view, period, database, withQueries } = subject;
  const isAboutCodes = view.columns.some(({ key }) => key === 'code');
  const rowColumns = isAboutCodes && database ? database.columnNames : [];

  const db = await connectForDownload(parts.downloadPool, reply);
  await prepareForReport(db, timeZone);
  if (format === 'xlsx') refuseOverSheetLimit(await countLines(db, subject));

  const lines = withPictures(view.sql, subject);
  const wholeLines = rowColumns.length > 0 ? withRowCells(lines, database) : lines;
  return sendTable(reply, {
    name: `${service.name}-${view.id}-${period.asOfDay}`,
    format,
    timeZone,
    columns: [
      ...view.columns.map(({ label, type }) => ({ heading: label, type })),
      ...['Correction', 'Run id', ...rowColumns].map((heading) => ({ heading })),
    ],
    rows: streamRows(db, sql`${withQueries} ${wholeLines}`),
    cellsOf(line) {
      const { cells, correction, runId } = presentLine(line, subject, linkTo);
      return [
        ...view.columns.map(({ key, blank }) => cells[key] ?? blank),
        correction,
        runId,
        ...rowColumns.map((name) => line.row_cells?.[name]),
      ];
    },
  });
}

async function countLines(db, { withQueries, view }) {
  const { rows } = await db.query(sql`${withQueries} ${countSqlOf(view)}`);
  return rows[0].count;
}

function withRowCells(lines, database) {
  return sql`
    select *, (select columns from database_values
               where database_id = ${database.id} and key = line.code_key) as row_cells
    from (${lines}) as line`;
}
