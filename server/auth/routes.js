import {
  accountSchema,
  credentialsSchema,
  registrationSchema,
  sessionSchema,
} from '@scanstead/core/schemas/auth.js';
import { findOrganisation } from '../organisations/queries.js';
import { ANYONE, bearerOf, MEMBERS, requirePerson } from './authenticate.js';
import { deleteToken } from './queries.js';
import { hashSecret } from './secrets.js';
import { register, signInWithPassword } from './sessions.js';

const tags = ['Accounts'];

export async function authRoutes(app, { pool, now }) {
  app.post('/auth/register', {
    config: ANYONE,
    schema: {
      tags,
      summary: 'Register an organisation and its first administrator',
      body: registrationSchema,
      response: { 200: sessionSchema },
    },
    handler: ({ body }) => register(pool, body, now()),
  });

  app.post('/auth/login', {
    config: ANYONE,
    schema: { tags, summary: 'Sign in', body: credentialsSchema, response: { 200: sessionSchema } },
    handler: ({ body }) => signInWithPassword(pool, body, now()),
  });

  app.post('/auth/logout', {
    config: MEMBERS,
    schema: { tags, summary: 'Revoke this token' },
    preHandler: requirePerson,
    async handler(request) {
      await deleteToken(pool, hashSecret(bearerOf(request)));
      return {};
    },
  });

  app.get('/account', {
    config: MEMBERS,
    schema: { tags, summary: 'Read the signed-in user', response: { 200: accountSchema } },
    preHandler: requirePerson,
    async handler({ user }) {
      return { user, organisation: await findOrganisation(pool, user.orgId, now()) };
    },
  });
}
