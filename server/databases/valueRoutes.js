import { isAdmin, mayUseService } from '@scanstead/core/roles.js';
import { idParamsSchema } from '@scanstead/core/schemas/common.js';
import {
  foundValuesSchema,
  valueSearchSchema,
  valuesInputSchema,
  valuesPageSchema,
  valuesToDeleteSchema,
} from '@scanstead/core/schemas/database.js';
import { feedQuerySchema } from '@scanstead/core/schemas/feed.js';
import { z } from 'zod';
import { MEMBERS } from '../auth/authenticate.js';
import { found, notFound } from '../errors.js';
import { findServices } from '../services/queries.js';
import { findDatabase } from './queries.js';
import { deleteValues, saveValues } from './saveValues.js';
import { searchValues } from './searchValues.js';
import { readValueFeed } from './valueFeed.js';

const tags = ['Databases'];
const params = idParamsSchema;

export async function valueRoutes(app, { pool }) {
  app.get('/databases/:id/values', {
    config: MEMBERS,
    schema: {
      tags,
      summary: "Read a database's values, and later their changes",
      params,
      querystring: feedQuerySchema,
      response: { 200: valuesPageSchema },
    },
    async handler({ user, params: { id }, query }) {
      if (!(await mayReadValues(pool, user, id))) throw notFound('database');
      return readValueFeed(pool, id, query);
    },
  });

  app.get('/databases/:id/search', {
    schema: {
      tags,
      summary: "Search and page a database's values",
      params,
      querystring: valueSearchSchema,
      response: { 200: foundValuesSchema },
    },
    async handler({ user, params: { id }, query }) {
      const database = found(await findDatabase(pool, user.orgId, id), 'database');
      return searchValues(pool, database, query);
    },
  });

  app.post('/databases/:id/values', {
    schema: {
      tags,
      summary: 'Add or change values',
      params,
      querystring: z.object({
        onlyNew: z.stringbool().default(false).describe('Refuse a value that is listed already.'),
      }),
      body: valuesInputSchema,
      response: { 200: z.object({ added: z.number(), updated: z.number() }) },
    },
    handler: ({ user, params: { id }, query, body }) =>
      saveValues(pool, user.orgId, id, body.values, query),
  });

  app.post('/databases/:id/values/delete', {
    schema: {
      tags,
      summary: 'Delete values',
      params,
      body: valuesToDeleteSchema,
      response: { 200: z.object({ deleted: z.number() }) },
    },
    handler: ({ user, params: { id }, body }) => deleteValues(pool, user.orgId, id, body.values),
  });
}

async function mayReadValues(pool, user, databaseId) {
  if (isAdmin(user)) return Boolean(await findDatabase(pool, user.orgId, databaseId));
  const services = await findServices(pool, user.orgId, user.serviceIds);
  return services.some(
    (service) => service.databaseId === databaseId && mayUseService(user, service),
  );
}
