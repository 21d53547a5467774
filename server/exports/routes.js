import { exportSchema } from '@scanstead/core/schemas/export.js';
import { z } from 'zod';
import { exportScans } from './exportScans.js';
import { TABLE_REPLY } from './sendTable.js';

const schema = { tags: ['Scans'], summary: 'Export scans as CSV or XLSX', ...TABLE_REPLY };

export async function exportRoutes(app, parts) {
  app.post('/export', {
    schema: { ...schema, body: z.preprocess((body) => body ?? {}, exportSchema) },
    handler: (request, reply) => exportScans(parts, request, reply, request.body),
  });

  app.get('/export', {
    schema: { ...schema, querystring: exportSchema },
    handler: (request, reply) => exportScans(parts, request, reply, request.query),
  });
}
