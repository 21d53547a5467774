import sql from 'sql-template-tag';
import { findDatabase } from '../databases/queries.js';
import { indexKey } from '../db/columns.js';
import { invalidField } from '../errors.js';
import { identifyWithoutStalling } from '../scans/slowPatterns.js';
import { columnsOf } from './columns.js';
import { findReport } from './findReport.js';
import { periodOf } from './period.js';
import { sharedSources } from './shared/sources.js';

/**
 * What a request asks to have reported: the service's report, one view of it, and the filters.
 * `withQueries` is the WITH clause that each of the report's statements needs before it.
 */
export async function loadSubject(db, { service, timeZone, query, now }) {
  const report = findReport(service);
  const view = query.view ? report.views.find(({ id }) => id === query.view) : report.views[0];
  if (!view) {
    throw invalidField('view', `Choose one of ${report.views.map(({ id }) => id).join(', ')}.`);
  }

  const subject = {
    service,
    timeZone,
    report,
    view: { ...view, columns: columnsOf(view, service) },
    period: periodOf({ service, report, timeZone }, query, now.toISOString()),
    runId: query.runId ?? null,
    codeKey: query.code ? await keyOfCode(db, service, query.code) : null,
    database: await findDatabase(db, service.orgId, service.databaseId),
  };
  const withQueries = sql`with ${sharedSources(subject)}, ${await report.with(subject, db)}`;
  return { ...subject, withQueries };
}

/** Any spelling that a scan would match finds the code's lines. */
async function keyOfCode(db, service, value) {
  const [{ code }] = await identifyWithoutStalling(db, service, [{ value }]);
  return indexKey(code);
}
