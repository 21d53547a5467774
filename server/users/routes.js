import { idParamsSchema } from '@scanstead/core/schemas/common.js';
import { newUserSchema, userChangesSchema, userSchema } from '@scanstead/core/schemas/user.js';
import { z } from 'zod';
import { bearerOf } from '../auth/authenticate.js';
import { hashSecret } from '../auth/secrets.js';
import { found } from '../errors.js';
import { findUser, listUsers } from './queries.js';
import { changeUser, createUser } from './saveUser.js';

const tags = ['Users'];
const response = { 200: userSchema };

export async function userRoutes(app, { pool }) {
  app.get('/users', {
    schema: {
      tags,
      summary: 'List users',
      response: { 200: z.object({ users: z.array(userSchema) }) },
    },
    handler: async ({ user }) => ({ users: await listUsers(pool, user.orgId) }),
  });

  app.post('/users', {
    schema: { tags, summary: 'Create a user', body: newUserSchema, response },
    handler: ({ user, body }) => createUser(pool, user.orgId, body),
  });

  app.get('/users/:id', {
    schema: { tags, summary: 'Read a user', params: idParamsSchema, response },
    handler: async ({ user, params }) => found(await findUser(pool, user.orgId, params.id), 'user'),
  });

  app.patch('/users/:id', {
    schema: {
      tags,
      summary: 'Change, disable or assign a user',
      params: idParamsSchema,
      body: userChangesSchema,
      response,
    },
    handler(request) {
      const { user, params, body } = request;
      const keptTokenHash = hashSecret(bearerOf(request));
      return changeUser(pool, { orgId: user.orgId, id: params.id, keptTokenHash }, body);
    },
  });
}
