import { idParamsSchema } from '@scanstead/core/schemas/common.js';
import { reportQuerySchema, reportSchema } from '@scanstead/core/schemas/report.js';
import { loadVisibleService } from '../services/access.js';
import { createDownloadPool } from './downloads.js';
import { readReport } from './readReport.js';
import { sendReportCsv } from './reportCsv.js';
import { loadSubject } from './subject.js';

const schema = { tags: ['Reports'], params: idParamsSchema, querystring: reportQuerySchema };

export async function reportRoutes(app, { config, pool, now, mediaLinks }) {
  const downloadPool = createDownloadPool(config.DATABASE_URL);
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
      return sendReportCsv(downloadPool, reply, await subjectOf(request), linksFor(request));
    },
  });
}
