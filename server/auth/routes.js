import {
  accountSchema,
  credentialsSchema,
  deletionOutcomeSchema,
  deletionSchema,
  exchangeSchema,
  registrationSchema,
  sessionSchema,
} from '@scanstead/core/schemas/auth.js';
import { findOrganisation } from '../organisations/queries.js';
import { deleteAccount, isLastAdmin } from '../users/deleteAccount.js';
import { ANYONE, bearerOf, MEMBERS, requirePerson } from './authenticate.js';
import { redeemCode } from './browserSignIn.js';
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
    handler: ({ body }) => redeemCode(pool, body, now()),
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

  app.get('/account/deletion', {
    config: MEMBERS,
    schema: {
      tags,
      summary: 'Ask what deleting the account would take with it',
      response: { 200: deletionOutcomeSchema },
    },
    preHandler: requirePerson,
    handler: async ({ user }) => ({ deletesOrganisation: await isLastAdmin(pool, user) }),
  });

  app.post('/account/deletion', {
    config: MEMBERS,
    schema: {
      tags,
      summary: "Delete the signed-in user's account",
      body: deletionSchema,
      response: { 200: deletionOutcomeSchema },
    },
    preHandler: requirePerson,
    handler: ({ user, body }) => deleteAccount(pool, user, body, now()),
  });
}
