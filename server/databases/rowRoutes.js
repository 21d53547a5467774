import { isAdmin, mayUseService } from '@scanstead/core/common/roles.js';
import { idParamsSchema } from '@scanstead/core/schemas/common.js';
import {
  deletedRowsSchema,
  foundRowsSchema,
  rowSearchSchema,
  rowsInputSchema,
  rowsPageSchema,
  savedRowsSchema,
  valuesToDeleteSchema,
} from '@scanstead/core/schemas/database.js';
import { feedQuerySchema } from '@scanstead/core/schemas/feed.js';
import { z } from 'zod';
import { MEMBERS } from '../auth/authenticate.js';
import { found, notFound } from '../errors.js';
import { findServices } from '../services/queries.js';
import { columnsInUse } from './columnsInUse.js';
import { findDatabase } from './queries.js';
import { readRowFeed } from './rowFeed.js';
import { deleteAllRows, deleteRows, saveRows } from './saveRows.js';
import { searchRows } from './searchRows.js';

const tags = ['Databases'];
const params = idParamsSchema;
const DELETED = { 200: deletedRowsSchema };

export async function rowRoutes(app, { pool, bulkPool }) {
  app.get('/databases/:id/values', {
    config: MEMBERS,
    schema: {
      tags,
      summary: "Read a database's values, and later their changes",
      params,
      querystring: feedQuerySchema,
      response: { 200: rowsPageSchema },
    },
    async handler({ user, params: { id }, query }) {
      const onlyColumns = await readableColumns(pool, user, id);
      return readRowFeed(pool, id, { ...query, onlyColumns });
    },
  });

  app.get('/databases/:id/search', {
    schema: {
      tags,
      summary: "Search and page a database's values",
      params,
      querystring: rowSearchSchema,
      response: { 200: foundRowsSchema },
    },
    async handler({ user, params: { id }, query }) {
      const database = found(await findDatabase(pool, user.orgId, id), 'database');
      return searchRows(bulkPool, database, query);
    },
  });

  app.post('/databases/:id/values', {
    schema: {
      tags,
      summary: 'Add or change values',
      params,
      querystring: z.object({
        onlyNew: z.stringbool().default(false).describe('Refuse a value that is stored already.'),
        onlyStored: z.stringbool().default(false).describe('Refuse a value that is not stored.'),
        newColumn: z
          .string()
          .optional()
          .describe('The one column that may be new. Empty for none, as is usual with onlyStored.'),
      }),
      body: rowsInputSchema,
      response: { 200: savedRowsSchema },
    },
    handler: ({ user, params: { id }, query, body }) =>
      saveRows(pool, user.orgId, id, body.values, query),
  });

  app.post('/databases/:id/values/delete', {
    schema: {
      tags,
      summary: 'Delete values',
      params,
      body: valuesToDeleteSchema,
      response: DELETED,
    },
    handler: ({ user, params: { id }, body }) => deleteRows(pool, user.orgId, id, body.values),
  });

  app.post('/databases/:id/values/delete-all', {
    schema: {
      tags,
      summary: 'Delete all values, and keep the database',
      params,
      response: DELETED,
    },
    handler: ({ user, params: { id } }) => deleteAllRows(bulkPool, user.orgId, id),
  });
}

/** Undefined for an admin, who reads them all. Refuses someone who may not read the database. */
async function readableColumns(pool, user, databaseId) {
  if (isAdmin(user)) {
    found(await findDatabase(pool, user.orgId, databaseId), 'database');
    return undefined;
  }
  const services = (await findServices(pool, user.orgId, user.serviceIds)).filter(
    (service) => service.databaseId === databaseId && mayUseService(user, service),
  );
  if (services.length === 0) throw notFound('database');
  return columnsInUse(services);
}
