import { idParamsSchema } from '@scanstead/core/schemas/common.js';
import {
  newUserSchema,
  userChangesSchema,
  userSchema,
  usersSchema,
} from '@scanstead/core/schemas/user.js';
import { found } from '../errors.js';
import { findUser, listUsers } from './queries.js';
import { changeUser, createUser } from './saveUser.js';

const tags = ['Users'];
const response = { 200: userSchema };

export async function userRoutes(app, { pool, now }) {
  app.get('/users', {
    schema: {
      tags,
      summary: 'List users',
      response: { 200: usersSchema },
    },
    handler: async ({ user }) => ({ users: await listUsers(pool, user.orgId) }),
  });

  app.post('/users', {
    schema: { tags, summary: 'Create a user', body: newUserSchema, response },
    handler: ({ user, body }) => createUser(pool, user, body, now()),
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
    handler: (request) => changeUser(pool, request, request.params.id, request.body, now()),
  });
}
