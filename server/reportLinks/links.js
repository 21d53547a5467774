import { addDays } from '@scanstead/core/common/days.js';
import { reportQuerySchema } from '@scanstead/core/schemas/report.js';
import { newSecret } from '../auth/secrets.js';
import { found, invalidField } from '../errors.js';
import { lastingLinks } from '../media/lastingLinks.js';
import { findOrganisation } from '../organisations/queries.js';
import { findReport, viewsOf } from '../reports/findReport.js';
import { periodOf } from '../reports/period.js';
import { sendReportTable } from '../reports/sendReportTable.js';
import { findService } from '../services/queries.js';
import { ownAddress } from '../site/ownAddress.js';
import { insertLink, markLinkRead } from './queries.js';

/** Only a hash of the secret is stored, so the reply's `url` cannot be shown again. */
export async function createLink({ pool, config, now }, request) {
  const { user, body } = request;
  const views = viewsOf(found(await findService(pool, user.orgId, body.serviceId), 'service'));
  const view = views.find(({ id }) => id === body.view);
  if (!view) throw invalidField('view', "This service's report has no such table.");

  const secret = newSecret();
  const link = await insertLink(pool, user, { ...body, view, secret }, now());
  return { ...link, url: `${ownAddress(config, request)}/linked-reports/${secret}/table.csv` };
}

/** The link alone decides what is sent: nothing that a reader adds to the address widens it. */
export async function sendLinkedTable(parts, request, reply) {
  const { pool, config, now } = parts;
  const link = found(await markLinkRead(pool, request.params.secret, now()), 'link');
  const organisation = await findOrganisation(pool, link.orgId, now());
  // From here on the request uses this organisation's share of the connections.
  request.organisation = organisation;

  const service = await findService(pool, link.orgId, link.serviceId);
  const days = link.days && lastDays(link.days, service, organisation.timeZone, now());
  return sendReportTable(parts, reply, {
    organisation,
    service,
    query: reportQuerySchema.parse({ view: link.view, ...days }),
    format: 'csv',
    linkTo: lastingLinks(config, request, 'csv'),
  });
}

function lastDays(count, service, timeZone, now) {
  const { today } = periodOf(
    { service, report: findReport(service), timeZone },
    {},
    now.toISOString(),
  );
  return { from: addDays(today, 1 - count), to: today };
}
