import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import { findSheet } from '@scanstead/core/labels/sheets.js';
import { MAX_LABELS } from '@scanstead/core/schemas/label.js';
import { identifyScans } from '@scanstead/core/verdict/matching.js';
import pLimit from 'p-limit';
import { findRows } from '../databases/rowQueries.js';
import { searchRows } from '../databases/searchRows.js';
import { busy, Refusal } from '../errors.js';

const DRAWING_THREAD = new URL('./drawingThread.js', import.meta.url);

const oneAtATime = pLimit(1);
/** Each organisation has one place in the queue, so that none can keep the others waiting. */
const queuedOrgIds = new Set();

/** The labels of the rows that a search finds, in the search's order. */
export async function makeLabels(db, database, { sheet, symbology, startAt, ...search }) {
  const { values, more } = await searchRows(db, database, { ...search, limit: MAX_LABELS });
  if (values.length === 0) throw new Refusal(400, 'invalid_input', 'There are no values to print.');

  const rows = await withNames(db, database, values);
  const choices = { sheet: findSheet(sheet), symbology, startAt };
  const { html, problem } = await inTurn(database.orgId, () => drawInThread(rows, choices));
  if (problem) throw new Refusal(400, 'invalid_input', problem);
  return { html, count: rows.length, more };
}

/** A row without a name of its own, such as a serial number, takes that of its `sameAs` row. */
async function withNames(db, database, rows) {
  const loadRows = (codes) => findRows(db, database.id, codes);
  const scanned = await identifyScans(rows, { matchOn: 'value' }, loadRows);
  return rows.map(({ value, response }, index) => ({
    value,
    response: response || (scanned[index].row?.response ?? ''),
  }));
}

function inTurn(orgId, work) {
  if (queuedOrgIds.has(orgId)) throw busy();
  queuedOrgIds.add(orgId);
  return oneAtATime(work).finally(() => queuedOrgIds.delete(orgId));
}

/** A thousand QR codes take seconds, for which the main thread would answer no live scan. */
async function drawInThread(rows, choices) {
  const thread = new Worker(DRAWING_THREAD, { workerData: { rows, choices } });
  const [drawn] = await once(thread, 'message');
  return drawn;
}
