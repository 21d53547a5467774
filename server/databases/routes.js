import { idParamsSchema } from '@scanstead/core/schemas/common.js';
import {
  columnRenamingSchema,
  columnSchema,
  databaseInputSchema,
  databaseSchema,
  databasesReplySchema,
} from '@scanstead/core/schemas/database.js';
import { tableFormatSchema } from '@scanstead/core/schemas/export.js';
import { z } from 'zod';
import { found } from '../errors.js';
import { TABLE_REPLY } from '../exports/sendTable.js';
import { removeColumn, renameColumn } from './changeColumns.js';
import { changeDatabase } from './changeDatabase.js';
import { deleteDatabase } from './deleteDatabase.js';
import { exportRows } from './exportRows.js';
import { findDatabase, insertDatabase, listDatabases, renameDatabase } from './queries.js';

const tags = ['Databases'];
const params = idParamsSchema;
const response = { 200: databaseSchema };

export async function databaseRoutes(app, { pool, bulkPool, downloadPool }) {
  app.get('/databases', {
    schema: {
      tags,
      summary: 'List databases',
      response: { 200: databasesReplySchema },
    },
    handler: async ({ user }) => ({ databases: await listDatabases(pool, user.orgId) }),
  });

  app.post('/databases', {
    schema: { tags, summary: 'Create a database', body: databaseInputSchema, response },
    handler: ({ user, body }) => insertDatabase(pool, user.orgId, body),
  });

  app.get('/databases/:id', {
    schema: { tags, summary: 'Read a database', params, response },
    handler: async ({ user, params: { id } }) =>
      found(await findDatabase(pool, user.orgId, id), 'database'),
  });

  app.patch('/databases/:id', {
    schema: { tags, summary: 'Rename a database', params, body: databaseInputSchema, response },
    handler: ({ user: { orgId }, params: { id }, body }) =>
      changeDatabase(pool, { orgId, id }, (db) => renameDatabase(db, orgId, id, body.name)),
  });

  app.delete('/databases/:id', {
    schema: { tags, summary: 'Delete a database that no service checks', params },
    handler: ({ user, params: { id } }) => deleteDatabase(bulkPool, user.orgId, id),
  });

  app.patch('/databases/:id/columns', {
    schema: { tags, summary: 'Rename a column', params, body: columnRenamingSchema, response },
    handler: ({ user, params: { id }, body }) => renameColumn(bulkPool, user.orgId, id, body),
  });

  app.post('/databases/:id/columns/delete', {
    schema: {
      tags,
      summary: 'Remove a column and its cells',
      params,
      body: columnSchema,
      response,
    },
    handler: ({ user, params: { id }, body }) => removeColumn(bulkPool, user.orgId, id, body.name),
  });

  app.get('/databases/:id/export', {
    schema: {
      tags,
      summary: "Download a database's values as CSV or XLSX",
      params,
      querystring: z.object({ format: tableFormatSchema }),
      ...TABLE_REPLY,
    },
    handler: ({ organisation, params: { id }, query: { format } }, reply) =>
      exportRows(downloadPool, reply, organisation, { id, format }),
  });
}
