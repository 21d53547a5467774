import {
  accountSchema,
  credentialsSchema,
  exchangeSchema,
  registrationSchema,
  sessionSchema,
} from '@scanstead/core/schemas/auth.js';
import { findOrganisation } from '../organisations/queries.js';
import { ANYONE, MEMBERS, requirePerson } from './authenticate.js';
import { deleteToken } from './queries.js';
import { redeemCode } from './redeemCode.js';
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
    handler: ({ body, ip }) => register(pool, body, ip, now()),
  });

  app.post('/auth/login', {
    config: ANYONE,
    schema: { tags, summary: 'Sign in', body: credentialsSchema, response: { 200: sessionSchema } },
    handler: ({ body, ip }) => signInWithPassword(pool, body, ip, now()),
  });

  app.post('/auth/exchange', {
    config: ANYONE,
    schema: {
      tags,
      summary: 'Finish a Google or single sign-on with its one-time code',
      body: exchangeSchema,
      response: { 200: sessionSchema },
    },
    handler: ({ body, ip }) => redeemCode(pool, body, ip, now()),
  });

  app.post('/auth/logout', {
    config: MEMBERS,
    schema: { tags, summary: 'Revoke this token' },
    preHandler: requirePerson,
    async handler({ token }) {
      await deleteToken(pool, token.id);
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
