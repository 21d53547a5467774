import { idParamsSchema } from '@scanstead/core/schemas/common.js';
import { databaseInputSchema, databaseSchema } from '@scanstead/core/schemas/database.js';
import { z } from 'zod';
import { found } from '../errors.js';
import { deleteDatabase } from './deleteDatabase.js';
import { findDatabase, insertDatabase, listDatabases, renameDatabase } from './queries.js';

const tags = ['Databases'];
const params = idParamsSchema;
const response = { 200: databaseSchema };

export async function databaseRoutes(app, { pool }) {
  app.get('/databases', {
    schema: {
      tags,
      summary: 'List databases',
      response: { 200: z.object({ databases: z.array(databaseSchema) }) },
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
    async handler({ user, params: { id }, body }) {
      return found(await renameDatabase(pool, user.orgId, id, body.name), 'database');
    },
  });

  app.delete('/databases/:id', {
    schema: { tags, summary: 'Delete a database that no service checks', params },
    handler: ({ user, params: { id } }) => deleteDatabase(pool, user.orgId, id),
  });
}
