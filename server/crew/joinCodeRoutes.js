import { idParamsSchema } from '@scanstead/core/schemas/common.js';
import {
  joinCodeRequestSchema,
  joinCodeSchema,
  joinCodesSchema,
  joinedSessionSchema,
  joinSchema,
  newJoinCodeSchema,
} from '@scanstead/core/schemas/joinCode.js';
import { ANYONE } from '../auth/authenticate.js';
import { found } from '../errors.js';
import { deleteJoinCode, listJoinCodes } from './joinCodeQueries.js';
import { createJoinCode, signInWithJoinCode } from './joinCodes.js';

const tags = ['Users'];

export async function joinCodeRoutes(app, { pool, now }) {
  app.get('/join-codes', {
    schema: {
      tags,
      summary: 'List the join codes that still work',
      response: { 200: joinCodesSchema },
    },
    handler: async ({ user }) => ({ joinCodes: await listJoinCodes(pool, user.orgId, now()) }),
  });

  app.post('/join-codes', {
    schema: {
      tags,
      summary: 'Make a code that signs phones in as an operator',
      body: joinCodeRequestSchema,
      response: { 200: newJoinCodeSchema },
    },
    handler: ({ user, body }) => createJoinCode(pool, user.orgId, body, now()),
  });

  app.delete('/join-codes/:id', {
    schema: {
      tags,
      summary: 'Withdraw a join code. Phones that have joined stay signed in',
      params: idParamsSchema,
      response: { 200: joinCodeSchema },
    },
    handler: async ({ user, params }) =>
      found(await deleteJoinCode(pool, user.orgId, params.id), 'join code'),
  });

  app.post('/auth/join', {
    config: ANYONE,
    schema: {
      tags: ['Accounts'],
      summary: 'Sign in with a join code',
      body: joinSchema,
      response: { 200: joinedSessionSchema },
    },
    handler: ({ body }) => signInWithJoinCode(pool, body.code, now()),
  });
}
