import { MINUTE_MS } from '@scanstead/core/days.js';
import { idParamsSchema } from '@scanstead/core/schemas/common.js';
import { reportQuerySchema, reportSchema } from '@scanstead/core/schemas/report.js';
import { createPool } from '../db/pool.js';
import { sendCsv } from '../exports/csv.js';
import { loadVisibleService } from '../services/access.js';
import { readReport } from './readReport.js';
import { csvBatches, csvHeader } from './reportCsv.js';
import { loadSubject } from './subject.js';

const schema = { tags: ['Reports'], params: idParamsSchema, querystring: reportQuerySchema };
const DOWNLOAD_POOL = { max: 4, idle_in_transaction_session_timeout: MINUTE_MS };

export async function reportRoutes(app, { config, pool, now, mediaLinks }) {
  // A download holds its connection for as long as the reader takes, so no other call may need it.
  const downloadPool = createPool(config.DATABASE_URL, DOWNLOAD_POOL);
  app.addHook('onClose', () => downloadPool.end());

  async function subjectOf({ user, organisation: { timeZone }, params, query }) {
    const service = await loadVisibleService(pool, user, params.id);
    return loadSubject(pool, { service, timeZone, query, now: now() });
  }

  function linksFor({ user }) {
    return (ownerId, questionId) => mediaLinks.sign(user.orgId, ownerId, questionId);
  }

  app.get('/services/:id/report', {
    schema: {
      ...schema,
      summary: "Read a service's figures, chart and one page of a table",
      response: { 200: reportSchema },
    },
    async handler(request) {
      const options = { page: request.query.page, now: now(), linkTo: linksFor(request) };
      return readReport(pool, await subjectOf(request), options);
    },
  });

  app.get('/services/:id/report.csv', {
    schema: { ...schema, summary: "Download the whole of one of a service's report tables" },
    async handler(request, reply) {
      const subject = await subjectOf(request);
      const { service, view, period } = subject;
      const fileName = `${service.name}-${view.id}-${period.asOfDay}.csv`;
      const batches = csvBatches(downloadPool, subject, linksFor(request));
      return sendCsv(reply, fileName, csvHeader(subject), batches);
    },
  });
}
