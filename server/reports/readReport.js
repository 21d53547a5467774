import { totalsView } from '@scanstead/core/uses/parts/reports.js';
import { inTransaction } from '../db/pool.js';
import { typedValue } from './columns.js';
import { figuresSql } from './figures.js';
import { listRuns, listUnsyncedPhones } from './queries.js';
import { presentRow } from './rows.js';
import { isTimeline } from './shapes/totals.js';
import { countSql, newStatement, prepareForReport, rowsSql } from './statement.js';

const PAGE_SIZE = 50;
const MOST_CHART_POINTS = 48;

/** A report's figures, its chart and one page of one view. */
export async function readReport(pool, subject, { page, now, linkTo }) {
  const { report, view, period } = subject;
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
    figures: report.figures.map((figure) => presentFigure(figure, computed.figures[figure.id])),
    chart: computed.points && presentChart(report.chart, computed.points),
    views: report.views.map(({ id, title }) => ({ id, title })),
    view: view.id,
    table: {
      columns: view.columns.map(presentColumn),
      rows: (computed.rows ?? []).map((row) => presentRow(row, subject, linkTo)),
      page,
      pageSize: PAGE_SIZE,
      total: computed.total,
    },
    unsyncedPhones,
  };
}

/** One statement, so that the figures and the table agree while scans keep arriving. */
async function compute(db, subject, page) {
  const { report, view, timeZone } = subject;
  const scope = newStatement(subject);
  const asJson = (sql) => `(select json_agg(found) from (${sql}) as found)`;
  const paging = { limit: PAGE_SIZE, offset: (page - 1) * PAGE_SIZE };
  const statement = scope.finish(`
    select ${asJson(figuresSql(report.figures, scope))} -> 0 as figures,
           ${report.chart ? asJson(pointsSql(report.chart, scope)) : 'null'} as points,
           ${asJson(rowsSql(view, scope, paging))} as rows,
           (${countSql(view.lines, scope)}) as total`);
  await prepareForReport(db, timeZone);
  return (await db.query(statement)).rows[0];
}

/** One more than is shown, which tells that the chart is cut short. */
function pointsSql({ title, by, figures }, scope) {
  return rowsSql(totalsView('chart', title, { by }, figures), scope, {
    limit: MOST_CHART_POINTS + 1,
  });
}

function presentChart({ title, by, figures }, rows) {
  const points = rows.slice(0, MOST_CHART_POINTS).map(({ cells: [label, ...values] }) => ({
    label,
    values: Object.fromEntries(figures.map(({ id }, index) => [id, Number(values[index])])),
  }));
  const part = `${isTimeline(by) ? 'latest' : 'first'} ${MOST_CHART_POINTS}`;
  return {
    title: rows.length > MOST_CHART_POINTS ? `${title} (${part})` : title,
    series: figures.map((figure) => ({
      key: figure.id,
      label: figure.label,
      type: typeOf(figure),
    })),
    points: isTimeline(by) ? points.reverse() : points,
  };
}

function presentFigure(figure, text) {
  const { id, label, tone = null } = figure;
  const type = typeOf(figure);
  return { id, label, type, value: typedValue(type, text), tone: Number(text) ? tone : null };
}

function typeOf({ sum, outOf }) {
  return outOf ? 'percent' : (sum?.type ?? 'number');
}

function presentColumn({ key, label, type, signed = false, blank = '' }) {
  return { key, label, type, signed, blank };
}
