import { idParamsSchema } from '@scanstead/core/schemas/common.js';
import { TABLE_MEDIA_TYPES } from '@scanstead/core/schemas/export.js';
import { reportQuerySchema, reportSchema } from '@scanstead/core/schemas/report.js';
import { TABLE_REPLY } from '../exports/sendTable.js';
import { lastingLinks } from '../media/lastingLinks.js';
import { loadVisibleService } from '../services/access.js';
import { readReport } from './readReport.js';
import { sendReportTable } from './sendReportTable.js';
import { loadSubject } from './subject.js';

const schema = { tags: ['Reports'], params: idParamsSchema, querystring: reportQuerySchema };

export async function reportRoutes(app, parts) {
  const { config, pool, now, mediaLinks } = parts;

  app.get('/services/:id/report', {
    schema: {
      ...schema,
      summary: "Read a service's figures, chart and one page of a table",
      response: { 200: reportSchema },
    },
    async handler({ user, organisation: { timeZone }, params, query }) {
      const service = await loadVisibleService(pool, user, params.id);
      const subject = await loadSubject(pool, { service, timeZone, query, now: now() });
      const linkTo = (ownerId, questionId) => mediaLinks.sign(user.orgId, ownerId, questionId);
      return readReport(pool, subject, { page: query.page, now: now(), linkTo });
    },
  });

  for (const [format, mediaType] of Object.entries(TABLE_MEDIA_TYPES)) {
    app.get(`/services/:id/report.${format}`, {
      schema: {
        ...schema,
        ...TABLE_REPLY,
        produces: [mediaType],
        summary: `Download the whole of one report table as ${format.toUpperCase()}`,
      },
      async handler(request, reply) {
        const { user, organisation, params, query } = request;
        const service = await loadVisibleService(pool, user, params.id);
        const linkTo = lastingLinks(config, request, format);
        return sendReportTable(parts, reply, { organisation, service, query, format, linkTo });
      },
    });
  }
}
