import sql from 'sql-template-tag';
import { columnOf } from '../db/columns.js';
import { inTransaction } from '../db/pool.js';
import { viewsOf } from './findReport.js';
import { countSqlOf, presentLine, typedValue, withPictures } from './lines.js';
import { listRuns, listUnsyncedPhones, prepareForReport } from './queries.js';

const PAGE_SIZE = 50;
const MOST_CHART_POINTS = 48;
const NO_POINTS = sql`select where false`;

/** A report's figures, its chart and one page of one view. */
export async function readReport(pool, subject, { page, now, linkTo }) {
  const { service, report, view, period } = subject;
  const [runs, unsyncedPhones, computed] = await inTransaction(pool, async (db) => [
    await listRuns(db, subject),
    await listUnsyncedPhones(db, subject, now.toISOString()),
    await compute(db, subject, page),
  ]);
  return {
    today: period.today,
    from: period.firstDay,
    to: period.lastDay,
    runs,
    figures: presentFigures(report.figures.list, computed.figures),
    chart: computed.points && presentChart(report.chart, computed.points),
    views: viewsOf(service),
    view: view.id,
    table: {
      columns: view.columns.map(presentColumn),
      rows: (computed.lines ?? []).map((line) => presentLine(line, subject, linkTo)),
      page,
      pageSize: PAGE_SIZE,
      total: computed.total,
    },
    unsyncedPhones,
  };
}

/**
 * One statement, so that the figures and the table agree while scans keep arriving. The chart gets
 * one point more than is shown, which tells that it is cut short.
 */
async function compute(db, subject, page) {
  const { report, view, withQueries, timeZone } = subject;
  const points = sql`${report.chart?.sql ?? NO_POINTS} limit ${MOST_CHART_POINTS + 1}`;
  const lines = sql`${view.sql} limit ${PAGE_SIZE} offset ${(page - 1) * PAGE_SIZE}`;
  await prepareForReport(db, timeZone);
  const { rows } = await db.query(sql`
    ${withQueries}
    select (select to_json(figures.*) from (${report.figures.sql}) as figures) as figures,
           (select json_agg(point.*) from (${points}) as point) as points,
           (select json_agg(line.*) from (${withPictures(lines, subject)}) as line) as lines,
           (${countSqlOf(view)}) as total`);
  return rows[0];
}

function presentFigures(list, values) {
  return list
    .filter(({ id, isOptional }) => !isOptional || values[columnOf(id)] !== null)
    .map(({ id, label, type = 'number', tone = null }) => {
      const value = values[columnOf(id)];
      return { id, label, type, value: typedValue(type, value), tone: value ? tone : null };
    });
}

function presentChart({ title, series, isTimeline }, rows) {
  const points = rows.slice(0, MOST_CHART_POINTS).map((row) => ({
    label: row.label,
    values: Object.fromEntries(series.map(({ id }) => [id, row[columnOf(id)]])),
  }));
  const part = `${isTimeline ? 'latest' : 'first'} ${MOST_CHART_POINTS}`;
  return {
    title: rows.length > MOST_CHART_POINTS ? `${title} (${part})` : title,
    series: series.map(({ id, label, type = 'number' }) => ({ key: id, label, type })),
    points: isTimeline ? points.reverse() : points,
  };
}

function presentColumn({ key, label, type, signed = false, blank = '' }) {
  return { key, label, type, signed, blank };
}
