import { exportSchema } from '@scanstead/core/schemas/export.js';
import { z } from 'zod';
import { exportScans } from './exportScans.js';

const schema = {
  tags: ['Scans'],
  summary: 'Export scans as CSV',
  produces: ['text/csv'],
  response: { 200: z.string() },
};

export async function exportRoutes(app, parts) {
  app.post('/export', {
    schema: { ...schema, body: z.preprocess((body) => body ?? {}, exportSchema) },
    handler: ({ organisation, body }, reply) => exportScans(parts, reply, organisation, body),
  });

  app.get('/export', {
    schema: { ...schema, querystring: exportSchema },
    handler: ({ organisation, query }, reply) => exportScans(parts, reply, organisation, query),
  });
}
