import { overviewQuerySchema, overviewSchema } from '@scanstead/core/schemas/overview.js';
import { readOverview } from './readOverview.js';

export async function overviewRoutes(app, { pool, now }) {
  app.get('/overview', {
    schema: {
      tags: ['Scans'],
      summary: 'Read usage, scans by day and service, and the state of each phone',
      querystring: overviewQuerySchema,
      response: { 200: overviewSchema },
    },
    handler: ({ organisation, query }) => readOverview(pool, organisation, query.days, now()),
  });
}
