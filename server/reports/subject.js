import { identifyValues } from '@scanstead/core/matching.js';
import { findUse } from '@scanstead/core/uses/index.js';
import { REPORT_OF_BLANK_SERVICE } from '@scanstead/core/uses/parts/reports.js';
import { findDatabase } from '../databases/queries.js';
import { findRows } from '../databases/valueQueries.js';
import { indexKey } from '../db/columns.js';
import { invalidField } from '../errors.js';
import { columnsOf } from './columns.js';
import { periodOf } from './period.js';
import { findBeginnings } from './queries.js';

/** What a request asks to have reported: the service's report, one view of it, and the filters. */
export async function loadSubject(db, { service, timeZone, query, now }) {
  const report = findUse(service)?.report ?? REPORT_OF_BLANK_SERVICE;
  const view = query.view ? report.views.find(({ id }) => id === query.view) : report.views[0];
  if (!view) {
    throw invalidField('view', `Choose one of ${report.views.map(({ id }) => id).join(', ')}.`);
  }

  const database = await findDatabase(db, service.orgId, service.databaseId);
  return {
    service,
    timeZone,
    report,
    view: { ...view, columns: columnsOf(view, service) },
    period: periodOf({ service, report, timeZone }, query, now.toISOString()),
    runId: query.runId,
    codeKey: query.code && (await keyOfCode(db, service, query.code)),
    rowCount: database?.rowCount ?? 0,
    beginnings: await findBeginnings(db, service),
  };
}

/** Any spelling that a scan would match finds the code's lines. */
async function keyOfCode(db, { databaseId, matchOn }, value) {
  const [{ code }] = await identifyValues([value], matchOn, (keys) =>
    findRows(db, databaseId, keys),
  );
  return indexKey(code);
}
